import { z } from 'zod';
import { createEntityFields, entitySchema } from './entity';

export const RATES_ID = 'rates';

export const ratesSchema = entitySchema.extend({
  laborPerHour: z.number(),
  prepPerHour: z.number(),
  paintPerGallon: z.number(),
  sqftPerGallon: z.number().positive(),
});

export type Rates = z.infer<typeof ratesSchema>;

export const DEFAULT_RATES: Rates = {
  ...createEntityFields(RATES_ID),
  laborPerHour: 55,
  prepPerHour: 50,
  paintPerGallon: 50,
  sqftPerGallon: 350,
};
