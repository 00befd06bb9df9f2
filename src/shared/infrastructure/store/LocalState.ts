import type { z } from 'zod';

export const STATE_KIND = 'state';

/** Describes a value that stays on this phone and is not part of a backup. */
export interface LocalState<Value> {
  id: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}
