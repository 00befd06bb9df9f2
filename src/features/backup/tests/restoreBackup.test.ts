import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildInvoice,
  buildQuote,
} from '../../../../test/support/builders';
import { getLogoFile } from '../../../shared/domain/logo';
import { convertQuote } from '../../documents/application/convertQuote';
import { recordPayment } from '../../documents/application/recordPayment';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { restoreBackup } from '../application/restoreBackup';
import { describeChanges, describeCollisions } from '../domain/restoreSummary';
import {
  createPhone,
  createTwoPhones,
  listDocuments,
  readStorage,
  restorePhone,
  type Phone,
} from './phones';

const LATER = '2027-03-01T00:00:00.000Z';
const JPEG_BASE64 = '/9j/4AAQ';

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

test('the summary says when two phones converted one quote', async () => {
  const { first, second } = await createTwoPhones({
    documents: [buildQuote({ status: 'accepted' })],
  });
  await restorePhone(second);
  second.clock.advanceTime(60_000);
  await convertQuote(first, 'quote-1');
  await convertQuote(second, 'quote-1');
  await createBackup(first);

  expect(describeCollisions(await restorePhone(second))).toContainEqual({
    title: 'Quotes invoiced twice',
    message: "Q-0001 became INV-0001 and INV-0002. Delete the invoice you don't need.",
  });
});

describe('a first merge onto a phone with a newer Business and logo', () => {
  async function createPhonesWithLogos() {
    const first = await createPhone({ business: [buildBusiness({ logoFileName: 'first.png' })] });
    await first.files.writeFile(getLogoFile('first.png'), first.imagePicker.image.base64, 'base64');
    await createBackup(first);
    const business = buildBusiness({
      name: 'Second',
      logoFileName: 'second.jpg',
      updatedAt: LATER,
    });
    const second = await createPhone({ business: [business] }, first.backend);
    await second.files.writeFile(getLogoFile('second.jpg'), JPEG_BASE64, 'base64');
    return { first, second };
  }

  test("takes the backup's Business with its logo", async () => {
    const { first, second } = await createPhonesWithLogos();

    await restoreBackup(second, async () => 'backup');

    expect((await second.store.getBusiness()).name).toBe('True Line Painting');
    expect(await second.files.readFile(getLogoFile('first.png'), 'base64')).toBe(
      first.imagePicker.image.base64,
    );
    expect(await second.files.hasFile(getLogoFile('second.jpg'))).toBe(false);
  });

  test("keeps the phone's when asked to, and its logo then reaches the other phone", async () => {
    const { first, second } = await createPhonesWithLogos();

    await restoreBackup(second, async () => 'phone');
    await createBackup(second);
    await restorePhone(first);

    expect(await first.store.getBusiness()).toMatchObject({
      name: 'Second',
      logoFileName: 'second.jpg',
    });
    expect(await first.files.readFile(getLogoFile('second.jpg'), 'base64')).toBe(JPEG_BASE64);
  });

  test('changes nothing when the question is cancelled', async () => {
    const { second } = await createPhonesWithLogos();
    const storageBefore = await readStorage(second);

    expect(await restoreBackup(second, async () => null)).toBeNull();
    expect(await readStorage(second)).toEqual(storageBefore);
  });

  test('is the only merge that asks', async () => {
    const { second } = await createPhonesWithLogos();
    const chooseSettings = jest.fn(async () => 'phone' as const);

    await restoreBackup(second, chooseSettings);
    await restoreBackup(second, chooseSettings);

    expect(chooseSettings).toHaveBeenCalledTimes(1);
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
