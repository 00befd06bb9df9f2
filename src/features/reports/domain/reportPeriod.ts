import { addMonths } from 'date-fns/addMonths';
import {
  addCalendarDays,
  formatDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/domain/calendarDate';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

export type PeriodUnit = keyof typeof MONTH_COUNTS;

export interface ReportPeriod {
  unit: PeriodUnit;
  start: CalendarDate;
  /** Inclusive. */
  end: CalendarDate;
}

export function addPeriods(date: CalendarDate, unit: PeriodUnit, count: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), count * MONTH_COUNTS[unit]));
}

/** The calendar month, quarter or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): ReportPeriod {
  const monthOffset = parseCalendarDate(date).getMonth() % MONTH_COUNTS[unit];
  const start = addPeriods(`${date.slice(0, 7)}-01`, 'month', -monthOffset);
  return { unit, start, end: addCalendarDays(addPeriods(start, unit, 1), -1) };
}

export function isInPeriod(date: CalendarDate, { start, end }: ReportPeriod): boolean {
  return start <= date && date <= end;
}

function formatQuarter(start: CalendarDate): string {
  return `Q${parseCalendarDate(start).getMonth() / MONTH_COUNTS.quarter + 1}`;
}

/** "March 2027", "Q1 2027" or "2027". */
export function formatPeriodName({ unit, start }: ReportPeriod, locale: string): string {
  if (unit === 'month') {
    return formatDate(start, locale, 'monthAndYear');
  }
  const year = start.slice(0, 4);
  return unit === 'quarter' ? `${formatQuarter(start)} ${year}` : year;
}

/** "2027-03", "2027-Q1" or "2027", which sort by date in a file name. */
export function formatPeriodCode({ unit, start }: ReportPeriod): string {
  if (unit === 'month') {
    return start.slice(0, 7);
  }
  const year = start.slice(0, 4);
  return unit === 'quarter' ? `${year}-${formatQuarter(start)}` : year;
}
