import type { ReactElement } from 'react';
import { QueryView, Screen } from '../../../shared/ui';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportTotals } from '../components/ReportTotals';
import { ShareButtons } from '../components/ShareButtons';
import { useReport } from '../hooks/useReport';
import { useReportPeriod } from '../hooks/useReportPeriod';

export function ExportScreen(): ReactElement {
  const selection = useReportPeriod();
  const reportQuery = useReport(selection.period);
  const { data } = reportQuery;
  return (
    <Screen
      title="Export for accountant"
      bottomBar={data && data.totals.length > 0 && <ShareButtons report={data} />}
    >
      <PeriodPicker {...selection} />
      <QueryView query={reportQuery}>{report => <ReportTotals report={report} />}</QueryView>
    </Screen>
  );
}
