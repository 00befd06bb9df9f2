import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { Preset } from '../../../shared/domain/entities/preset';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useUnsavedChangesGuard } from '../../../shared/ui';
import { savePreset } from '../application/savePreset';
import { presetFormSchema } from '../domain/presetForm';

interface PresetFormState {
  control: Control<Preset>;
  /** The preset with the edits made so far, except to `name`: typing it renders no line again. */
  draft: Preset;
  setClauseIds: (clauseIds: string[]) => void;
  setDefaultInput: (input: Preset['defaultInput']) => void;
  submitForm: () => Promise<void>;
}

export function usePresetForm(preset: Preset): PresetFormState {
  const dependencies = useDependencies();
  const runAction = useAction();
  const [initialPreset] = useState(preset);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(presetFormSchema),
    defaultValues: initialPreset,
  });
  const [category, items, clauseIds, defaultInput, workUnitLabel] = useWatch({
    control,
    name: ['category', 'items', 'clauseIds', 'defaultInput', 'workUnitLabel'],
  });
  const draft = useMemo(
    () => ({ ...initialPreset, category, items, clauseIds, defaultInput, workUnitLabel }),
    [initialPreset, category, items, clauseIds, defaultInput, workUnitLabel],
  );
  const { isDirty } = formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  async function saveAndLeave(editedPreset: Preset): Promise<void> {
    const saveEdits = (): Promise<void> => savePreset(dependencies, initialPreset, editedPreset);
    if (!isDirty || (await runAction(saveEdits, 'Preset saved'))) {
      leaveScreen();
    }
  }

  return {
    control,
    draft,
    setClauseIds: ids => setValue('clauseIds', ids, { shouldDirty: true }),
    setDefaultInput: input => setValue('defaultInput', input, { shouldDirty: true }),
    submitForm: handleSubmit(saveAndLeave),
  };
}
