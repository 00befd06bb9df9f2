import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import type { DatePickerProps } from '../services';

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});

/** The iOS calendar. The sheet around it handles dismissal. */
export function InlineDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accessibilityLabel={label}
      value={parseCalendarDate(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}
