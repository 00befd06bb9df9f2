import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import type { DatePickerProps } from '../services';

/**
 * The Android dialog, opened once per mount. The library's component reopens it, and discards the
 * selection, whenever the identity of a callback changes.
 */
export function DialogDatePicker({ value, onChange, onDismiss }: DatePickerProps): null {
  const getInitialDate = useEffectEvent(() => parseCalendarDate(value));
  const handleChange = useEffectEvent((date: Date) => onChange(toCalendarDate(date)));
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
