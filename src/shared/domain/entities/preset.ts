import { z } from 'zod';
import { entitySchema } from './entity';
import { measurementsSchema, SURFACES, workItemSchema } from './measurement';

export const PRESET_CATEGORIES = [
  'interiorRoom',
  'fullInterior',
  'ceilings',
  'trimAndDoors',
  'exterior',
  'cabinets',
  'decksAndFences',
  'drywallPrep',
  'wallpaperRemoval',
  'commercialRepaint',
  'touchUps',
  'generalLabor',
] as const;

export const RATE_SOURCES = ['labor', 'prep', 'paint', 'fixed'] as const;

const presetItemSchema = workItemSchema.extend({
  rateSource: z.enum(RATE_SOURCES),
  fixedPrice: z.number().nonnegative().nullable(),
});

export const presetSchema = entitySchema.extend({
  name: z.string(),
  category: z.enum(PRESET_CATEGORIES),
  items: z.array(presetItemSchema),
  clauseIds: z.array(z.string()),
  defaultMeasurements: measurementsSchema,
  defaultSurfaces: z.array(z.enum(SURFACES)),
  builtIn: z.boolean(),
});

export type PresetCategory = (typeof PRESET_CATEGORIES)[number];
export type PresetItem = z.infer<typeof presetItemSchema>;
export type Preset = z.infer<typeof presetSchema>;
