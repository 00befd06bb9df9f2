import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildInvoice, buildPayment } from '../../../../test/support/builders';
import { pressButton, renderAppWithRecords } from '../../../../test/support/screenDriver';

/** Opens on March 2027, with an invoice and a payment in January. */
async function openExport() {
  const app = await renderAppWithRecords({
    documents: [buildInvoice({ status: 'sent', taxRate: 8 })],
    payments: [buildPayment()],
  });
  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await pressButton(/Export/);
  await screen.findByText('Nothing in this month');
  return app;
}

test('an earlier month shows what was invoiced, its tax and what was collected', async () => {
  await openExport();

  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\$/).map(text => text.props.children)).toEqual([
    '$100.00',
    '$540.00',
    '$40.00',
  ]);
});

test("a quarter's payments go to the share sheet", async () => {
  const { services } = await openExport();

  await userEvent.press(screen.getByRole('radio', { name: 'Quarter' }));
  await pressButton('Share payments CSV');

  await waitFor(() =>
    expect(services.exporter.exports).toMatchObject([
      { subject: 'Payments, Q1 2027', file: { name: 'Payments 2027-Q1.csv' } },
    ]),
  );
});

test('a failed share says so', async () => {
  const { services } = await openExport();
  services.exporter.faults.isFailing = true;

  await userEvent.press(screen.getByRole('radio', { name: 'Year' }));
  await pressButton('Share invoices CSV');

  expect(await screen.findByText(/The file couldn't be shared/)).toBeOnTheScreen();
});

test('a payment without a document gets a notice', async () => {
  await renderAppWithRecords({ payments: [buildPayment({ date: '2027-03-01' })] });
  await pressButton('Settings');

  await pressButton(/Export/);

  expect(await screen.findByText(/^Not counted here: 1 payment whose document/)).toBeOnTheScreen();
});
