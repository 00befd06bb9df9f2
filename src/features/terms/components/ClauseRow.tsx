import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { TermsClause } from '../../../shared/domain/entities/clause';
import { Icon, Text } from '../../../shared/ui';
import { TOPIC_LABELS } from '../domain/topics';

/** Sits under its topic's label, and so leaves out a title that only repeats it. */
export function ClauseRow({
  clause,
  onPress,
}: {
  clause: TermsClause;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={clause.title}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <View className="flex-1 gap-0.5">
        {clause.title !== TOPIC_LABELS[clause.topic] && (
          <Text variant="bodyStrong" numberOfLines={2}>
            {clause.title}
          </Text>
        )}
        <Text variant="callout" weight="regular" numberOfLines={3}>
          {clause.body}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Pressable>
  );
}
