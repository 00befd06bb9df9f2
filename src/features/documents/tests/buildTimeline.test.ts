import { buildInvoice, buildPayment, buildQuote } from '../../../../test/support/builders';
import { createTestDependencies } from '../../../../test/support/store';
import type { Collections } from '../../../shared/domain/collections';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { buildTimeline } from '../domain/buildTimeline';

const SENT = { status: 'sent', sentAt: '2027-01-07T12:00:00.000Z' } as const;

async function listEvents(documentId: string, records: Partial<Collections>, today = '2027-01-10') {
  const { store, locale } = await createTestDependencies(records);
  const events = buildTimeline(await loadDocumentDetails(store, documentId), today, locale);
  return events.map(({ label, kind }) => `${label} (${kind})`);
}

test.each([
  ['2027-01-19', 'Due (upcoming)'],
  ['2027-01-21', 'Due, now 2 days late (late)'],
])('on %s an invoice due January 19 ends in %j', async (today, expectedEvent) => {
  expect(await listEvents('invoice-1', { documents: [buildInvoice(SENT)] }, today)).toEqual([
    'Created (done)',
    'Sent (done)',
    expectedEvent,
  ]);
});

test.each([
  ['2027-02-04', 'Valid until (upcoming)'],
  ['2027-02-05', 'Expired (late)'],
])('on %s a quote valid until February 4 ends in %j', async (today, expectedEvent) => {
  const events = await listEvents('quote-1', { documents: [buildQuote(SENT)] }, today);

  expect(events.pop()).toBe(expectedEvent);
});

test('a paid invoice lists its deposit and payment by date, and no deadline', async () => {
  const documents = [
    buildQuote({ status: 'accepted' }),
    buildInvoice({ ...SENT, sourceQuoteId: 'quote-1' }),
  ];
  const payments = [
    buildPayment({ amount: 400, date: '2027-01-09', method: 'other' }),
    buildPayment({ id: 'deposit', documentId: 'quote-1', date: '2027-01-02' }),
  ];

  expect(await listEvents('invoice-1', { documents, payments })).toEqual([
    'Deposit of $100.00 by check (done)',
    'Made from quote Q-0001 (done)',
    'Sent (done)',
    'Payment of $400.00 (done)',
  ]);
});

test('a converted quote ends in its invoice', async () => {
  const documents = [
    buildQuote({ status: 'accepted' }),
    buildInvoice({ sourceQuoteId: 'quote-1', createdAt: '2027-01-09T12:00:00.000Z' }),
  ];

  expect((await listEvents('quote-1', { documents })).pop()).toBe('Converted to INV-0001 (done)');
});
