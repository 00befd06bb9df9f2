import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, Card, Notice, Screen, Section, useOpenUrl } from '../../../shared/ui';
import { BenefitList } from '../components/BenefitList';
import { LegalLinks } from '../components/LegalLinks';
import { PlanCard } from '../components/PlanCard';
import { useBilling } from '../hooks/useBilling';

export function ProScreen(): ReactElement {
  const { billing } = useDependencies();
  const openUrl = useOpenUrl();
  const { startOperation, runningOperation, notice } = useBilling();

  return (
    <Screen title="Subscription">
      {notice && <Notice {...notice} />}
      <PlanCard />
      <Section title="With Pro">
        <Card>
          <BenefitList />
        </Card>
      </Section>
      <Button
        label="Manage subscription"
        variant="secondary"
        icon={ExternalLink}
        onPress={() => openUrl(billing.manageSubscriptionUrl)}
      />
      <Button
        label="Restore purchases"
        variant="secondary"
        icon={RotateCcw}
        isLoading={runningOperation === 'restore'}
        onPress={() => startOperation('restore')}
      />
      <LegalLinks />
    </Screen>
  );
}
