import { z } from 'zod';
import { LINE_KINDS, lineItemSchema, UNITS } from './lineItem';
import { PRESET_CATEGORIES } from './presetCategory';

/** Areas and lengths. They follow from the dimensions, and can be typed over. */
export const SIZE_BASES = [
  'wallArea',
  'upperWallArea',
  'buildingWallArea',
  'faceArea',
  'floorArea',
  'perimeter',
] as const;

export const COUNT_BASES = ['doorCount', 'windowCount', 'workUnitCount'] as const;

export const QUANTITY_BASES = [...SIZE_BASES, ...COUNT_BASES] as const;

export const SURFACES = [
  'walls',
  'ceiling',
  'trim',
  'doors',
  'boxes',
  'railing',
  'secondSide',
] as const;

const measurementsSchema = z.object({
  lengthFeet: z.number(),
  widthFeet: z.number(),
  heightFeet: z.number(),
  gableCount: z.number(),
  gableRiseFeet: z.number(),
  doorCount: z.number(),
  windowCount: z.number(),
  workUnitCount: z.number(),
  coatCount: z.number(),
});

/** What the painter enters on the measurement sheet. */
export const measurementInputSchema = z.object({
  measurements: measurementsSchema,
  basisOverrides: z.partialRecord(z.enum(SIZE_BASES), z.number()),
  surfaces: z.array(z.enum(SURFACES)),
});

const quantityRuleSchema = z.object({
  basis: z.enum(QUANTITY_BASES),
  /** Divides a size and multiplies a count. For a size, `null` means `sqftPerGallon` of Rates. */
  rate: z.number().positive().nullable(),
  isPerCoat: z.boolean(),
});

/** The fields that a preset item and a section's priced copy of it have in common. */
export const workItemSchema = z.object({
  id: z.string(),
  kind: z.enum(LINE_KINDS),
  description: z.string(),
  quantity: z.number().positive(),
  unit: z.enum(UNITS),
  taxable: z.boolean(),
  quantityRule: quantityRuleSchema.nullable(),
  /** `null` for work that every surface needs, such as set-up. */
  surface: z.enum(SURFACES).nullable(),
});

const measuredItemSchema = workItemSchema
  .extend(
    lineItemSchema.pick({
      unitPrice: true,
      product: true,
      color: true,
      sheen: true,
      isQuantityManual: true,
    }).shape,
  )
  .extend({ coatCount: lineItemSchema.shape.coatCount.optional() });

/** All that measuring a section again needs, independent of later preset and rate edits. */
export const sectionMeasurementSchema = z.object({
  input: measurementInputSchema,
  /** `false` after "Add without measuring", when `input` holds the preset's defaults. */
  isMeasured: z.boolean(),
  category: z.enum(PRESET_CATEGORIES),
  workUnitLabel: z.string(),
  sqftPerGallon: z.number().positive(),
  items: z.array(measuredItemSchema),
  /** The items that were given a line. One whose line has left the section gets no other. */
  insertedItemIds: z.array(z.string()),
});

export type SizeBasis = (typeof SIZE_BASES)[number];
export type CountBasis = (typeof COUNT_BASES)[number];
export type QuantityBasis = SizeBasis | CountBasis;
export type Surface = (typeof SURFACES)[number];
export type Measurements = z.infer<typeof measurementsSchema>;
export type MeasurementInput = z.infer<typeof measurementInputSchema>;
export type QuantityRule = z.infer<typeof quantityRuleSchema>;
export type WorkItem = z.infer<typeof workItemSchema>;
export type MeasuredItem = z.infer<typeof measuredItemSchema>;
export type SectionMeasurement = z.infer<typeof sectionMeasurementSchema>;

export function isCountBasis(basis: QuantityBasis): basis is CountBasis {
  return COUNT_BASES.some(countBasis => countBasis === basis);
}

export function isItemIncluded(item: WorkItem, surfaces: readonly Surface[]): boolean {
  return item.surface === null || surfaces.includes(item.surface);
}
