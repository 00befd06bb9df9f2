import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { RateFields } from '../domain/ratesForm';

export function saveRates(
  { store }: Pick<Dependencies, 'store'>,
  changes: Partial<RateFields>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    transaction.saveRecord('rates', { ...(await store.getRates()), ...changes });
  });
}
