import type { ReactElement } from 'react';
import { Chip, ChipRow, TextField } from '../../../shared/ui';

const MAX_NAME_LENGTH = 120;

export interface NameChoice {
  name: string;
  isTyped: boolean;
}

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
      <ChipRow label="Section name">
        {suggestions.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={!value.isTyped && name === value.name}
            onPress={() => onChange({ name, isTyped: false })}
          />
        ))}
        <Chip
          label="Other…"
          isSelected={value.isTyped}
          onPress={() => onChange({ ...value, isTyped: true })}
        />
      </ChipRow>
      {value.isTyped && (
        <TextField
          label="Name"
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
