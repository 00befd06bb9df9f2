import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Section } from '../../../../shared/domain/entities/document';
import { formatSectionSize } from '../../../../shared/domain/measurement/formatSize';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { Icon, Text } from '../../../../shared/ui';

const ROW_CLASSES =
  'min-h-[46px] flex-row flex-wrap content-center items-center justify-end gap-x-3 bg-muted py-2 pr-4';

interface SectionHeaderProps {
  /** `null` above the lines that have no section. */
  section: Section | null;
  subtotal: string;
  onPress: (section: Section) => void;
}

export function SectionHeader({ section, subtotal, onPress }: SectionHeaderProps): ReactElement {
  const { locale } = useDependencies();
  const subtotalText = (
    <Text variant="amount" weight="bold">
      {subtotal}
    </Text>
  );

  if (!section) {
    return (
      <View accessible className={ROW_CLASSES}>
        <Text weight="bold" className="flex-1 pl-11">
          Other lines
        </Text>
        {subtotalText}
      </View>
    );
  }
  const size = formatSectionSize(section, locale);
  return (
    <Pressable
      role="button"
      aria-label={`${section.name} section, ${subtotal}`}
      accessibilityHint="Opens the section's options"
      onPress={() => onPress(section)}
      className={`${ROW_CLASSES} active:opacity-70`}
    >
      <View className="min-w-[176px] flex-1 flex-row items-center">
        <View className="w-11 items-center">
          <Icon icon={EllipsisVertical} tone="primary" size={18} />
        </View>
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text weight="bold" numberOfLines={2} className="shrink">
            {section.name}
          </Text>
          {size ? <Text variant="secondary">{size}</Text> : null}
        </View>
      </View>
      {subtotalText}
    </Pressable>
  );
}
