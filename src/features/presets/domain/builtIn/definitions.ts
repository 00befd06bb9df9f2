import type { ClauseTopic } from '../../../../shared/domain/entities/clause';
import { createEntityFields } from '../../../../shared/domain/entities/entity';
import {
  SURFACES,
  type Measurements,
  type QuantityBasis,
  type QuantityRule,
  type Surface,
} from '../../../../shared/domain/entities/measurement';
import type { Preset, PresetItem } from '../../../../shared/domain/entities/preset';
import { KIND_DEFAULTS, NEW_PRESET_FIELDS } from '../createPreset';

export type ItemDefinition = Omit<PresetItem, 'id'>;

interface PresetDefinition extends Pick<Preset, 'name' | 'category'> {
  key: string;
  measurements?: Partial<Measurements>;
  /** The surfaces that start switched off. */
  optionalSurfaces?: Surface[];
  workUnitLabel?: string;
  topics: ClauseTopic[];
  items: ItemDefinition[];
}

export const INTERIOR_TOPICS: ClauseTopic[] = [
  'scope',
  'colorApproval',
  'preparation',
  'extraCoats',
  'furniture',
  'warranty',
  'payment',
];

export const EXTERIOR_TOPICS: ClauseTopic[] = [
  'scope',
  'colorApproval',
  'existingSurfaces',
  'access',
  'exteriorWeather',
  'payment',
];

/** The rate that stands for the coverage in Rates. */
export const COVERAGE = null;

export function applyOnce(basis: QuantityBasis, rate: number | null): QuantityRule {
  return { basis, rate, isPerCoat: false };
}

export function applyPerCoat(basis: QuantityBasis, rate: number | null): QuantityRule {
  return { basis, rate, isPerCoat: true };
}

/** `quantity` is what `quantityRule` gives for the default measurements and rates. */
export function defineItem(
  kind: 'labor' | 'prep' | 'paint',
  description: string,
  quantity: number,
  quantityRule: QuantityRule | null = null,
  surface: Surface | null = null,
): ItemDefinition {
  return {
    ...KIND_DEFAULTS[kind],
    kind,
    description,
    quantity,
    fixedPrice: null,
    taxable: true,
    quantityRule,
    surface,
  };
}

export function defineSupplies(description: string, fixedPrice: number): ItemDefinition {
  return {
    ...KIND_DEFAULTS.materials,
    kind: 'materials',
    description,
    quantity: 1,
    fixedPrice,
    taxable: true,
    quantityRule: null,
    surface: null,
  };
}

export function definePreset(definition: PresetDefinition): Preset {
  const { key, name, category, measurements, optionalSurfaces = [], topics, items } = definition;
  const { defaultInput, workUnitLabel } = NEW_PRESET_FIELDS;
  return {
    ...createEntityFields(`preset-${key}`),
    name,
    category,
    items: items.map((item, index) => ({ ...item, id: `${key}-${index + 1}` })),
    clauseIds: topics.map(topic => `clause-${topic}`),
    defaultInput: {
      measurements: { ...defaultInput.measurements, ...measurements },
      basisOverrides: {},
      surfaces: SURFACES.filter(surface => !optionalSurfaces.includes(surface)),
    },
    workUnitLabel: definition.workUnitLabel ?? workUnitLabel,
    builtIn: true,
  };
}
