import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type PressHandler, usePendingPress } from '../hooks/usePendingPress';
import { FILL_CLASSES } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const NOTICE_TONES = {
  info: { fill: 'accent', icon: Info },
  success: { fill: 'success', icon: CircleCheck },
  warning: { fill: 'warning', icon: TriangleAlert },
  error: { fill: 'destructive', icon: CircleAlert },
} as const;

interface NoticeProps {
  tone?: keyof typeof NOTICE_TONES;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: { label: string; onPress: PressHandler };
  onDismiss?: () => void;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { fill, icon: defaultIcon } = NOTICE_TONES[tone];
  const { isPending, handlePress } = usePendingPress(action?.onPress);
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View className={clsx('flex-row rounded-2xl pl-4', !onDismiss && 'pr-4', FILL_CLASSES[fill])}>
      <View className="pr-3 pt-3">
        <Icon icon={icon ?? defaultIcon} tone={fill} />
      </View>
      <View className={clsx('flex-1 pt-3', !action && 'pb-3')}>
        {title ? (
          <Text variant="callout" weight="semibold" tone={fill}>
            {title}
          </Text>
        ) : null}
        <Text role={isError ? 'alert' : undefined} variant="label" weight="regular" tone={fill}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            disabled={isPending}
            onPress={handlePress}
            className="min-h-[44px] min-w-[44px] justify-center self-start active:opacity-70"
          >
            <Text variant="label" weight="bold" tone={fill} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} label="Dismiss" variant="ghost" tone={fill} onPress={onDismiss} />
      )}
    </View>
  );
}
