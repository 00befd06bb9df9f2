import { buildCustomer, buildInvoice } from '../../../../test/support/builders';
import { createTestDependencies, writeRecords } from '../../../../test/support/store';
import type { Document } from '../../../shared/domain/entities/document';
import { markSent } from '../application/markSent';
import { renumberDuplicateDraft } from '../application/renumberDuplicateDraft';

async function createDuplicate(overrides: Partial<Document> = {}) {
  const dependencies = await createTestDependencies();
  await writeRecords(dependencies.store, {
    customers: [buildCustomer()],
    documents: [buildInvoice(overrides), buildInvoice({ id: 'other', status: 'sent' })],
  });
  return dependencies;
}

test.each([
  ['renumbers an unpublished draft', false, 'INV-0002'],
  ["keeps a published draft's number", true, 'INV-0001'],
])('Mark sent %s', async (_title, isNumberPublished, expectedNumber) => {
  const dependencies = await createDuplicate({ isNumberPublished });

  await markSent(dependencies, 'invoice-1');

  expect((await dependencies.store.getRecord('documents', 'invoice-1')).number).toBe(
    expectedNumber,
  );
});

test('renumbering for a preview advances the counter and is not an edit', async () => {
  const dependencies = await createDuplicate();

  await renumberDuplicateDraft(dependencies, 'invoice-1');

  expect(await dependencies.store.getRecord('documents', 'invoice-1')).toEqual(
    buildInvoice({ number: 'INV-0002' }),
  );
  expect((await dependencies.store.getBusiness()).nextInvoiceNo).toBe(3);
});
