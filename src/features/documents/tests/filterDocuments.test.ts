import {
  buildCustomer,
  buildIndex,
  buildInvoice,
  buildQuote,
} from '../../../../test/support/builders';
import {
  EMPTY_FILTER,
  filterDocuments,
  toggleType,
  type DocumentFilter,
} from '../domain/filterDocuments';

const items = buildIndex(
  [
    buildQuote({ id: 'a', number: 'Q-0001', status: 'sent', customerId: 'jose' }),
    buildInvoice({ id: 'b', number: 'INV-0001', status: 'sent', dueDate: '2027-03-09' }),
    buildInvoice({ id: 'c', number: 'INV-0002', status: 'sent', dueDate: '2027-03-10' }),
    buildQuote({ id: 'd', number: 'Q-0002', deleted: true }),
  ],
  [],
  [buildCustomer(), buildCustomer({ id: 'jose', name: 'José O’Sørensen' })],
).listItems();

test.each<[Partial<DocumentFilter>, string[]]>([
  [{}, ['INV-0002', 'INV-0001', 'Q-0001']],
  [{ query: ' JOSE ' }, ['Q-0001']],
  [{ query: "o'sorensen josé" }, ['Q-0001']],
  [{ query: 'inv-0002' }, ['INV-0002']],
  [{ query: 'osorensen' }, ['Q-0001']],
  [{ query: 'INV-2' }, ['INV-0002']],
  [{ query: 'inv2' }, ['INV-0002']],
  [{ query: '#0002' }, ['INV-0002']],
  [{ status: 'overdue' }, ['INV-0001']],
  [{ type: 'invoice', status: 'sent' }, ['INV-0002']],
  [{ type: 'quote', query: 'dana' }, []],
])('filter %j finds %j', (filter, expected) => {
  const matches = filterDocuments(items, { ...EMPTY_FILTER, ...filter }, '2027-03-10');

  expect(matches.map(item => item.number)).toEqual(expected);
});

test('switching to quotes drops a status that only invoices have', () => {
  expect(toggleType({ ...EMPTY_FILTER, status: 'overdue' }, 'quote').status).toBeNull();
});
