import {
  countDaysBetween,
  formatRecentDate,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/domain/calendarDate';

const RELATIVE_DAYS = ['today', 'yesterday'];

/** "Last backup today at 8:12 AM", in the phone's time zone. */
export function formatBackupTime(
  lastBackupAt: string | null,
  today: CalendarDate,
  locale: string,
): string {
  if (lastBackupAt === null) {
    return 'Not backed up yet';
  }
  const date = toCalendarDate(lastBackupAt);
  const day = RELATIVE_DAYS[countDaysBetween(date, today)] ?? formatRecentDate(date, today, locale);
  const time = new Date(lastBackupAt).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `Last backup ${day} at ${time}`;
}
