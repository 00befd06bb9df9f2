import type { ReactElement } from 'react';
import { STATUS_LABELS } from '../../../../shared/domain/documentStatus';
import { Chip, ChipRow } from '../../../../shared/ui';
import { listStatusOptions, toggleType, type DocumentFilter } from '../../domain/filterDocuments';

interface FilterChipsProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  return (
    <ChipRow label="Filter documents">
      <Chip
        label="All"
        isSelected={filter.type === null && filter.status === null}
        onPress={() => onChange({ ...filter, type: null, status: null })}
      />
      <Chip
        label="Quotes"
        isSelected={filter.type === 'quote'}
        onPress={() => onChange(toggleType(filter, 'quote'))}
      />
      <Chip
        label="Invoices"
        isSelected={filter.type === 'invoice'}
        onPress={() => onChange(toggleType(filter, 'invoice'))}
      />
      {listStatusOptions(filter.type).map(status => (
        <Chip
          key={status}
          label={STATUS_LABELS[status]}
          isSelected={filter.status === status}
          onPress={() => onChange({ ...filter, status: filter.status === status ? null : status })}
        />
      ))}
    </ChipRow>
  );
}
