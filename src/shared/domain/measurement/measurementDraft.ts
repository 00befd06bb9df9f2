import { z } from 'zod';
import { SIZE_BASES, SURFACES } from '../entities/measurement';
import { COUNTS, DIMENSIONS } from './requiredInputs';

/** The fields of the measurement sheet, with numbers as typed. */
export const measurementFieldsSchema = z.object({
  surfaces: z.array(z.enum(SURFACES)),
  feet: z.record(z.enum(DIMENSIONS), z.string()),
  /** Added to `feet`, for a decimal pad, which has no foot mark. */
  inches: z.record(z.enum(DIMENSIONS), z.string()),
  counts: z.record(z.enum(COUNTS), z.string()),
  /** Empty where the size follows from the dimensions. */
  sizes: z.record(z.enum(SIZE_BASES), z.string()),
});

const nameChoiceSchema = z.object({ name: z.string(), isTyped: z.boolean() });

/** What was entered while measuring a preset. A part that was not changed is absent. */
export const presetDraftSchema = z.object({
  presetId: z.string().optional(),
  nameChoice: nameChoiceSchema.optional(),
  fields: measurementFieldsSchema.optional(),
});

export type MeasurementFormValues = z.infer<typeof measurementFieldsSchema>;
export type NameChoice = z.infer<typeof nameChoiceSchema>;
export type PresetDraft = z.infer<typeof presetDraftSchema>;
