import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScopeContext, useFieldScope } from '../hooks/useFieldScope';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { useToastInset } from './ToastProvider';

const FOOTER_PADDING = 12;

export interface SheetProps extends SheetFrameProps {
  /** Pinned under the scrolling content, for the primary action. Its children are stacked. */
  footer?: ReactNode;
}

/** Without children it still reserves the bottom safe area. */
export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const handleLayout = useToastInset();
  return (
    <View
      onLayout={handleLayout}
      className="gap-2 bg-background px-5 pt-2"
      style={{ paddingBottom: FOOTER_PADDING + insets.bottom }}
    >
      {children}
    </View>
  );
}

// The sheet takes its height from the scroll content, so the footer overlays padding of its own
// height instead of taking a row.
function SheetBody({ footer, children }: Pick<SheetProps, 'footer' | 'children'>): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { scope, viewportRef, contentRef, revealActiveField } = useFieldScope(scrollRef);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1">
      <View
        ref={viewportRef}
        onLayout={revealActiveField}
        style={[styles.viewport, { bottom: footerHeight }]}
      />
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-3 px-5 pt-1"
          style={{ paddingBottom: footerHeight + 8 }}
        >
          <FieldScopeContext value={scope}>{children}</FieldScopeContext>
        </View>
      </BottomSheetScrollView>
      <View
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        className="absolute bottom-0 left-0 right-0"
      >
        <SheetFooter>{footer}</SheetFooter>
      </View>
    </View>
  );
}

/**
 * A bottom sheet as tall as its content, open while it is mounted.
 *
 * Its content renders inside `UiProvider`, outside the navigator: `useNavigation` and contexts
 * provided by a screen (such as `FormProvider`) are not available there. Call those hooks in the
 * component that renders `Sheet`, and unmount the sheet before navigating.
 */
export function Sheet({ footer, children, ...frameProps }: SheetProps): ReactElement {
  return (
    <SheetFrame {...frameProps} isFullHeight={false}>
      <SheetBody footer={footer}>{children}</SheetBody>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
