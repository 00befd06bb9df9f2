import { createId } from '../../../shared/domain/createId';
import { createEntityFields } from '../../../shared/domain/entities/entity';
import type { LineKind } from '../../../shared/domain/entities/lineItem';
import { SURFACES } from '../../../shared/domain/entities/measurement';
import type { Preset, PresetItem } from '../../../shared/domain/entities/preset';

export const KIND_DEFAULTS: Record<LineKind, Pick<PresetItem, 'unit' | 'rateSource'>> = {
  labor: { unit: 'hour', rateSource: 'labor' },
  prep: { unit: 'hour', rateSource: 'prep' },
  paint: { unit: 'gallon', rateSource: 'paint' },
  materials: { unit: 'flat', rateSource: 'fixed' },
  custom: { unit: 'each', rateSource: 'fixed' },
};

export const NEW_PRESET_FIELDS: Pick<Preset, 'defaultInput' | 'workUnitLabel'> = {
  defaultInput: {
    measurements: {
      lengthFeet: 14,
      widthFeet: 12,
      heightFeet: 8,
      gableCount: 0,
      gableRiseFeet: 0,
      doorCount: 1,
      windowCount: 2,
      workUnitCount: 1,
      coatCount: 2,
    },
    basisOverrides: {},
    surfaces: [...SURFACES],
  },
  workUnitLabel: 'Pieces',
};

export function createPreset(): Preset {
  return {
    ...createEntityFields(createId()),
    ...NEW_PRESET_FIELDS,
    name: '',
    category: 'interiorRoom',
    items: [],
    clauseIds: [],
    builtIn: false,
  };
}

export function createPresetItem(): PresetItem {
  return {
    ...KIND_DEFAULTS.labor,
    id: createId(),
    kind: 'labor',
    description: '',
    quantity: 1,
    fixedPrice: null,
    taxable: true,
    quantityRule: null,
    surface: null,
  };
}

export function copyPreset(preset: Preset, name: string): Preset {
  return { ...preset, ...createEntityFields(createId()), name, builtIn: false };
}
