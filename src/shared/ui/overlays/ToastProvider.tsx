import { NavigationContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getUserMessage } from '../../domain/errors';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRequiredContext } from '../hooks/useRequiredContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const TOAST_MARGIN = 12;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

interface Toast {
  message: string;
  action?: ToastAction;
  isError?: boolean;
}

interface ToastApi {
  showToast: (message: string, options?: { action?: ToastAction }) => void;
  showError: (error: unknown, fallbackMessage: string) => void;
  hideToast: () => void;
}

type BarHeights = ReadonlyMap<string, number>;

const ToastContext = createContext<ToastApi | null>(null);
const SetBarHeightsContext = createContext<Dispatch<SetStateAction<BarHeights>> | null>(null);

export function useToast(): ToastApi {
  return useRequiredContext(ToastContext, 'UiProvider');
}

/** Returns the `onLayout` of a bottom bar. Toasts stay above it while its screen is focused. */
export function useToastInset(): (event: LayoutChangeEvent) => void {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const setBarHeights = useContext(SetBarHeightsContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const addBar = (): void => setBarHeights?.(heights => new Map(heights).set(id, height));
    const removeBar = (): void =>
      setBarHeights?.(heights => new Map([...heights].filter(([barId]) => barId !== id)));
    if (navigation?.isFocused() ?? true) {
      addBar();
    }
    const unsubscribeFocus = navigation?.addListener('focus', addBar);
    const unsubscribeBlur = navigation?.addListener('blur', removeBar);
    return () => {
      unsubscribeFocus?.();
      unsubscribeBlur?.();
      removeBar();
    };
  }, [id, height, navigation, setBarHeights]);

  return event => setHeight(event.nativeEvent.layout.height);
}

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactElement {
  const { message, action, isError } = toast;
  useAnnouncement(message);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={action ? undefined : styles.inert}
      className="min-h-[48px] flex-row items-center gap-3 rounded-2xl bg-inverse px-4"
    >
      {isError && <Icon icon={CircleAlert} tone="inverse" />}
      <Text variant="callout" tone="inverse" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={runAction}
          className="min-h-[44px] min-w-[44px] items-end justify-center active:opacity-70"
        >
          <Text variant="callout" weight="bold" tone="inverseAction">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [barHeights, setBarHeights] = useState<BarHeights>(new Map());
  const insets = useSafeAreaInsets();
  const marginBottom = TOAST_MARGIN + Math.max(insets.bottom, ...barHeights.values());

  const api = useMemo<ToastApi>(
    () => ({
      showToast: (message, options) => setToast({ message, action: options?.action }),
      showError: (error, fallbackMessage) =>
        setToast({ message: getUserMessage(error, fallbackMessage), isError: true }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const duration = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={api}>
      <SetBarHeightsContext value={setBarHeights}>{children}</SetBarHeightsContext>
      <KeyboardAvoidingView behavior="padding" style={styles.host}>
        {toast && (
          <View style={[styles.frame, { marginBottom }]}>
            <ToastView toast={toast} onHide={api.hideToast} />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { marginHorizontal: 20, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
