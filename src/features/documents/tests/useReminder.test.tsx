import { screen, waitFor } from '@testing-library/react-native';
import { buildBusiness, buildInvoice, buildPayment } from '../../../../test/support/builders';
import { pressButton, renderDocumentDetail } from '../../../../test/support/screenDriver';

const OVERDUE_INVOICE = buildInvoice({ status: 'sent' });

test('Remind shares the message and a PDF with the same balance', async () => {
  const { services } = await renderDocumentDetail(OVERDUE_INVOICE, { payments: [buildPayment()] });

  await pressButton('Remind');

  await waitFor(() => expect(services.exporter.exports).toHaveLength(1));
  expect(services.exporter.exports[0]).toMatchObject({
    subject: 'Reminder: Invoice INV-0001 from True Line Painting',
    message: expect.stringContaining('The remaining balance is $400.00.'),
    file: { name: 'Invoice INV-0001 Dana Whitfield.pdf', text: expect.stringContaining('$400.00') },
  });
});

test('a reminder whose PDF fails says so', async () => {
  const { services } = await renderDocumentDetail(OVERDUE_INVOICE);
  services.pdfRenderer.faults.isFailing = true;

  await pressButton('Remind');

  expect(await screen.findByText(/The reminder couldn't be shared/)).toBeOnTheScreen();
});

test('a reminder without a business name asks for the name', async () => {
  const { services } = await renderDocumentDetail(OVERDUE_INVOICE, {
    business: [buildBusiness({ name: '' })],
  });

  await pressButton('Remind');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  expect(services.exporter.exports).toEqual([]);
});
