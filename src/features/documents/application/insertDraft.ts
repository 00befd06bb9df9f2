import { allocateNumber } from '../../../shared/domain/numbering';
import type { Transaction } from '../../../shared/infrastructure/store/Transaction';
import { createDraft, getDocumentType, type DraftFields } from '../domain/createDocument';
import { assertWithinFreeLimit } from './assertWithinFreeLimit';
import type { DocumentDependencies } from './DocumentDependencies';

/** Adds a numbered draft and its advanced counter to `transaction`. */
export async function insertDraft(
  { store, clock }: DocumentDependencies,
  transaction: Transaction,
  fields: DraftFields,
): Promise<void> {
  await assertWithinFreeLimit(store);
  const index = await store.getDocumentIndex();
  const { number, business } = allocateNumber(
    await store.getBusiness(),
    getDocumentType(fields.kind),
    candidate => index.isNumberTaken(candidate),
  );
  transaction.writeRecord('business', business);
  transaction.saveRecord('documents', createDraft(fields, number, clock.getNow()));
}
