import { buildCustomer, buildQuote } from '../../../../test/support/builders';
import { createTestDependencies } from '../../../../test/support/store';
import { deleteCustomer } from '../application/deleteCustomer';
import { createEmailUrl, createPhoneUrl } from '../domain/contactLinks';
import { indexCustomers, searchCustomers } from '../domain/customerSearch';

test('a customer without documents can be deleted', async () => {
  const dependencies = await createTestDependencies({ customers: [buildCustomer()] });

  await deleteCustomer(dependencies, 'customer-1');

  expect((await dependencies.store.getRecord('customers', 'customer-1')).deleted).toBe(true);
});

test('a deleted document still blocks deleting its customer', async () => {
  const dependencies = await createTestDependencies({
    customers: [buildCustomer()],
    documents: [buildQuote({ deleted: true })],
  });

  await expect(deleteCustomer(dependencies, 'customer-1')).rejects.toMatchObject({
    userMessage: "A customer with documents can't be deleted. Archive them instead.",
  });
});

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['cell 555-0142 ext. 12', 'tel:5550142'],
  ['555-123-4567 / 555-987-6543', 'tel:5551234567'],
  ['030/1234567', 'tel:0301234567'],
  ['ask Dana', null],
])('the phone number %j is dialed as %s', (phone, expected) => {
  expect(createPhoneUrl('tel', phone)).toBe(expected);
});

test('an e-mail address cannot add a header to its link', () => {
  expect(createEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});

test.each([
  ['', ['Émile Roy', 'zoe Hart']],
  ['emile', ['Émile Roy']],
  ['5550142', ['zoe Hart']],
  ['(555) 0142', ['zoe Hart']],
  ['555.0142', ['zoe Hart']],
  ['()', []],
])('searching for %j finds the active customers %j', (query, expected) => {
  const entries = indexCustomers([
    buildCustomer({ name: 'zoe Hart', phone: '555-0142' }),
    buildCustomer({ name: 'Émile Roy' }),
    buildCustomer({ name: 'Emile Old', archived: true }),
  ]);

  expect(searchCustomers(entries, query, false).map(customer => customer.name)).toEqual(expected);
});
