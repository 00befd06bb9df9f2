import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { Ledger } from '../domain/report';

/** Reads no document body. */
export async function loadLedger({ store }: Pick<Dependencies, 'store'>): Promise<Ledger> {
  const index = await store.getDocumentIndex();
  return {
    itemsById: new Map(index.listItems().map(item => [item.id, item])),
    payments: await store.listRecords('payments'),
  };
}
