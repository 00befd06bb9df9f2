import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatDate, type CalendarDate } from '../../../../shared/domain/calendarDate';
import type { DocumentKind } from '../../../../shared/domain/entities/document';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { FieldAnchor, DatePickerSheet } from '../../../../shared/ui';
import { getEndDateName, shiftEndDate } from '../../domain/editor/dependentFields';
import type { EditorForm } from '../../hooks/editor/useEditorState';
import { ValueCell } from './ValueCell';

const END_DATE_LABELS = { dueDate: 'Due', validUntil: 'Valid until' };

interface DateCellProps {
  label: string;
  value: CalendarDate;
  error?: string;
  onChange: (date: CalendarDate) => void;
}

function DateCell({ label, value, error, onChange }: DateCellProps): ReactElement {
  const { locale } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View className="flex-1">
      <ValueCell
        label={label}
        value={formatDate(value, locale)}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

interface DatesRowProps {
  form: EditorForm;
  kind: DocumentKind;
  endDateError: string | undefined;
}

export function DatesRow({ form: { control }, kind, endDateError }: DatesRowProps): ReactElement {
  const endDateName = getEndDateName(kind);
  const { field: issueField } = useController({ control, name: 'issueDate' });
  const { field: endField } = useController({ control, name: endDateName });
  const issueDate = issueField.value;
  const endDate = endField.value ?? issueDate;

  function changeIssueDate(nextIssueDate: CalendarDate): void {
    endField.onChange(shiftEndDate(kind, { issueDate, endDate }, nextIssueDate));
    issueField.onChange(nextIssueDate);
  }

  return (
    <FieldAnchor ref={endField.ref} className="flex-row">
      <DateCell label="Issued" value={issueDate} onChange={changeIssueDate} />
      <DateCell
        label={END_DATE_LABELS[endDateName]}
        value={endDate}
        error={endDateError}
        onChange={endField.onChange}
      />
    </FieldAnchor>
  );
}
