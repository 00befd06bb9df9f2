import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** `large` is for tabs, `back` for pushed screens and `close` for screens that slide up. */
  header?: 'large' | 'back' | 'close' | 'none';
  title?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Replaces `navigation.goBack()` for the back or close button. */
  onBack?: () => void;
}

export function ScreenHeader({
  header = 'back',
  title,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const goBack = onBack ?? (() => navigation?.goBack());

  if (header === 'none') {
    return null;
  }
  if (header === 'large') {
    return (
      <View className="min-h-[64px] flex-row items-center gap-3 px-5 py-2.5">
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View className="min-h-[64px] flex-row items-center gap-2 px-4 py-2.5">
      <View className="min-w-[44px]">
        {header === 'back' && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}
      </View>
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="headerTitle" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-[44px] flex-row items-center justify-end gap-2">
        {actions}
        {header === 'close' && <IconButton icon={X} label="Close" onPress={goBack} />}
      </View>
    </View>
  );
}
