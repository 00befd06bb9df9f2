import { z } from 'zod';
import { entitySchema } from './entity';
import { measurementInputSchema, workItemSchema } from './measurement';
import { PRESET_CATEGORIES } from './presetCategory';
import type { Rates } from './rates';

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
  defaultInput: measurementInputSchema,
  /** What `workUnitCount` counts, in the plural, such as "Drawers". */
  workUnitLabel: z.string(),
  builtIn: z.boolean(),
});

export type RateSource = (typeof RATE_SOURCES)[number];
export type PresetItem = z.infer<typeof presetItemSchema>;
export type Preset = z.infer<typeof presetSchema>;

export function getUnitPrice(
  { rateSource, fixedPrice }: Pick<PresetItem, 'rateSource' | 'fixedPrice'>,
  rates: Rates,
): number {
  const unitPrices = {
    labor: rates.laborPerHour,
    prep: rates.prepPerHour,
    paint: rates.paintPerGallon,
    fixed: fixedPrice ?? 0,
  };
  return unitPrices[rateSource];
}
