import { z } from 'zod';
import type { LocalState } from './LocalState';
import type { RecordStore } from './RecordStore';

export const IS_ONBOARDED_STATE: LocalState<boolean> = {
  id: 'isOnboarded',
  schema: z.boolean(),
  defaultValue: false,
};

export function completeOnboarding(store: RecordStore): Promise<void> {
  return store.setState(IS_ONBOARDED_STATE, true);
}
