import {
  buildInvoice,
  buildListItem,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { addCalendarDays, countDaysBetween, formatDate, toCalendarDate } from '../calendarDate';
import { describeDocumentDate, getDisplayStatus } from '../documentStatus';

const sentInvoice = buildInvoice({ status: 'sent', dueDate: '2027-03-10' });

test.each([
  [0, 0],
  [23, 59],
])('%d:%d local time is on the local date', (hour, minute) => {
  expect(toCalendarDate(new Date(2027, 2, 10, hour, minute))).toBe('2027-03-10');
});

test.each([
  ['2027-03-10', '2027-03-24'],
  ['2027-03-28', '2027-04-11'],
  ['2027-10-30', '2027-11-13'],
])('14 days from %s, across a clock change, is %s', (date, expected) => {
  expect(addCalendarDays(date, 14)).toBe(expected);
});

test('days are counted across a clock change', () => {
  expect(countDaysBetween('2027-03-10', '2027-04-10')).toBe(31);
});

test('a date is printed as the same day', () => {
  expect(formatDate('2027-01-01', 'en-US')).toBe('Jan 1, 2027');
});

test('an invoice is still sent at 23:59 on its due date', () => {
  expect(
    getDisplayStatus(buildListItem(sentInvoice), toCalendarDate(new Date(2027, 2, 10, 23, 59))),
  ).toBe('sent');
});

test('an invoice is overdue at 00:00 after its due date', () => {
  expect(
    getDisplayStatus(buildListItem(sentInvoice), toCalendarDate(new Date(2027, 2, 11, 0, 0))),
  ).toBe('overdue');
});

test('a paid invoice is never overdue', () => {
  expect(
    getDisplayStatus(buildListItem(sentInvoice, [buildPayment({ amount: 500 })]), '2027-06-01'),
  ).toBe('paid');
});

test('a draft invoice is never overdue', () => {
  expect(getDisplayStatus(buildListItem(buildInvoice()), '2027-06-01')).toBe('draft');
});

test('a sent quote past its valid-until date says so', () => {
  const item = buildListItem(buildQuote({ status: 'sent', validUntil: '2027-02-04' }));

  expect(describeDocumentDate(item, '2027-02-05', 'en-US')).toBe('Expired Feb 4');
});
