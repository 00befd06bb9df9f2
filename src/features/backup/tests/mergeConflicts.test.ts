import {
  buildContent,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import type { Document, DocumentContent } from '../../../shared/domain/entities/document';
import { convertQuote } from '../../documents/application/convertQuote';
import { deleteDocument } from '../../documents/application/deleteDocument';
import { markPaid } from '../../documents/application/markPaid';
import { markSent } from '../../documents/application/markSent';
import { recordAnswer } from '../../documents/application/recordAnswer';
import { recordPayment } from '../../documents/application/recordPayment';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { describeCollisions } from '../domain/restoreSummaryText';
import { createTwoPhones, listDocuments, restorePhone, type Phone } from './phones';

const PAYMENT = { amount: 200, date: '2027-03-10', method: 'check', note: '' } as const;
const LINES_OF_750 = { lineItems: [buildLineItem({ quantity: 15 })] };
const SENT = { status: 'sent', isNumberPublished: true } as const;

/** Both phones hold `documents`. Every change on `later` is newer than those on `earlier`. */
async function createSyncedPhones(...documents: Document[]) {
  const { first, second } = await createTwoPhones({ customers: [buildCustomer()], documents });
  await restorePhone(second);
  second.clock.advanceTime(60_000);
  return { earlier: first, later: second };
}

async function editDocument(phone: Phone, id: string, changes: Partial<DocumentContent>) {
  const document = await phone.store.getRecord('documents', id);
  const content = buildContent({ ...document, ...changes });
  await saveDocument(phone, { id, kind: document.type, content });
}

/** Resolves with the summary's warnings on `target`, each as "title: message". */
async function transferBackup(source: Phone, target: Phone) {
  await createBackup(source);
  const collisions = describeCollisions(await restorePhone(target), 'en-US');
  return collisions.map(({ title, message }) => `${title}: ${message}`);
}

describe('an invoice sent on one phone and then edited as a draft on the other', () => {
  const WARNING =
    'Changed on two phones: INV-0001 was $750.00 and is now $500.00. The later change was kept. The version you had sent is in Recently deleted, so you can compare them.';

  async function createDivergedPhones() {
    const { earlier, later } = await createSyncedPhones(
      buildQuote({ status: 'accepted' }),
      buildInvoice({ sourceQuoteId: 'quote-1' }),
    );
    await editDocument(earlier, 'invoice-1', LINES_OF_750);
    await markSent(earlier, 'invoice-1');
    await recordPayment(earlier, 'invoice-1', PAYMENT);
    await editDocument(later, 'invoice-1', { notes: 'Gate code 1234' });
    return { earlier, later };
  }

  test.each([
    ['local', 'later', 'earlier'],
    ['remote', 'earlier', 'later'],
  ] as const)('is kept on both phones when the %s version loses', async (_side, source, target) => {
    const phones = await createDivergedPhones();

    expect(await transferBackup(phones[source], phones[target])).toEqual([WARNING]);
    await transferBackup(phones[target], phones[source]);

    const documents = await listDocuments(phones.earlier);
    expect(await listDocuments(phones.later)).toEqual(documents);
    expect(documents).toMatchObject([
      { id: 'invoice-1', status: 'draft', notes: 'Gate code 1234', deleted: false },
      { number: 'INV-0001', status: 'sent', ...LINES_OF_750, deleted: true, sourceQuoteId: null },
      { id: 'quote-1' },
    ]);
  });

  test('is reported on the phone that sent it when the other phone merged first', async () => {
    const { earlier, later } = await createDivergedPhones();
    await transferBackup(earlier, later);

    expect(await transferBackup(later, earlier)).toEqual([WARNING]);
  });

  test('is kept and reported once when the same backup is restored twice', async () => {
    const { earlier, later } = await createDivergedPhones();
    await transferBackup(earlier, later);

    expect((await restorePhone(later)).replacedVersions).toEqual([]);
    expect(await listDocuments(later)).toHaveLength(3);
  });

  test('leaves the payments with the live invoice', async () => {
    const { earlier, later } = await createDivergedPhones();

    await transferBackup(later, earlier);

    const items = (await earlier.store.getDocumentIndex()).listItems();
    expect(items.filter(item => item.amountPaid > 0)).toMatchObject([
      { id: 'invoice-1', amountPaid: 200 },
    ]);
  });
});

test('a sent invoice is kept when the other phone deletes its stale draft', async () => {
  const { earlier, later } = await createSyncedPhones(buildInvoice());
  await editDocument(earlier, 'invoice-1', LINES_OF_750);
  await markSent(earlier, 'invoice-1');
  await deleteDocument(later, 'invoice-1');

  await transferBackup(later, earlier);

  expect((await listDocuments(earlier))[1]).toMatchObject({ status: 'sent', ...LINES_OF_750 });
});

test('a revised quote is kept when the other phone accepts the original', async () => {
  const { earlier, later } = await createSyncedPhones(buildQuote(SENT));
  await editDocument(earlier, 'quote-1', LINES_OF_750);
  await recordAnswer(later, 'quote-1', 'accepted');

  await transferBackup(later, earlier);

  expect(await listDocuments(earlier)).toMatchObject([
    { status: 'accepted', deleted: false },
    { ...LINES_OF_750, deleted: true },
  ]);
});

test.each([
  ['a revision', (phone: Phone) => editDocument(phone, 'quote-1', LINES_OF_750)],
  ['an answer', (phone: Phone) => recordAnswer(phone, 'quote-1', 'accepted')],
])('%s made on one phone only leaves no copy', async (_title, changeQuote) => {
  const { earlier, later } = await createSyncedPhones(buildQuote(SENT));
  await changeQuote(later);

  expect(await transferBackup(later, earlier)).toEqual([]);
  expect(await listDocuments(earlier)).toHaveLength(1);
});

describe('a changed currency', () => {
  test.each([
    ['local', 'later', 'earlier'],
    ['remote', 'earlier', 'later'],
  ] as const)('is listed when a %s payment is in the old one', async (_side, source, target) => {
    const phones = await createSyncedPhones(buildInvoice(SENT));
    await recordPayment(phones.earlier, 'invoice-1', PAYMENT);
    await editDocument(phones.later, 'invoice-1', { currency: 'CAD' });

    expect(await transferBackup(phones[source], phones[target])).toEqual([
      'Currency changed after a payment: INV-0001 was in USD and is now in CAD. The payments now count in the new currency, so check their amounts.',
    ]);
  });

  test('is not listed when the payment is in the new one', async () => {
    const { earlier, later } = await createSyncedPhones(buildInvoice(SENT));
    await editDocument(later, 'invoice-1', { currency: 'CAD' });
    await recordPayment(later, 'invoice-1', PAYMENT);

    expect(await transferBackup(later, earlier)).toEqual([]);
  });
});

test('two sent invoices of one quote are described when they share a number', async () => {
  const quote = buildQuote({ status: 'accepted' });
  const invoice = buildInvoice({ ...SENT, sourceQuoteId: 'quote-1' });
  const { first, second } = await createTwoPhones(
    { documents: [quote, invoice] },
    { documents: [quote, { ...invoice, id: 'invoice-2' }] },
  );

  expect(await transferBackup(first, second)).toContainEqual(
    expect.stringContaining('Q-0001 became 2 invoices numbered INV-0001.'),
  );
});

describe('payments from two phones', () => {
  test('are listed when they exceed the total', async () => {
    const { earlier, later } = await createSyncedPhones(buildInvoice(SENT));
    await recordPayment(earlier, 'invoice-1', PAYMENT);
    await markPaid(later, 'invoice-1', PAYMENT);

    expect(await transferBackup(later, earlier)).toEqual([
      'Payments to check: INV-0001. If a payment was recorded on both phones, remove one of the two.',
    ]);
  });

  test('are listed when both phones converted a quote with its deposit', async () => {
    const { earlier, later } = await createSyncedPhones(buildQuote({ status: 'accepted' }));
    await convertQuote(earlier, 'quote-1', PAYMENT);
    await convertQuote(later, 'quote-1', PAYMENT);

    expect(await transferBackup(earlier, later)).toEqual([
      'Payments to check: Q-0001. If a payment was recorded on both phones, remove one of the two.',
      'Drafts with a new number: INV-0001 is now INV-0002. Another phone had used the old number.',
      "Quotes invoiced twice: Q-0001 became INV-0001 and INV-0002. Delete the invoice you don't need, and check that the deposit is recorded only once.",
    ]);
  });

  test.each([
    ['differ in amount', [buildPayment({ id: 'remote', amount: 150 })], [buildPayment()]],
    ['both come from the backup', [buildPayment(), buildPayment({ id: 'remote' })], []],
    [
      'include a removed one',
      [buildPayment({ deleted: true }), buildPayment({ id: 'remote' })],
      [buildPayment()],
    ],
  ])('are not listed when they %s', async (_title, remotePayments, localPayments) => {
    const documents = [buildInvoice(SENT)];
    const { second } = await createTwoPhones(
      { documents, payments: remotePayments },
      { documents, payments: localPayments },
    );

    expect((await restorePhone(second)).paymentConflictNumbers).toEqual([]);
  });
});
