import { useCallback, useSyncExternalStore } from 'react';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../domain/calendarDate';
import { useDependencies } from './dependencies';

/** Today's date. It changes at local midnight, and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = useDependencies();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleMidnightCheck(): void {
        clearTimeout(timer);
        const now = clock.getNow();
        const midnight = parseCalendarDate(addCalendarDays(toCalendarDate(now), 1));
        timer = setTimeout(checkDate, midnight.getTime() - now.getTime());
      }
      function checkDate(): void {
        onChange();
        scheduleMidnightCheck();
      }
      scheduleMidnightCheck();
      const unsubscribe = lifecycle.subscribe(checkDate);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.getNow()));
}
