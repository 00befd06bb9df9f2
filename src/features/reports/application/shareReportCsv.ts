import { toCalendarDate } from '../../../shared/domain/calendarDate';
import type { AppFile } from '../../../shared/domain/services';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { Report } from '../domain/report';
import { formatInvoiceCsv, formatPaymentCsv } from '../domain/reportCsv';
import { formatPeriodCode, formatPeriodName } from '../domain/reportPeriod';

const TABLE_TITLES = { invoices: 'Invoices', payments: 'Payments' };

export type ReportTable = keyof typeof TABLE_TITLES;

export async function shareReportCsv(
  dependencies: Pick<Dependencies, 'files' | 'exporter' | 'clock' | 'locale'>,
  { period, invoices, payments }: Report,
  table: ReportTable,
): Promise<void> {
  const { files, exporter, clock, locale } = dependencies;
  const title = TABLE_TITLES[table];
  const csv =
    table === 'invoices'
      ? formatInvoiceCsv(invoices, toCalendarDate(clock.getNow()))
      : formatPaymentCsv(payments);
  const file: AppFile = { directory: 'caches', name: `${title} ${formatPeriodCode(period)}.csv` };
  await files.writeFile(file, csv, 'utf8');
  await exporter.share({
    subject: `${title}, ${formatPeriodName(period, locale)}`,
    attachment: { file, mimeType: 'text/csv' },
  });
}
