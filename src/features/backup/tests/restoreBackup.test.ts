import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildInvoice,
  buildQuote,
} from '../../../../test/support/builders';
import { recordPayment } from '../../documents/application/recordPayment';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { describeChanges } from '../domain/restoreSummaryText';
import { createTwoPhones, listDocuments, restorePhone, type Phone } from './phones';

const LATER = '2027-03-01T00:00:00.000Z';

async function listNumbers(phone: Phone) {
  return (await listDocuments(phone)).map(({ id, number }) => `${id} ${number}`);
}

test('the summary counts what was added and updated', async () => {
  const { second } = await createTwoPhones(
    { customers: [buildCustomer()], documents: [buildQuote({ updatedAt: LATER }), buildInvoice()] },
    { documents: [buildQuote()] },
  );

  expect(describeChanges(await restorePhone(second))).toBe(
    'Added 1 document and 1 other item. Updated 1 document.',
  );
});

test('a deletion wins over an older edit', async () => {
  const { second } = await createTwoPhones(
    { documents: [buildQuote({ deleted: true, updatedAt: LATER })] },
    { documents: [buildQuote()] },
  );

  await restorePhone(second);

  expect((await listDocuments(second))[0]!.deleted).toBe(true);
});

test('a customer deleted on one phone is archived if the other made a document for them', async () => {
  const { second } = await createTwoPhones(
    { customers: [buildCustomer({ deleted: true, updatedAt: LATER })] },
    { customers: [buildCustomer()], documents: [buildQuote()] },
  );

  await restorePhone(second);

  expect(await second.store.listRecords('customers')).toMatchObject([
    { deleted: false, archived: true },
  ]);
});

test('a payment recorded on one phone survives a later edit of the same invoice on another', async () => {
  const { first, second } = await createTwoPhones({
    customers: [buildCustomer()],
    documents: [buildInvoice({ status: 'sent' })],
  });
  await restorePhone(second);
  await recordPayment(first, 'invoice-1', {
    amount: 200,
    date: '2027-03-10',
    method: 'cash',
    note: '',
  });
  await createBackup(first);
  second.clock.advanceTime(60_000);
  const content = buildContent(buildInvoice({ notes: 'Edited later' }));
  await saveDocument(second, { id: 'invoice-1', kind: 'invoice', content });

  await restorePhone(second);
  await createBackup(second);
  await restorePhone(first);

  for (const phone of [first, second]) {
    expect((await listDocuments(phone))[0]!.notes).toBe('Edited later');
    expect((await phone.store.getDocumentIndex()).findItem('invoice-1')!.balanceDue).toBe(300);
  }
});

describe('two documents with one number', () => {
  const firstRecords = { business: [buildBusiness({ nextQuoteNo: 8 })], documents: [buildQuote()] };

  test("a private local draft gets the number after the backup's last", async () => {
    const { second } = await createTwoPhones(firstRecords, {
      documents: [buildQuote({ id: 'local' })],
    });

    const summary = await restorePhone(second);

    expect(await listNumbers(second)).toEqual(['local Q-0008', 'quote-1 Q-0001']);
    expect(summary.renumbered).toEqual([{ oldNumber: 'Q-0001', newNumber: 'Q-0008' }]);
    expect(summary.duplicateNumbers).toEqual([]);
  });

  test.each([
    ['a draft whose PDF was shared', { isNumberPublished: true }],
    ['a sent document', { status: 'sent' as const }],
  ])('%s keeps its number and is listed', async (_title, overrides) => {
    const { second } = await createTwoPhones(firstRecords, {
      documents: [buildQuote({ id: 'local', ...overrides })],
    });

    const summary = await restorePhone(second);

    expect(await listNumbers(second)).toEqual(['local Q-0001', 'quote-1 Q-0001']);
    expect(summary.duplicateNumbers).toEqual(['Q-0001']);
  });

  test('a draft that is in the backup keeps its number', async () => {
    const documents = [buildQuote(), buildQuote({ id: 'sent', status: 'sent' })];
    const { first } = await createTwoPhones({ documents });

    await restorePhone(first);

    expect(await listNumbers(first)).toEqual(['quote-1 Q-0001', 'sent Q-0001']);
  });
});

test('an edit made during a restore wins over the backup', async () => {
  const { second } = await createTwoPhones(
    { documents: [buildQuote({ notes: 'Backup', updatedAt: LATER })] },
    { documents: [buildQuote()] },
  );
  let edit: Promise<void> | undefined;
  second.store.subscribe(({ collections }) => {
    if (collections.includes('business')) {
      edit ??= second.store.saveRecord('documents', buildQuote({ notes: 'Typed just now' }));
    }
  });

  await restorePhone(second);

  expect((await listDocuments(second))[0]!.notes).toBe('Typed just now');
});

test('a backup of more records than one storage call can hold is restored', async () => {
  const documents = Array.from({ length: 1000 }, (_, index) =>
    buildQuote({ id: `quote-${index}`, number: `Q-${index}` }),
  );
  const { second } = await createTwoPhones({ documents });

  await restorePhone(second);

  expect(await listDocuments(second)).toHaveLength(1000);
});
