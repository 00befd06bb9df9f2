import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../shared/domain/text';
import { EmptyState, Notice, SectionLabel, Text } from '../../../shared/ui';
import { UNKNOWN_CURRENCY, type Report } from '../domain/report';
import { TotalsCard } from './TotalsCard';

export function ReportTotals({ report: { period, totals } }: { report: Report }): ReactElement {
  if (totals.length === 0) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title={`Nothing in this ${period.unit}`}
        message={`Sent invoices and payments show up here. Use the arrows to pick another ${period.unit}.`}
      />
    );
  }
  const knownTotals = totals.filter(({ currency }) => currency !== UNKNOWN_CURRENCY);
  const unknownTotals = totals.find(({ currency }) => currency === UNKNOWN_CURRENCY);
  return (
    <>
      {unknownTotals && (
        <Notice
          tone="warning"
          message={`Not counted here: ${formatCount(unknownTotals.paymentCount, 'payment')} whose document is missing. See the payments CSV.`}
        />
      )}
      {knownTotals.map(currencyTotals => (
        <View key={currencyTotals.currency}>
          {knownTotals.length > 1 && <SectionLabel title={currencyTotals.currency} />}
          <TotalsCard totals={currencyTotals} />
        </View>
      ))}
      <Text variant="secondary" className="px-1">
        Invoices count on their issue date, once sent. Payments and deposits count on the day they
        were paid. The CSV files open in Excel, Numbers and Google Sheets.
      </Text>
    </>
  );
}
