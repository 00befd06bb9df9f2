import { z } from 'zod';
import { entitySchema } from './entity';

export const customerSchema = entitySchema.extend({
  name: z.string(),
  billingAddress: z.string(),
  phone: z.string(),
  email: z.string(),
  archived: z.boolean(),
});

export type Customer = z.infer<typeof customerSchema>;
