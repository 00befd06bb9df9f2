import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError, Icon, Text, type IconComponent } from '../../../../shared/ui';

interface ValueCellProps {
  label: string;
  value: string;
  placeholder?: string;
  error?: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** A labelled value in a card, which opens its picker when pressed. */
export function ValueCell(props: ValueCellProps): ReactElement {
  const { label, value, placeholder, error, icon, onPress } = props;
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityValue={{ text: value || placeholder }}
        accessibilityHint={error}
        onPress={onPress}
        className="flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
      >
        <View className="flex-1">
          <Text variant="secondary">{label}</Text>
          <Text variant="callout" tone={value ? 'default' : 'muted'} numberOfLines={2}>
            {value || placeholder}
          </Text>
        </View>
        {icon && <Icon icon={icon} tone="muted" size={18} />}
      </Pressable>
      {error ? (
        <View className="px-4 pb-2.5">
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}
