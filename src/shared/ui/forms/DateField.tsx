import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { type CalendarDate, formatDate } from '../../domain/calendarDate';
import { useDependencies } from '../../infrastructure/dependencies';
import { Button } from '../components/Button';
import { Sheet } from '../overlays/Sheet';
import { type FieldProps, PickerField } from './Field';

interface DatePickerSheetProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Open while mounted. Calls `onChange` once with the confirmed date, and then `onClose`. */
export function DatePickerSheet({
  label,
  value,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { DatePicker, datePickerPresentation } = useDependencies();
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmDate(date: CalendarDate): void {
    onChange(date);
    onClose();
  }

  if (datePickerPresentation === 'dialog') {
    return <DatePicker label={label} value={value} onChange={confirmDate} onDismiss={onClose} />;
  }
  // An inline calendar also reports a change of month or year, so a change cannot close it.
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmDate(selectedDate)} />}
    >
      <DatePicker
        label={label}
        value={selectedDate}
        onChange={setSelectedDate}
        onDismiss={onClose}
      />
    </Sheet>
  );
}

export type DateFieldProps = FieldProps & Pick<DatePickerSheetProps, 'value' | 'onChange'>;

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { locale } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={formatDate(value, locale)}
        placeholder="Choose a date"
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          label={fieldProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
