import {
  buildInvoice,
  buildListItem,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { createReminderMessage } from '../domain/reminderMessage';

const INVOICE = buildInvoice({ status: 'sent', dueDate: '2027-01-19' });
const QUOTE = buildQuote({ status: 'sent', validUntil: '2027-02-04' });

function createMessage(item: DocumentListItem, today: string) {
  return createReminderMessage(item, 'True Line Painting', today, 'en-US');
}

test('an overdue invoice names its due date and balance', () => {
  expect(createMessage(buildListItem(INVOICE), '2027-01-25')).toBe(
    'Hello Dana Whitfield,\n\n' +
      'This is a friendly reminder that invoice INV-0001 was due on Jan 19, 2027. ' +
      "The balance is $500.00. A copy is attached. If you've already sent payment, please ignore this message.\n\n" +
      'Thank you,\nTrue Line Painting',
  );
});

test('a partly paid invoice asks only for the remainder', () => {
  expect(createMessage(buildListItem(INVOICE, [buildPayment()]), '2027-01-25')).toContain(
    'Thank you for the $100.00 paid so far. The remaining balance is $400.00.',
  );
});

test('an invoice is not called late on its due date', () => {
  expect(createMessage(buildListItem(INVOICE), '2027-01-19')).toContain('is due on Jan 19, 2027');
});

test('an unanswered quote names its total and validity', () => {
  expect(createMessage(buildListItem(QUOTE), '2027-01-25')).toContain(
    "I'm following up on quote Q-0001 for $500.00. A copy is attached, and it's valid until Feb 4, 2027.",
  );
});

test('an expired quote is not called valid', () => {
  expect(createMessage(buildListItem(QUOTE), '2027-02-05')).not.toContain('valid');
});

test('an estimate is called an estimate', () => {
  const estimate = buildListItem({ ...QUOTE, isEstimate: true });

  expect(createMessage(estimate, '2027-01-25')).toContain('following up on estimate Q-0001');
});
