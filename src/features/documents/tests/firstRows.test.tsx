import { screen, waitFor } from '@testing-library/react-native';
import { buildInvoice } from '../../../../test/support/builders';
import { renderAppWithRecords } from '../../../../test/support/screenDriver';
import { FIRST_ROWS_STATE } from '../application/saveFirstRows';

const invoices = Array.from({ length: 100 }, (_, index) =>
  buildInvoice({ id: `invoice-${100 + index}`, number: `INV-0${100 + index}`, status: 'sent' }),
);

test('a long list shows its first rows, and no amount owed, before the index has loaded', async () => {
  const app = await renderAppWithRecords({ documents: invoices });
  const store = await app.openStore();
  await waitFor(async () => expect(await store.getState(FIRST_ROWS_STATE)).toHaveLength(20));
  jest.spyOn(app.services.storage, 'getAllKeys').mockReturnValue(new Promise(() => undefined));

  await app.relaunch();

  expect(await screen.findByText(/INV-0199/)).toBeOnTheScreen();
  expect(screen.getByText('… overdue')).toBeOnTheScreen();
});
