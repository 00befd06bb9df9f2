import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useToast } from '../../../shared/ui';
import { shareReportCsv, type ReportTable } from '../application/shareReportCsv';
import type { Report } from '../domain/report';

/** The returned function reports its own errors. */
export function useCsvShare(report: Report): (table: ReportTable) => Promise<void> {
  const dependencies = useDependencies();
  const { showError } = useToast();
  return table =>
    shareReportCsv(dependencies, report, table).catch(error =>
      showError(error, "The file couldn't be shared. Please try again."),
    );
}
