import {
  isItemIncluded,
  COUNT_BASES,
  SIZE_BASES,
  SURFACES,
  type CountBasis,
  type QuantityBasis,
  type SizeBasis,
  type Surface,
  type WorkItem,
} from '../entities/measurement';
import type { PresetCategory } from '../entities/presetCategory';

export const DIMENSIONS = ['lengthFeet', 'widthFeet', 'heightFeet', 'gableRiseFeet'] as const;
export const COUNTS = [...COUNT_BASES, 'coatCount', 'gableCount'] as const;
export const COAT_LIMITS = { min: 1, max: 6 };

export type Dimension = (typeof DIMENSIONS)[number];
export type Count = (typeof COUNTS)[number];

const BASIS_INPUTS: Record<QuantityBasis, readonly (Dimension | CountBasis)[]> = {
  wallArea: ['lengthFeet', 'widthFeet', 'heightFeet', 'doorCount', 'windowCount'],
  upperWallArea: ['lengthFeet', 'widthFeet', 'heightFeet'],
  buildingWallArea: ['lengthFeet', 'widthFeet'],
  faceArea: ['lengthFeet', 'heightFeet'],
  floorArea: ['lengthFeet', 'widthFeet'],
  perimeter: ['lengthFeet', 'widthFeet'],
  doorCount: ['doorCount'],
  windowCount: ['windowCount'],
  workUnitCount: ['workUnitCount'],
};

/** The work that a measurement prices. */
export interface MeasuredWork {
  items: readonly WorkItem[];
  category: PresetCategory;
}

export interface RequiredInputs {
  dimensions: Dimension[];
  counts: Count[];
  /** The first is the one that best describes the job. */
  sizes: SizeBasis[];
}

export function listSurfaces({ items }: MeasuredWork): Surface[] {
  return SURFACES.filter(surface => items.some(item => item.surface === surface));
}

/** The inputs that the rules of the switched-on surfaces read. */
export function listRequiredInputs(
  work: MeasuredWork,
  surfaces: readonly Surface[],
): RequiredInputs {
  const rules = work.items
    .filter(item => isItemIncluded(item, surfaces))
    .flatMap(item => item.quantityRule ?? []);
  const bases = new Set(rules.map(rule => rule.basis));
  if (bases.has('buildingWallArea')) {
    bases.add('floorArea');
  }
  const inputs = new Set<Dimension | Count>([...bases].flatMap(basis => BASIS_INPUTS[basis]));
  if (rules.some(rule => rule.isPerCoat)) {
    inputs.add('coatCount');
  }
  if (bases.has('upperWallArea') || (work.category === 'exterior' && bases.has('wallArea'))) {
    inputs.add('gableCount').add('gableRiseFeet');
  }
  return {
    dimensions: DIMENSIONS.filter(dimension => inputs.has(dimension)),
    counts: COUNTS.filter(count => inputs.has(count)),
    sizes: SIZE_BASES.filter(basis => bases.has(basis)),
  };
}

/** The dimensions behind the `sizes` that are not typed over, which therefore cannot be 0. */
export function listUsedDimensions(
  sizes: readonly SizeBasis[],
  overrides: Partial<Record<SizeBasis, number>>,
): Dimension[] {
  const inputs = sizes
    // `buildingWallArea` reads the dimensions through `floorArea`, which `sizes` holds with it.
    .filter(basis => overrides[basis] === undefined && basis !== 'buildingWallArea')
    .flatMap(basis => BASIS_INPUTS[basis]);
  return DIMENSIONS.filter(dimension => inputs.includes(dimension));
}
