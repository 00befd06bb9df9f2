import { useMemo, useState, type ReactElement } from 'react';
import type { Preset } from '../../../shared/domain/entities/preset';
import type { Rates } from '../../../shared/domain/entities/rates';
import type { NameChoice, PresetDraft } from '../../../shared/domain/measurement/measurementDraft';
import { formatCount } from '../../../shared/domain/text';
import {
  createEmptySection,
  createMeasuredSection,
  createUnmeasuredSection,
} from '../domain/createSection';
import type { SectionWithLines } from '../domain/measureSection';
import { createUniqueName, suggestSectionNames } from '../domain/sectionNames';
import { MeasurementSheet } from './MeasurementSheet';
import { SectionNameChips } from './SectionNameChips';

interface MeasurePresetSheetProps {
  preset: Preset;
  rates: Rates;
  currency: string;
  existingSectionNames: string[];
  /** The entries to start with. */
  draft?: PresetDraft;
  onDraftChange?: (changes: PresetDraft) => void;
  onAdd: (value: SectionWithLines) => void;
  onClose: () => void;
}

function getAddLabel(lineCount: number | null): string {
  return lineCount === null ? 'Add lines' : `Add ${formatCount(lineCount, 'line')}`;
}

export function MeasurePresetSheet({
  preset,
  rates,
  currency,
  existingSectionNames,
  draft,
  onDraftChange,
  onAdd,
  onClose,
}: MeasurePresetSheetProps): ReactElement {
  const emptySection = useMemo(() => createEmptySection({ preset, rates }), [preset, rates]);
  const suggestions = suggestSectionNames(preset, existingSectionNames);
  const [choice, setChoice] = useState(
    draft?.nameChoice ?? { name: suggestions[0] ?? '', isTyped: false },
  );
  const name = choice.name.trim() || createUniqueName(preset.name, existingSectionNames);
  const hasRules = preset.items.some(item => item.quantityRule);

  function changeName(nameChoice: NameChoice): void {
    setChoice(nameChoice);
    onDraftChange?.({ presetId: preset.id, nameChoice });
  }

  return (
    <MeasurementSheet
      title={preset.name}
      subtitle={hasRules ? 'The price follows the size' : 'Nothing to measure'}
      value={emptySection}
      currency={currency}
      draftFields={draft?.fields}
      onFieldsChange={fields => onDraftChange?.({ presetId: preset.id, fields })}
      getSubmitLabel={getAddLabel}
      onSubmit={input => onAdd(createMeasuredSection({ preset, rates, name, ...input }))}
      onSkip={
        hasRules
          ? surfaces => onAdd(createUnmeasuredSection({ preset, rates, name, surfaces }))
          : undefined
      }
      onClose={onClose}
      hasUnsavedChanges={choice.isTyped && !suggestions.includes(choice.name)}
    >
      <SectionNameChips suggestions={suggestions} value={choice} onChange={changeName} />
    </MeasurementSheet>
  );
}
