import Ruler from 'lucide-react-native/icons/ruler';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import type { Preset } from '../../../shared/domain/entities/preset';
import { formatMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';
import { calculateLineSum } from '../../../shared/domain/totals';
import { formatSize } from '../../../shared/domain/measurement/formatSize';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import {
  Button,
  FormSelectField,
  FormTextField,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Section,
  useScrollRef,
} from '../../../shared/ui';
import { createEmptySection, createMeasuredSection, MeasurementSheet } from '../../estimating';
import { ClausePickerSheet } from '../../terms';
import { CATEGORY_OPTIONS } from '../domain/categories';
import { listPresetClauses } from '../domain/presetClauses';
import { usePresetForm } from '../hooks/usePresetForm';
import type { PresetLibrary } from '../hooks/usePresetLibrary';
import { PresetItemList } from './PresetItemList';

interface PresetFormProps {
  title: string;
  initialPreset: Preset;
  library: PresetLibrary;
}

export function PresetForm({ title, initialPreset, library }: PresetFormProps): ReactElement {
  const { locale } = useDependencies();
  const { rates, currency } = library;
  const scrollRef = useScrollRef();
  const { control, draft, setClauseIds, setDefaultInput, submitForm } =
    usePresetForm(initialPreset);
  const [openSheet, setOpenSheet] = useState<'size' | 'terms' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const clauses = listPresetClauses(draft, library.clauses);
  const { lineItems } = createMeasuredSection({ preset: draft, rates });
  const price = formatMoney(calculateLineSum(lineItems, currency), currency, locale);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      bottomBar={
        <Button
          label={lineItems.length > 0 ? `Save preset · ${price}` : 'Save preset'}
          onPress={submitForm}
        />
      }
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Rental turnover" />
      <FormSelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <Section title="Starts with">
        <ListGroup>
          {draft.items.some(item => item.quantityRule || item.surface) && (
            <ListRow
              title="Typical size"
              subtitle={formatSize(draft, draft.defaultInput, locale)}
              leading={<IconTile icon={Ruler} />}
              hasChevron
              onPress={() => setOpenSheet('size')}
            />
          )}
          <ListRow
            title={clauses.length === 0 ? 'No terms' : formatCount(clauses.length, 'term')}
            subtitle={
              clauses.map(clause => clause.title).join(', ') || 'Choose the clauses it adds'
            }
            leading={<IconTile icon={ScrollText} />}
            hasChevron
            onPress={() => setOpenSheet('terms')}
          />
        </ListGroup>
      </Section>
      <PresetItemList preset={draft} library={library} control={control} scrollRef={scrollRef} />
      {(draft.workUnitLabel.trim() === '' ||
        draft.items.some(item => item.quantityRule?.basis === 'workUnitCount')) && (
        <FormTextField
          control={control}
          name="workUnitLabel"
          label="What else you count"
          hint="Names the counter when you measure, such as Drawers or Shutters."
        />
      )}
      {openSheet === 'size' && (
        <MeasurementSheet
          title="Typical size"
          subtitle="Measuring starts from these figures"
          value={createEmptySection({ preset: draft, rates })}
          currency={currency}
          getSubmitLabel={() => 'Use this size'}
          onSubmit={input => {
            setDefaultInput(input);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'terms' && (
        <ClausePickerSheet
          selectedClauseIds={draft.clauseIds}
          onConfirm={chosenClauses => {
            setClauseIds(chosenClauses.map(clause => clause.id));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
