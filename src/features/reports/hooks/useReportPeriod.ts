import { useMemo, useState } from 'react';
import { useToday } from '../../../shared/infrastructure/useToday';
import { addPeriods, getPeriod, type PeriodUnit, type ReportPeriod } from '../domain/reportPeriod';

export interface PeriodSelection {
  period: ReportPeriod;
  setUnit: (unit: PeriodUnit) => void;
  shiftPeriod: (count: number) => void;
}

/** Starts at the current month. Changing the unit keeps the selected date inside the period. */
export function useReportPeriod(): PeriodSelection {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [date, setDate] = useState(today);
  return {
    period: useMemo(() => getPeriod(unit, date), [unit, date]),
    setUnit,
    shiftPeriod: count => setDate(previous => addPeriods(previous, unit, count)),
  };
}
