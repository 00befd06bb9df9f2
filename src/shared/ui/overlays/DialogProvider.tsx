import { createContext, type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonVariant } from '../components/Button';
import { Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { Overlay } from './Overlay';

const SCREEN_MARGIN = 12;

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ChooseOptions<Value> extends DialogText {
  /** Without a `variant`, the first option is primary and the others are secondary. */
  options: readonly {
    value: Value;
    label: string;
    isDestructive?: boolean;
    variant?: ButtonVariant;
  }[];
}

interface DialogApi {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to null when the user cancels. */
  choose: <const Value>(options: ChooseOptions<Value>) => Promise<Value | null>;
}

interface DialogRequest extends ChooseOptions<unknown> {
  id: number;
  /** Receives the index of the chosen option, or null. */
  onClose: (optionIndex: number | null) => void;
}

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard changes?',
  message: "What you changed hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const DialogContext = createContext<DialogApi | null>(null);

export function useDialog(): DialogApi {
  return useRequiredContext(DialogContext, 'UiProvider');
}

function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const { title, message, options, cancelLabel = 'Cancel', onClose } = request;
  const cancel = (): void => onClose(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Overlay onRequestClose={cancel}>
      <View
        className="flex-1 items-center justify-center px-5"
        style={{
          paddingTop: insets.top + SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={cancel}
          className="absolute inset-0 bg-scrim opacity-50"
        />
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-[360px] shrink overflow-hidden rounded-3xl border border-border bg-card"
        >
          <ScrollView alwaysBounceVertical={false}>
            <View className="gap-2 p-5">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              <View className="gap-2 pt-3">
                {options.map(({ label, isDestructive, variant }, index) => {
                  const defaultVariant = index === 0 ? 'primary' : 'secondary';
                  return (
                    <Button
                      key={label}
                      label={label}
                      variant={isDestructive ? 'destructive' : (variant ?? defaultVariant)}
                      onPress={() => onClose(index)}
                    />
                  );
                })}
                <Button
                  label={cancelLabel}
                  variant={options.length > 1 ? 'ghost' : 'secondary'}
                  onPress={cancel}
                />
              </View>
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

/** Shows one dialog at a time; later requests wait in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const lastIdRef = useRef(0);

  const api = useMemo<DialogApi>(() => {
    function choose<Value>(dialog: ChooseOptions<Value>): Promise<Value | null> {
      const id = ++lastIdRef.current;
      return new Promise(resolve => {
        function onClose(optionIndex: number | null): void {
          setRequests(queue => queue.filter(request => request.id !== id));
          resolve(optionIndex === null ? null : (dialog.options[optionIndex]?.value ?? null));
        }
        setRequests(queue => [...queue, { ...dialog, id, onClose }]);
      });
    }

    async function confirm({
      confirmLabel,
      isDestructive,
      ...text
    }: ConfirmOptions): Promise<boolean> {
      const options = [{ value: true, label: confirmLabel, isDestructive }];
      return (await choose({ ...text, options })) ?? false;
    }

    return { choose, confirm };
  }, []);

  const [request] = requests;
  return (
    <DialogContext value={api}>
      {children}
      {request && <Dialog key={request.id} request={request} />}
    </DialogContext>
  );
}
