import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { type IconComponent, IconTile } from '../components/Icon';
import { Text } from '../components/Text';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { DISCARD_CONFIRMATION, useDialog } from './DialogProvider';
import { IsClosingContext, Overlay } from './Overlay';
import { useToast } from './ToastProvider';

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_MARGIN = 16;

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Shown before the close button, usually an `IconButton`. */
  headerAction?: ReactNode;
  /** When true, closing asks first and swiping down is disabled. */
  hasUnsavedChanges?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

interface PanelProps extends SheetFrameProps {
  isFullHeight: boolean;
  onRequestClose: () => void;
}

// BottomSheet takes its header and backdrop as component types, so their props arrive by context.
const PanelContext = createContext<PanelProps | null>(null);

export const IsInSheetContext = createContext(false);

function Header(): ReactElement {
  const { title, subtitle, icon, headerAction, onRequestClose } = useRequiredContext(
    PanelContext,
    'SheetFrame',
  );
  return (
    <View className="px-5 pb-2 pt-2">
      <View className="h-[5px] w-10 self-center rounded-full bg-handle" />
      <View className="flex-row items-center gap-3 pt-2.5">
        {icon && <IconTile icon={icon} />}
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerAction}
        <IconButton icon={X} label="Close" onPress={onRequestClose} />
      </View>
    </View>
  );
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { onRequestClose } = useRequiredContext(PanelContext, 'SheetFrame');
  const fadeStyle = useAnimatedStyle(
    () => ({
      opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.5], 'clamp'),
    }),
    [animatedIndex],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-3xl border-t border-border bg-background" />;
}

function Panel(props: PanelProps): ReactElement {
  const { title, hasUnsavedChanges, isFullHeight, onClose, children } = props;
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const isClosing = useContext(IsClosingContext);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  return (
    <PanelContext value={props}>
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + TOP_MARGIN}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION}
          handleComponent={Header}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          onClose={isClosing ? undefined : onClose}
        >
          <IsInSheetContext value>{children}</IsInSheetContext>
        </BottomSheet>
      </View>
    </PanelContext>
  );
}

/** The header, backdrop and closing behavior that `Sheet` and `SheetList` share. */
export function SheetFrame(props: SheetFrameProps & { isFullHeight: boolean }): ReactElement {
  const { confirm } = useDialog();
  const { hideToast } = useToast();

  // A toast from an earlier action would cover the sheet's content.
  useLayoutEffect(hideToast, [hideToast]);

  async function closeAfterConfirmation(): Promise<void> {
    if (!props.hasUnsavedChanges || (await confirm(DISCARD_CONFIRMATION))) {
      props.onClose();
    }
  }

  // Returns no promise, so that the close button shows no spinner behind the dialog.
  function requestClose(): void {
    closeAfterConfirmation();
  }

  return (
    <Overlay onRequestClose={requestClose} exitDuration={ANIMATION.duration}>
      <Panel {...props} onRequestClose={requestClose} />
    </Overlay>
  );
}
