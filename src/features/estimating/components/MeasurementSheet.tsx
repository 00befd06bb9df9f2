import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement, ReactNode } from 'react';
import type { MeasurementInput, Surface } from '../../../shared/domain/entities/measurement';
import type { MeasurementFormValues } from '../../../shared/domain/measurement/measurementDraft';
import { formatMoney } from '../../../shared/domain/money';
import { calculateLineSum } from '../../../shared/domain/totals';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, Notice, Sheet, useIsKeyboardVisible, useFormChange } from '../../../shared/ui';
import type { SectionWithLines } from '../domain/measureSection';
import { useMeasurementForm } from '../hooks/useMeasurementForm';
import { MeasurementFields } from './MeasurementFields';
import { MeasurementSummary } from './MeasurementSummary';
import { SurfaceChips } from './SurfaceChips';

export interface MeasurementDraftProps {
  /** The fields to start with, as `onFieldsChange` last reported them. */
  draftFields?: MeasurementFormValues;
  onFieldsChange?: (fields: MeasurementFormValues) => void;
}

interface MeasurementSheetProps extends MeasurementDraftProps {
  title: string;
  subtitle: string;
  /** Its section must have a measurement. */
  value: SectionWithLines;
  currency: string;
  /** The sheet appends the price. `lineCount` is `null` while a field is invalid. */
  getSubmitLabel: (lineCount: number | null) => string;
  onSubmit: (input: MeasurementInput) => void;
  onSkip?: (surfaces: Surface[]) => void;
  onClose: () => void;
  /** Whether `children` hold typed text, so that closing asks first. */
  hasUnsavedChanges?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function MeasurementSheet({
  value,
  currency,
  getSubmitLabel,
  onSubmit,
  onSkip,
  draftFields,
  onFieldsChange,
  hasUnsavedChanges = false,
  children,
  ...sheetProps
}: MeasurementSheetProps): ReactElement {
  const { locale } = useDependencies();
  const isKeyboardVisible = useIsKeyboardVisible();
  const measurementForm = useMeasurementForm(value, draftFields);
  const { form, surfaces, isDirty, preview } = measurementForm;
  useFormChange(form.subscribe, onFieldsChange);
  const lines = preview && !preview.problem ? preview.lineItems : null;
  const submitLabel = lines
    ? `${getSubmitLabel(lines.length)} · ${formatMoney(calculateLineSum(lines, currency), currency, locale)}`
    : getSubmitLabel(null);

  return (
    <Sheet
      {...sheetProps}
      icon={Ruler}
      hasUnsavedChanges={isDirty || hasUnsavedChanges}
      footer={
        <>
          {preview?.problem ? <Notice tone="error" message={preview.problem} /> : null}
          <Button
            label={submitLabel}
            isDisabled={Boolean(preview?.problem)}
            onPress={form.handleSubmit(input => onSubmit(input))}
          />
          {onSkip && !isKeyboardVisible && (
            <Button
              label="Add without measuring"
              variant="ghost"
              size="compact"
              onPress={() => onSkip(surfaces)}
            />
          )}
        </>
      }
    >
      {children}
      <SurfaceChips {...measurementForm} />
      <MeasurementFields {...measurementForm} />
      <MeasurementSummary {...measurementForm} />
    </Sheet>
  );
}
