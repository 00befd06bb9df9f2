import { z } from 'zod';

export const LINE_KINDS = ['labor', 'paint', 'materials', 'prep', 'custom'] as const;
export const UNITS = ['hour', 'sqft', 'gallon', 'each', 'linearFoot', 'flat'] as const;

export type LineKind = (typeof LINE_KINDS)[number];
export type Unit = (typeof UNITS)[number];

export const lineItemSchema = z.object({
  id: z.string(),
  sectionId: z.string().nullable(),
  kind: z.enum(LINE_KINDS),
  description: z.string(),
  quantity: z.number().positive(),
  unit: z.enum(UNITS),
  unitPrice: z.number().nonnegative(),
  taxable: z.boolean(),
  product: z.string(),
  color: z.string(),
  sheen: z.string(),
  /** Printed after the description. Set from the section's measurements. */
  coatCount: z.int().positive().nullable(),
  /** The item of the section's measurement that produced this line. */
  measuredItemId: z.string().nullable(),
  /** A quantity that the painter typed, which measuring again keeps. */
  isQuantityManual: z.boolean(),
});

export type LineItem = z.infer<typeof lineItemSchema>;
