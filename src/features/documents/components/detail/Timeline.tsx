import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRecentDate } from '../../../../shared/domain/calendarDate';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { Card, IconTile, Section, Text } from '../../../../shared/ui';
import { buildTimeline } from '../../domain/buildTimeline';

const MARKERS = {
  done: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'warning' },
  upcoming: { icon: Clock, tone: 'muted' },
  late: { icon: Clock, tone: 'destructive' },
} as const;

export function Timeline({ details }: { details: DocumentDetails }): ReactElement {
  const { locale } = useDependencies();
  const today = useToday();
  const events = buildTimeline(details, today, locale);

  return (
    <Section title="Timeline">
      <Card>
        {events.map((event, index) => {
          const isLast = index === events.length - 1;
          return (
            <View key={index} accessible className="flex-row gap-3">
              <View className="items-center">
                <IconTile {...MARKERS[event.kind]} size="small" />
                {!isLast && <View className="w-0.5 grow bg-border" />}
              </View>
              <Text variant="callout" className={clsx('flex-1 pt-0.5', !isLast && 'pb-4')}>
                {event.label}
              </Text>
              <Text variant="secondary" className="pt-[3px]">
                {formatRecentDate(event.date, today, locale)}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
