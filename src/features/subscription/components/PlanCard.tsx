import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FREE_DOCUMENT_LIMIT } from '../../../shared/domain/freeLimit';
import { Button, Card, IconTile, ListGroup, ListRow, ProgressBar, Text } from '../../../shared/ui';
import { usePlanUsage } from '../hooks/usePlanUsage';

function describeUsage(documentCount: number): string {
  return documentCount > FREE_DOCUMENT_LIMIT
    ? `${documentCount} documents; ${FREE_DOCUMENT_LIMIT} are free`
    : `${documentCount} of ${FREE_DOCUMENT_LIMIT} documents used`;
}

export function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const usage = usePlanUsage();

  if (!usage) {
    return <Card className="h-24" />;
  }
  if (usage.isPro) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon={BadgeCheck} tone="success" />}
          title="Brushbook Pro"
          subtitle="Unlimited quotes and invoices"
        />
      </ListGroup>
    );
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1 gap-0.5">
          <Text variant="bodyStrong">Free plan</Text>
          <Text variant="secondary">{describeUsage(usage.documentCount)}</Text>
        </View>
        <Button
          label="Upgrade"
          size="compact"
          className="min-w-[104px]"
          onPress={() => navigation.navigate('Paywall')}
        />
      </View>
      <ProgressBar
        label="Free documents used"
        progress={usage.documentCount / FREE_DOCUMENT_LIMIT}
        segmentCount={FREE_DOCUMENT_LIMIT}
      />
    </Card>
  );
}
