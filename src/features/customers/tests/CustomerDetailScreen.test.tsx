import { screen } from '@testing-library/react-native';
import { buildCustomer, buildInvoice, buildPayment } from '../../../../test/support/builders';
import {
  pressButton,
  pressLabel,
  pressText,
  renderAppWithRecords,
} from '../../../../test/support/screenDriver';

async function openCustomer() {
  await renderAppWithRecords({
    documents: [buildInvoice({ status: 'sent' })],
    payments: [buildPayment({ amount: 120 })],
  });
  await pressLabel('Customers');
  await pressText('90 Quarry Road, Springfield');
}

test('the page shows the balance that the customer owes', async () => {
  await openCustomer();

  expect(await screen.findByText('$380.00 overdue')).toBeOnTheScreen();
});

describe('a payment recorded on a screen above the page', () => {
  async function markInvoicePaid() {
    await openCustomer();
    await pressText('Invoice INV-0001');
    await pressButton('Mark paid');
    await pressButton('Paid in full');
    await screen.findByLabelText('Send receipt');
  }

  test('does not render the covered page', async () => {
    await markInvoicePaid();

    expect(screen.queryByText('Nothing', { includeHiddenElements: true })).toBeNull();
  });

  test('shows after going back', async () => {
    await markInvoicePaid();

    await pressButton('Back');

    expect(await screen.findByText('Nothing')).toBeOnTheScreen();
  });
});

test('deleting a customer with documents offers to archive them', async () => {
  await openCustomer();
  await pressLabel('More actions');
  await pressText('Delete');
  await screen.findByText("This customer can't be deleted");

  await pressLabel('Archive');

  expect(await screen.findByText(/^Archived: /)).toBeOnTheScreen();
});

test('an archived customer can be made active again', async () => {
  const app = await renderAppWithRecords({ customers: [buildCustomer({ archived: true })] });
  await pressLabel('Customers');
  await pressText('Archived');
  await pressText('Dana Whitfield');
  await pressLabel('More actions');

  await pressText('Unarchive');

  await screen.findByText('Customer is active again');
  expect((await (await app.openStore()).getRecord('customers', 'customer-1')).archived).toBe(false);
});
