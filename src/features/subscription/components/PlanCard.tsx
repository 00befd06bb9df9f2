import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FREE_DOCUMENT_LIMIT } from '../../../shared/domain/freeLimit';
import {
  Button,
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  Text,
} from '../../../shared/ui';
import { usePlanUsage } from '../hooks/usePlanUsage';

function formatUsage(documentCount: number): string {
  return documentCount > FREE_DOCUMENT_LIMIT
    ? `${documentCount} documents; ${FREE_DOCUMENT_LIMIT} are free`
    : `${documentCount} of ${FREE_DOCUMENT_LIMIT} documents used`;
}

export function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const { data: usage, error, refetch } = usePlanUsage();

  if (!usage) {
    return error ? (
      <Notice
        tone="error"
        message="Your plan couldn't be loaded."
        action={{ label: 'Retry', onPress: refetch }}
      />
    ) : (
      <Card aria-busy className="min-h-24 justify-center">
        <Text tone="muted" className="text-center">
          Loading your plan…
        </Text>
      </Card>
    );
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
          <Text variant="secondary">{formatUsage(usage.documentCount)}</Text>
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
