import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { LineKind, Unit } from '../../../shared/domain/entities/lineItem';
import { isCountBasis } from '../../../shared/domain/entities/measurement';
import type { PresetItem } from '../../../shared/domain/entities/preset';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { KIND_DEFAULTS } from '../domain/createPreset';
import {
  createPresetItemSchema,
  getInitialRate,
  listRateSources,
  toPresetItemValues,
  type PresetItemValues,
} from '../domain/presetItemForm';

export interface PresetItemForm {
  form: UseFormReturn<PresetItemValues, unknown, PresetItem>;
  values: PresetItemValues;
  /** `undefined` while a field is invalid. */
  validItem: PresetItem | undefined;
  changeKind: (kind: LineKind) => void;
  changeUnit: (unit: Unit) => void;
  changeBasis: (basis: PresetItemValues['basis']) => void;
}

function isCounted(basis: PresetItemValues['basis']): boolean {
  return basis !== 'fixed' && isCountBasis(basis);
}

export function usePresetItemForm(item: PresetItem): PresetItemForm {
  const { locale } = useDependencies();
  const schema = useMemo(() => createPresetItemSchema(item, locale), [item, locale]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toPresetItemValues(item, locale),
  });
  const values = form.watch();
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function changeUnit(unit: Unit): void {
    if (unit === values.unit) {
      return;
    }
    const [rateSource = 'fixed'] = listRateSources(unit);
    form.setValue('unit', unit, options);
    form.setValue('rate', getInitialRate(unit), options);
    form.setValue('rateSource', rateSource, options);
  }

  function changeKind(kind: LineKind): void {
    if (kind === values.kind) {
      return;
    }
    form.setValue('kind', kind, options);
    changeUnit(KIND_DEFAULTS[kind].unit);
    form.setValue('rateSource', KIND_DEFAULTS[kind].rateSource, options);
  }

  function changeBasis(basis: PresetItemValues['basis']): void {
    if (values.rate === '' || isCounted(basis) !== isCounted(values.basis)) {
      form.setValue('rate', getInitialRate(values.unit), options);
    }
    form.setValue('basis', basis, options);
  }

  return {
    form,
    values,
    validItem: schema.safeParse(values).data,
    changeKind,
    changeUnit,
    changeBasis,
  };
}
