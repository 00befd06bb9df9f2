import type { ReactElement } from 'react';
import { measureSection, type SectionWithLines } from '../domain/measureSection';
import { MeasurementSheet } from './MeasurementSheet';

interface MeasureAgainSheetProps {
  /** A section that has a measurement, and its current lines. */
  value: SectionWithLines;
  currency: string;
  /** Receives the section and the lines that replace its current ones, in order. */
  onApply: (value: SectionWithLines) => void;
  onClose: () => void;
}

export function MeasureAgainSheet({
  value,
  currency,
  onApply,
  onClose,
}: MeasureAgainSheetProps): ReactElement {
  return (
    <MeasurementSheet
      title={value.section.name}
      subtitle="Prices and typed quantities stay"
      value={value}
      currency={currency}
      getSubmitLabel={() => 'Update lines'}
      onSubmit={input => onApply(measureSection(value, input))}
      onClose={onClose}
    />
  );
}
