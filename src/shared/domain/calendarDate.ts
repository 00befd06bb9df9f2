import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from './memoize';

/** `YYYY-MM-DD` in the phone's own calendar. Two values compare correctly as strings. */
export type CalendarDate = string;

const DATE_STYLES = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  month: { month: 'long' },
  monthAndYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// A formatter keeps the time zone that it was created in. Fixing both it and its input to UTC
// prints the same day after the phone changes zone.
const getDateFormatter = memoize(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

export function toCalendarDate(instant: Date | string): CalendarDate {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** Returns local midnight of `date`. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function formatDate(date: CalendarDate, locale: string, style: DateStyle = 'full'): string {
  return getDateFormatter(locale, style).format(new Date(`${date}T12:00:00Z`));
}

/** Omits the year when it is the current one. */
export function formatRecentDate(date: CalendarDate, today: CalendarDate, locale: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, locale, isCurrentYear ? 'monthAndDay' : 'full');
}
