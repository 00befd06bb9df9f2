import { formatNumber } from '../decimal';
import type { Unit } from '../entities/lineItem';
import {
  isCountBasis,
  type QuantityBasis,
  type QuantityRule,
  type SizeBasis,
  type Surface,
} from '../entities/measurement';
import type { PresetCategory } from '../entities/presetCategory';
import type { Count, Dimension } from './requiredInputs';

/** What the wording of a measurement depends on. */
export interface LabelContext {
  category: PresetCategory;
  workUnitLabel: string;
}

interface SizeWording {
  label: string;
  unit: 'sq ft' | 'ft';
  /** Follows a number. */
  phrase: string;
}

export const DIMENSION_LABELS: Record<Dimension, string> = {
  lengthFeet: 'Length',
  widthFeet: 'Width',
  heightFeet: 'Height',
  gableRiseFeet: 'Gable rise',
};

const SURFACE_LABELS: Record<Surface, string> = {
  walls: 'Walls',
  ceiling: 'Ceiling',
  trim: 'Trim',
  doors: 'Doors',
  boxes: 'Cabinet boxes',
  railing: 'Railing',
  secondSide: 'Second side',
};

const SIZE_WORDING: Record<SizeBasis, SizeWording> = {
  wallArea: { label: 'Wall area', unit: 'sq ft', phrase: 'sq ft of wall' },
  upperWallArea: { label: 'Wall above 12 ft', unit: 'sq ft', phrase: 'sq ft above 12 ft' },
  buildingWallArea: { label: 'All inside walls', unit: 'sq ft', phrase: 'sq ft of wall' },
  faceArea: { label: 'Area of one wall', unit: 'sq ft', phrase: 'sq ft of wall' },
  floorArea: { label: 'Ceiling area', unit: 'sq ft', phrase: 'sq ft of ceiling' },
  perimeter: { label: 'Trim length', unit: 'ft', phrase: 'ft of trim' },
};

const FLOOR_WORDING: SizeWording = { label: 'Floor area', unit: 'sq ft', phrase: 'sq ft of floor' };

const CATEGORY_SIZE_WORDING: Partial<Record<PresetCategory, Partial<typeof SIZE_WORDING>>> = {
  fullInterior: { floorArea: FLOOR_WORDING },
  commercialRepaint: { floorArea: FLOOR_WORDING },
  generalLabor: { floorArea: FLOOR_WORDING },
  exterior: {
    floorArea: FLOOR_WORDING,
    perimeter: { label: 'Soffit length', unit: 'ft', phrase: 'ft of soffit' },
  },
  decksAndFences: {
    floorArea: { label: 'Deck area', unit: 'sq ft', phrase: 'sq ft of deck' },
    faceArea: { label: 'Fence area', unit: 'sq ft', phrase: 'sq ft of fence' },
    perimeter: { label: 'Railing length', unit: 'ft', phrase: 'ft of railing' },
  },
};

const UNIT_WORDING: Record<Unit, { plural: string; perUnit: string }> = {
  hour: { plural: 'hours', perUnit: 'an hour' },
  gallon: { plural: 'gallons', perUnit: 'a gallon' },
  sqft: { plural: 'sq ft', perUnit: 'for each sq ft charged' },
  linearFoot: { plural: 'linear ft', perUnit: 'for each ft charged' },
  each: { plural: 'charged', perUnit: 'for each one charged' },
  flat: { plural: 'charged', perUnit: 'for each one charged' },
};

/** The first match applies. */
const SINGULAR_RULES = [
  { suffix: /ies$/, replacement: 'y' },
  { suffix: /lves$/, replacement: 'lf' },
  { suffix: /(ch|sh|x|ss)es$/, replacement: '$1' },
  { suffix: /([^s])s$/, replacement: '$1' },
];

export function getSurfaceLabel(surface: Surface, { category }: LabelContext): string {
  return surface === 'walls' && category === 'exterior' ? 'Siding' : SURFACE_LABELS[surface];
}

export function getSizeWording(basis: SizeBasis, { category }: LabelContext): SizeWording {
  return CATEGORY_SIZE_WORDING[category]?.[basis] ?? SIZE_WORDING[basis];
}

export function getCountLabel(count: Count, { workUnitLabel }: LabelContext): string {
  const labels = {
    doorCount: 'Doors',
    windowCount: 'Windows',
    workUnitCount: workUnitLabel,
    coatCount: 'Coats',
    gableCount: 'Gables',
  };
  return labels[count];
}

export function getBasisLabel(basis: QuantityBasis, context: LabelContext): string {
  return isCountBasis(basis) ? getCountLabel(basis, context) : getSizeWording(basis, context).label;
}

function toSingular(plural: string): string {
  const rule = SINGULAR_RULES.find(({ suffix }) => suffix.test(plural));
  return rule ? plural.replace(rule.suffix, rule.replacement) : plural;
}

/** "doors", or "door" for a `value` of 1. */
export function getCountNoun(count: Count, value: number, context: LabelContext): string {
  const plural = getCountLabel(count, context).toLowerCase();
  return value === 1 ? toSingular(plural) : plural;
}

/** What a rule's rate counts: "sq ft of wall an hour", "hours per door". */
export function formatRateUnit(basis: QuantityBasis, unit: Unit, context: LabelContext): string {
  return isCountBasis(basis)
    ? `${UNIT_WORDING[unit].plural} per ${getCountNoun(basis, 1, context)}`
    : `${getSizeWording(basis, context).phrase} ${UNIT_WORDING[unit].perUnit}`;
}

/** "150 sq ft of wall an hour, each coat", "1.75 hours per door". */
export function formatRule(
  { basis, rate, isPerCoat }: QuantityRule,
  unit: Unit,
  context: LabelContext & { sqftPerGallon: number; locale: string },
): string {
  const rateText = formatNumber(rate ?? context.sqftPerGallon, context.locale);
  return `${rateText} ${formatRateUnit(basis, unit, context)}${isPerCoat ? ', each coat' : ''}`;
}
