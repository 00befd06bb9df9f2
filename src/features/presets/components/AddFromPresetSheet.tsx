import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import type { TermsSnapshot } from '../../../shared/domain/entities/clause';
import type { PresetDraft } from '../../../shared/domain/measurement/measurementDraft';
import { createSearchMatcher, normalizeSearchText } from '../../../shared/domain/text';
import { EmptyState, QueryView, SearchField, SheetList } from '../../../shared/ui';
import { MeasurePresetSheet, type SectionWithLines } from '../../estimating';
import { CATEGORY_LABELS } from '../domain/categories';
import { listPresetClauses } from '../domain/presetClauses';
import { usePresetLibrary } from '../hooks/usePresetLibrary';
import { PresetRow } from './PresetRow';

interface AddFromPresetSheetProps {
  currency: string;
  existingSectionNames: string[];
  /** The entries to start with. With a `presetId` the sheet opens on that preset. */
  draft?: PresetDraft;
  onDraftChange?: (changes: PresetDraft) => void;
  /** `terms` are all of the preset's live clauses, also those that the document already has. */
  onAdd: (added: SectionWithLines & { terms: TermsSnapshot[] }) => void;
  onClose: () => void;
}

/** Picks a preset, then measures it. */
export function AddFromPresetSheet({
  currency,
  existingSectionNames,
  draft,
  onDraftChange,
  onAdd,
  onClose,
}: AddFromPresetSheetProps): ReactElement {
  const libraryQuery = usePresetLibrary();
  const library = libraryQuery.data;
  const [searchText, setSearchText] = useState('');
  const [pickedPresetId, setPickedPresetId] = useState(draft?.presetId);
  const pickedPreset = library?.presets.find(({ id }) => id === pickedPresetId);

  if (library && pickedPreset) {
    const terms = listPresetClauses(pickedPreset, library.clauses).map(({ id, title, body }) => ({
      clauseId: id,
      title,
      body,
    }));
    return (
      <MeasurePresetSheet
        preset={pickedPreset}
        rates={library.rates}
        currency={currency}
        existingSectionNames={existingSectionNames}
        draft={draft?.presetId === pickedPreset.id ? draft : undefined}
        onDraftChange={onDraftChange}
        onAdd={value => onAdd({ ...value, terms })}
        onClose={onClose}
      />
    );
  }

  const matchesSearch = createSearchMatcher(searchText);
  const matchingPresets = (library?.presets ?? []).filter(({ name, category }) =>
    matchesSearch(normalizeSearchText(`${name} ${CATEGORY_LABELS[category]}`)),
  );
  return (
    <SheetList
      title="Choose a preset"
      subtitle="Typical prices at your rates"
      onClose={onClose}
      header={<SearchField label="Search presets" value={searchText} onChange={setSearchText} />}
      items={matchingPresets}
      getKey={preset => preset.id}
      renderItem={preset =>
        library && (
          <PresetRow
            preset={preset}
            library={{ ...library, currency }}
            onPress={() => setPickedPresetId(preset.id)}
          />
        )
      }
      emptyState={
        <QueryView query={libraryQuery}>
          {({ presets }) =>
            presets.length === 0 ? (
              <EmptyState
                icon={PaintRoller}
                title="No presets yet"
                message="Make one or restore the defaults in the Presets tab."
              />
            ) : (
              <EmptyState
                icon={Search}
                title="No matching presets"
                message="Try a different word."
              />
            )
          }
        </QueryView>
      }
    />
  );
}
