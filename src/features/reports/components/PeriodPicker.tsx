import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../shared/domain/calendarDate';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { IconButton, SegmentedControl, Text } from '../../../shared/ui';
import { formatPeriodName } from '../domain/reportPeriod';
import type { PeriodSelection } from '../hooks/useReportPeriod';

const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
] as const;

export function PeriodPicker({ period, setUnit, shiftPeriod }: PeriodSelection): ReactElement {
  const { locale } = useDependencies();
  const { unit, start, end } = period;
  return (
    <>
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <View className="flex-row items-center gap-2 py-1">
        <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => shiftPeriod(-1)} />
        <View aria-live="polite" className="flex-1">
          <Text role="heading" variant="heading" className="text-center">
            {formatPeriodName(period, locale)}
          </Text>
          <Text variant="secondary" className="text-center">
            {[start, end].map(date => formatDate(date, locale, 'monthAndDay')).join(' – ')}
          </Text>
        </View>
        <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => shiftPeriod(1)} />
      </View>
    </>
  );
}
