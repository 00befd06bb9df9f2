import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { createSearchMatcher, normalizeSearchText } from '../../domain/text';
import { ListGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { EmptyState } from '../components/States';
import { Sheet } from '../overlays/Sheet';
import { SheetList } from '../overlays/SheetList';
import { type FieldProps, PickerField } from './Field';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 14;

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectSheetProps<Value extends string> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Calls `onChange` and then `onClose` on a choice. A long list gets a search field. */
function SelectSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={option.value}
        role="radio"
        isChecked={isSelected}
        title={option.label}
        subtitle={option.description}
        accessory={isSelected && <Icon icon={Check} tone="primary" />}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ListGroup>{options.map(renderOption)}</ListGroup>
      </Sheet>
    );
  }

  const matchesSearch = createSearchMatcher(query);
  return (
    <SheetList
      title={title}
      onClose={onClose}
      items={options.filter(({ label, description = '' }) =>
        matchesSearch(normalizeSearchText(`${label} ${description}`)),
      )}
      getKey={option => option.value}
      renderItem={renderOption}
      header={<SearchField label="Search" value={query} onChange={setQuery} />}
      emptyState={<EmptyState icon={Search} title="No matches" message="Try a different word." />}
    />
  );
}

export interface SelectFieldProps<Value extends string>
  extends FieldProps, Pick<SelectSheetProps<Value>, 'options' | 'value' | 'onChange'> {
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
