import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FREE_DOCUMENT_LIMIT, isAtFreeLimit } from '../../../shared/domain/freeLimit';
import {
  Button,
  EmptyState,
  IconTile,
  Notice,
  RollerIllustration,
  Screen,
  Text,
} from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { BenefitList } from '../components/BenefitList';
import { LegalLinks } from '../components/LegalLinks';
import { PlanOffer } from '../components/PlanOffer';
import { useBilling } from '../hooks/useBilling';
import { usePlan } from '../hooks/usePlan';
import { usePlanUsage } from '../hooks/usePlanUsage';

/** In a shorter window, an illustration or the benefits above the price push it out of view. */
const MIN_REGULAR_HEIGHT = 760;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { data: usage } = usePlanUsage();
  const planQuery = usePlan();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const { startOperation, runningOperation, notice } = useBilling();

  if (usage?.isPro) {
    return (
      <Screen header="close" bottomBar={<Button label="Continue" onPress={navigation.goBack} />}>
        <EmptyState
          illustration={<IconTile icon={BadgeCheck} tone="success" size="large" />}
          title="You're on Pro"
          message="Make as many quotes, estimates and invoices as you need."
        />
      </Screen>
    );
  }

  const isAtLimit = usage !== undefined && isAtFreeLimit(usage.documentCount);
  return (
    <Screen
      header="close"
      bottomBar={
        <View className="gap-1">
          {notice && (
            <View className="pb-2">
              <Notice {...notice} />
            </View>
          )}
          <Button
            label="Subscribe"
            isDisabled={!planQuery.data || runningOperation === 'restore'}
            isLoading={runningOperation === 'purchase'}
            onPress={() => startOperation('purchase')}
          />
          <Button
            label="Restore purchases"
            variant="ghost"
            size="compact"
            isDisabled={runningOperation === 'purchase'}
            isLoading={runningOperation === 'restore'}
            onPress={() => startOperation('restore')}
          />
        </View>
      }
    >
      <View className="items-center gap-2">
        {!isCompact && <RollerIllustration />}
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} className="text-center">
          Keep quoting with Pro
        </Text>
        <Text tone="muted" className="text-center">
          {isAtLimit
            ? `You've used your ${FREE_DOCUMENT_LIMIT} free documents. They stay yours to open, edit and share.`
            : `The free plan holds ${FREE_DOCUMENT_LIMIT} documents. Pro has no limit.`}
        </Text>
      </View>
      <View className="gap-5 pt-2">
        {!isCompact && <BenefitList />}
        <PlanOffer planQuery={planQuery} />
        {isCompact && <BenefitList />}
      </View>
      <LegalLinks />
    </Screen>
  );
}
