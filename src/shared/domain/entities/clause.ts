import { z } from 'zod';
import { entitySchema } from './entity';

export const CLAUSE_TOPICS = [
  'scope',
  'colorApproval',
  'existingSurfaces',
  'preparation',
  'extraCoats',
  'customerMaterials',
  'furniture',
  'access',
  'exteriorWeather',
  'dryingAndCuring',
  'touchUps',
  'warranty',
  'deposits',
  'payment',
] as const;

export type ClauseTopic = (typeof CLAUSE_TOPICS)[number];

export const clauseSchema = entitySchema.extend({
  topic: z.enum(CLAUSE_TOPICS),
  title: z.string(),
  body: z.string(),
  builtIn: z.boolean(),
});

export type TermsClause = z.infer<typeof clauseSchema>;

/** A document's own copy of a clause, which later library edits do not change. */
export const termsSnapshotSchema = z.object({
  clauseId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
});

export type TermsSnapshot = z.infer<typeof termsSnapshotSchema>;
