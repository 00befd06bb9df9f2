import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScopeContext, useFieldScope } from '../hooks/useFieldScope';
import { useToastInset } from '../overlays/ToastProvider';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const BAR_PADDING = 12;
const CONTENT_BOTTOM_PADDING = 24;

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

/** Creates the ref that a `Screen` and a `ReorderableList` inside it share. */
export function useScrollRef(): ScrollRef {
  return useAnimatedRef<Animated.ScrollView>();
}

interface ScrollBodyProps {
  scrollRef: ScrollRef | undefined;
  bottomInset: number;
  children: ReactNode;
}

function ScrollBody({ scrollRef, bottomInset, children }: ScrollBodyProps): ReactElement {
  const ownScrollRef = useScrollRef();
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const { scope, viewportRef, contentRef, revealActiveField } = useFieldScope(activeScrollRef);
  return (
    <View ref={viewportRef} onLayout={revealActiveField} className="flex-1">
      <Animated.ScrollView
        ref={activeScrollRef}
        // A hardware keyboard can then scroll a body that holds no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="grow gap-3 px-5 pt-0.5"
          style={{ paddingBottom: CONTENT_BOTTOM_PADDING + bottomInset }}
        >
          <FieldScopeContext value={scope}>{children}</FieldScopeContext>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

function BottomBar({
  bottomInset,
  children,
}: {
  bottomInset: number;
  children: ReactNode;
}): ReactElement {
  const handleLayout = useToastInset();
  return (
    <View
      onLayout={handleLayout}
      className="gap-3 border-t border-border bg-card px-5 pt-3"
      style={{ paddingBottom: BAR_PADDING + bottomInset }}
    >
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /**
   * A `scroll` body has 20 points of side padding and 12 between children. A `fixed` body has
   * neither, and is for content that scrolls itself, such as a FlatList.
   */
  body?: 'scroll' | 'fixed';
  /** Pinned above the keyboard and the home indicator. Its children are stacked. */
  bottomBar?: ReactNode;
  scrollRef?: ScrollRef;
  children: ReactNode;
}

export function Screen({
  body = 'scroll',
  bottomBar,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bodyInset = bottomBar ? 0 : bottomInset;

  // The negative offset lets the keyboard cover the safe-area padding instead of adding to it.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bottomBar ? -bottomInset : 0}
      style={styles.container}
    >
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ScreenHeader {...headerProps} />
        {body === 'scroll' ? (
          <ScrollBody scrollRef={scrollRef} bottomInset={bodyInset}>
            {children}
          </ScrollBody>
        ) : (
          <View className="flex-1" style={{ paddingBottom: bodyInset }}>
            {children}
          </View>
        )}
        {bottomBar ? <BottomBar bottomInset={bottomInset}>{bottomBar}</BottomBar> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { flexGrow: 1 } });
