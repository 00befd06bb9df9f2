import { z } from 'zod';
import { LINE_KINDS, UNITS } from './lineItem';

export const QUANTITY_BASES = [
  'wallArea',
  'buildingWallArea',
  'floorArea',
  'faceArea',
  'perimeter',
  'doorCount',
  'windowCount',
  'workUnitCount',
] as const;

export const SURFACES = ['walls', 'ceiling', 'trim', 'doors'] as const;

export const measurementsSchema = z.object({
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

const quantityRuleSchema = z.object({
  basis: z.enum(QUANTITY_BASES),
  /** `null` means the `sqftPerGallon` of Rates. */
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

/** All that measuring a section again needs, independent of later preset and rate edits. */
export const sectionMeasurementSchema = z.object({
  measurements: measurementsSchema,
  basisOverrides: z.partialRecord(z.enum(QUANTITY_BASES), z.number()),
  surfaces: z.array(z.enum(SURFACES)),
  sqftPerGallon: z.number().positive(),
  items: z.array(workItemSchema.extend({ unitPrice: z.number().nonnegative() })),
});

export type Measurements = z.infer<typeof measurementsSchema>;
export type QuantityRule = z.infer<typeof quantityRuleSchema>;
export type SectionMeasurement = z.infer<typeof sectionMeasurementSchema>;
