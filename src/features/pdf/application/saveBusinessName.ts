import type { Dependencies } from '../../../shared/infrastructure/dependencies';

/** Sets the one business detail that a PDF cannot do without. */
export function saveBusinessName(
  { store }: Pick<Dependencies, 'store'>,
  name: string,
): Promise<void> {
  return store.runTransaction(async transaction => {
    transaction.saveRecord('business', { ...(await store.getBusiness()), name });
  });
}
