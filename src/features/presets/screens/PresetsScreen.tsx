import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { Preset } from '../../../shared/domain/entities/preset';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  QueryView,
  Screen,
  Section,
  useMenu,
} from '../../../shared/ui';
import { PresetRow } from '../components/PresetRow';
import { isEditedBuiltIn } from '../domain/builtInPresets';
import { CATEGORY_LABELS } from '../domain/categories';
import { usePresetActions } from '../hooks/usePresetActions';
import { usePresetLibrary, type PresetLibrary } from '../hooks/usePresetLibrary';

export function PresetsScreen(): ReactElement {
  const libraryQuery = usePresetLibrary();
  const { showMenu } = useMenu();
  const { openEditor, duplicatePreset, deletePreset, restorePreset, restoreBuiltIns } =
    usePresetActions(libraryQuery.data?.presets ?? []);

  function showPresetMenu(preset: Preset): void {
    showMenu({
      title: preset.name,
      actions: [
        { label: 'Edit', icon: Pencil, onPress: () => openEditor(preset.id) },
        { label: 'Duplicate', icon: Copy, onPress: () => duplicatePreset(preset) },
        ...(isEditedBuiltIn(preset)
          ? [{ label: 'Restore default', icon: RotateCcw, onPress: () => restorePreset(preset) }]
          : []),
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deletePreset(preset) },
      ],
    });
  }

  function renderCategories(library: PresetLibrary): ReactElement[] {
    const categories = new Set(library.presets.map(preset => preset.category));
    return [...categories].map(category => (
      <Section key={category} title={CATEGORY_LABELS[category]}>
        <ListGroup>
          {library.presets
            .filter(preset => preset.category === category)
            .map(preset => (
              <PresetRow
                key={preset.id}
                preset={preset}
                library={library}
                onPress={() => openEditor(preset.id)}
                trailing={
                  <IconButton
                    icon={EllipsisVertical}
                    variant="ghost"
                    label={`Actions for ${preset.name}`}
                    onPress={() => showPresetMenu(preset)}
                  />
                }
              />
            ))}
        </ListGroup>
      </Section>
    ));
  }

  const restoreButton = (
    <Button label="Restore defaults" variant="ghost" icon={RotateCcw} onPress={restoreBuiltIns} />
  );

  return (
    <Screen
      header="large"
      title="Presets"
      actions={<IconButton icon={Plus} label="New preset" onPress={() => openEditor()} />}
    >
      <QueryView
        query={libraryQuery}
        errorMessage="Your presets couldn't be loaded. Please try again."
      >
        {library =>
          library.presets.length === 0 ? (
            <EmptyState
              icon={PaintRoller}
              title="No presets yet"
              message="Make one for a job you sell often, or bring back the built-in ones."
              actions={
                <>
                  <Button label="Make a preset" onPress={() => openEditor()} />
                  {restoreButton}
                </>
              }
            />
          ) : (
            <>
              {renderCategories(library)}
              {restoreButton}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
