import type { Preset } from '../../../shared/domain/entities/preset';
import type { Rates } from '../../../shared/domain/entities/rates';
import { pickChangedFields } from '../../../shared/domain/pickChangedFields';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import { calculateItemQuantity } from '../../estimating';

/** "Add without measuring" inserts the items' own quantities, so they follow the edited rules. */
function updateQuantities(preset: Preset, { sqftPerGallon }: Rates): Preset {
  const items = preset.items.map(item => ({
    ...item,
    quantity: calculateItemQuantity(item, preset.defaultInput, sqftPerGallon) || item.quantity,
  }));
  return { ...preset, items };
}

/**
 * Applies the fields of `edited` that differ from `initial` to the stored preset, which a restore
 * may have replaced or deleted while the form was open.
 */
export function savePreset(
  { store }: Pick<Dependencies, 'store'>,
  initial: Preset,
  edited: Preset,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const current = (await store.findRecord('presets', initial.id)) ?? initial;
    const preset = { ...current, ...pickChangedFields(initial, edited), deleted: false };
    transaction.saveRecord('presets', updateQuantities(preset, await store.getRates()));
  });
}
