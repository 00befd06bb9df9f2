import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import { useToastInset } from '../overlays/ToastProvider';
import { TONES } from '../theme';
import { Text } from './Text';

// iOS has no tab trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Render it as an element, because it uses hooks: `tabBar={props => <TabBar {...props} />}`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  const handleLayout = useToastInset();

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const label = options?.title ?? route.name;
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'muted';

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={handlePress}
            className="min-h-[54px] flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-70"
          >
            <View aria-hidden>
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: colors[TONES[tone].color],
                size: 24,
              })}
            </View>
            <Text
              variant="caption"
              weight="semibold"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
