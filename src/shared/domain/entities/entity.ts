import { z } from 'zod';

/** The `updatedAt` of a default record that was never edited, so that any edit wins a merge. */
export const EPOCH = '1970-01-01T00:00:00.000Z';

/** As `Date.prototype.toISOString` writes it, so that two values compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const calendarDateSchema = z.iso.date();

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const entitySchema = z.object({
  id: z.string().min(1),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export type Entity = z.infer<typeof entitySchema>;

/** The entity fields of a new record. The store sets `updatedAt` when it is saved. */
export function createEntityFields(id: string): Entity {
  return { id, updatedAt: EPOCH, deleted: false };
}

/** Now, or one millisecond past `previous` when the clock is behind it. */
export function getNextUpdatedAt(previous: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
