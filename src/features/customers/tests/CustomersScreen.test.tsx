import { screen } from '@testing-library/react-native';
import { buildCustomer } from '../../../../test/support/builders';
import {
  pressButton,
  pressText,
  renderAppWithRecords,
  typeInto,
} from '../../../../test/support/screenDriver';
import type { Customer } from '../../../shared/domain/entities/customer';

async function openCustomers(customers: Customer[]) {
  const app = await renderAppWithRecords({ customers });
  await pressButton('Customers');
  return app;
}

test('a new customer is listed after saving', async () => {
  await openCustomers([]);
  await pressButton('Add a customer');
  await typeInto('Name', ' Priya Raman ');

  await pressButton('Save customer');

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test("an edit shows on the customer's page", async () => {
  await openCustomers([buildCustomer()]);
  await pressText('Dana Whitfield');
  await pressButton('Edit');
  await typeInto('Name', 'Dana Reyes');

  await pressButton('Save customer');

  expect(await screen.findByRole('heading', { name: 'Dana Reyes' })).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  const { services } = await openCustomers([]);
  await pressButton('Add a customer');
  await typeInto('Name', 'Priya Raman');
  services.storage.failAtWrite(1);

  await pressButton('Save customer');

  await screen.findByText(/couldn't be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya Raman');
});

test('a list of only archived customers says that none is active', async () => {
  await openCustomers([buildCustomer({ archived: true })]);

  expect(await screen.findByText('No active customers')).toBeOnTheScreen();
});
