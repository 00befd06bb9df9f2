import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { Preset } from '../../../shared/domain/entities/preset';
import type { Rates } from '../../../shared/domain/entities/rates';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useUnsavedChangesGuard } from '../../../shared/ui';
import { calculateItemQuantity } from '../../estimating';
import { presetFormSchema } from '../domain/presetForm';

interface PresetFormState {
  control: Control<Preset>;
  /** The preset with the edits made so far. */
  draft: Preset;
  itemsError: string | undefined;
  setItems: (items: Preset['items']) => void;
  setClauseIds: (clauseIds: string[]) => void;
  setDefaultInput: (input: Preset['defaultInput']) => void;
  submit: () => Promise<void>;
}

/** "Add without measuring" inserts the items' own quantities, so they follow the edited rules. */
function updateQuantities(preset: Preset, { sqftPerGallon }: Rates): Preset {
  const items = preset.items.map(item => ({
    ...item,
    quantity: calculateItemQuantity(item, preset.defaultInput, sqftPerGallon) || item.quantity,
  }));
  return { ...preset, items };
}

export function usePresetForm(initialPreset: Preset, rates: Rates): PresetFormState {
  const { store } = useDependencies();
  const runAction = useAction();
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    resolver: zodResolver(presetFormSchema),
    defaultValues: initialPreset,
  });
  const { isDirty, errors, isSubmitted } = formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  async function savePreset(preset: Preset): Promise<void> {
    const record = updateQuantities(preset, rates);
    if (!isDirty || (await runAction(() => store.saveRecord('presets', record), 'Preset saved'))) {
      leaveScreen();
    }
  }

  const options = { shouldDirty: true, shouldValidate: isSubmitted };
  return {
    control,
    draft: watch(),
    itemsError: errors.items?.message,
    setItems: items => setValue('items', items, options),
    setClauseIds: clauseIds => setValue('clauseIds', clauseIds, options),
    setDefaultInput: input => setValue('defaultInput', input, options),
    submit: handleSubmit(savePreset),
  };
}
