import type { Document } from '../../../shared/domain/entities/document';
import { allocateNumber } from '../../../shared/domain/numbering';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import type { Transaction } from '../../../shared/infrastructure/store/Transaction';
import { needsNewNumber } from '../domain/needsNewNumber';

/** The number to publish `document` under. A new one adds its advanced counter to `transaction`. */
export async function allocateUniqueNumber(
  store: RecordStore,
  transaction: Transaction,
  document: Document,
): Promise<string> {
  const index = await store.getDocumentIndex();
  if (!needsNewNumber(document, index.listItems())) {
    return document.number;
  }
  const { number, business } = allocateNumber(await store.getBusiness(), document.type, candidate =>
    index.isNumberTaken(candidate),
  );
  transaction.writeRecord('business', business);
  return number;
}
