import { useNavigation } from '@react-navigation/native';
import type { Preset } from '../../../shared/domain/entities/preset';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { restoreDefaultRecords } from '../../../shared/infrastructure/store/restoreDefaultRecords';
import { useAction, useDialog } from '../../../shared/ui';
import { createUniqueName } from '../../estimating';
import { BUILT_IN_PRESETS, getBuiltInPreset } from '../domain/builtInPresets';
import { copyPreset } from '../domain/createPreset';

interface PresetActions {
  openEditor: (presetId?: string) => void;
  duplicatePreset: (preset: Preset) => Promise<void>;
  deletePreset: (preset: Preset) => Promise<void>;
  restorePreset: (preset: Preset) => Promise<void>;
  restoreBuiltIns: () => Promise<void>;
}

export function usePresetActions(livePresets: readonly Preset[]): PresetActions {
  const navigation = useNavigation();
  const { store } = useDependencies();
  const { confirm, choose } = useDialog();
  const runAction = useAction();

  function openEditor(presetId?: string): void {
    navigation.navigate('PresetEditor', { presetId });
  }

  async function duplicatePreset(preset: Preset): Promise<void> {
    const names = livePresets.map(({ name }) => name);
    const copy = copyPreset(preset, createUniqueName(`${preset.name} copy`, names));
    if (await runAction(() => store.saveRecord('presets', copy), 'Preset duplicated')) {
      openEditor(copy.id);
    }
  }

  async function deletePreset(preset: Preset): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${preset.name}?`,
      message: preset.builtIn
        ? 'Your documents stay as they are. Restore defaults brings it back.'
        : 'Your documents stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        () => store.saveChanges('presets', preset, { deleted: true }),
        'Preset deleted',
      );
    }
  }

  async function restorePreset(preset: Preset): Promise<void> {
    const isConfirmed = await confirm({
      title: `Restore ${preset.name}?`,
      message: 'Your changes to this preset are undone. Your documents stay as they are.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      await runAction(
        () => restoreDefaultRecords(store, 'presets', [getBuiltInPreset(preset.id)]),
        'Preset restored',
      );
    }
  }

  async function restoreBuiltIns(): Promise<void> {
    const deletedPresets = BUILT_IN_PRESETS.filter(
      ({ id }) => !livePresets.some(preset => preset.id === id),
    );
    const presets = await choose({
      title: 'Restore the default presets?',
      message:
        'Built-in presets go back to how they came, and deleted ones return. Your own presets and your documents stay as they are.',
      options: [
        { value: BUILT_IN_PRESETS, label: 'Restore all' },
        ...(deletedPresets.length > 0
          ? [{ value: deletedPresets, label: 'Only the deleted ones' }]
          : []),
      ],
    });
    if (presets) {
      await runAction(
        () => restoreDefaultRecords(store, 'presets', presets),
        'Default presets restored',
      );
    }
  }

  return { openEditor, duplicatePreset, deletePreset, restorePreset, restoreBuiltIns };
}
