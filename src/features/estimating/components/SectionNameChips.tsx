import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import type { NameChoice } from '../../../shared/domain/measurement/measurementDraft';
import { Chip, ChipRow, TextField } from '../../../shared/ui';

const MAX_NAME_LENGTH = 120;

interface SectionNameChipsProps {
  suggestions: string[];
  value: NameChoice;
  onChange: (value: NameChoice) => void;
}

export function SectionNameChips({
  suggestions,
  value,
  onChange,
}: SectionNameChipsProps): ReactElement {
  return (
    <>
      <ChipRow label="Suggested names">
        <Chip
          label="Name"
          icon={Pencil}
          isSelected={value.isTyped}
          onPress={() => onChange({ ...value, isTyped: true })}
        />
        {suggestions.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={!value.isTyped && name === value.name}
            onPress={() => onChange({ name, isTyped: false })}
          />
        ))}
      </ChipRow>
      {value.isTyped && (
        <TextField
          label="Section name"
          value={value.name}
          onChange={name => onChange({ name, isTyped: true })}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          selectTextOnFocus
        />
      )}
    </>
  );
}
