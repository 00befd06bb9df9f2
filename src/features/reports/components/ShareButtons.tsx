import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../../shared/ui';
import type { Report } from '../domain/report';
import { useCsvShare } from '../hooks/useCsvShare';

export function ShareButtons({ report }: { report: Report }): ReactElement {
  const shareCsv = useCsvShare(report);
  return (
    <>
      <Button
        label="Share payments CSV"
        variant="secondary"
        size="compact"
        icon={Share}
        isDisabled={report.payments.length === 0}
        onPress={() => shareCsv('payments')}
      />
      <Button
        label="Share invoices CSV"
        icon={Share}
        isDisabled={report.invoices.length === 0}
        onPress={() => shareCsv('invoices')}
      />
    </>
  );
}
