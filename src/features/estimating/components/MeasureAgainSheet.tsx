import type { ReactElement } from 'react';
import { measureSection, type SectionWithLines } from '../domain/measureSection';
import { MeasurementSheet, type MeasurementDraftProps } from './MeasurementSheet';

interface MeasureAgainSheetProps extends MeasurementDraftProps {
  /** A section that has a measurement, and its current lines. */
  value: SectionWithLines;
  currency: string;
  /** Receives the section and the lines that replace its current ones, in order. */
  onApply: (value: SectionWithLines) => void;
  onClose: () => void;
}

export function MeasureAgainSheet({
  value,
  onApply,
  ...sheetProps
}: MeasureAgainSheetProps): ReactElement {
  return (
    <MeasurementSheet
      {...sheetProps}
      title={value.section.name}
      subtitle="Prices and typed quantities stay"
      value={value}
      getSubmitLabel={() => 'Update lines'}
      onSubmit={input => onApply(measureSection(value, input))}
    />
  );
}
