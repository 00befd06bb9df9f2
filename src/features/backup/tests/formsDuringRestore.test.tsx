import { screen } from '@testing-library/react-native';
import { buildBusiness } from '../../../../test/support/builders';
import { pressLabel, pressText, typeInto } from '../../../../test/support/screenDriver';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { createBackup } from '../application/createBackup';
import { openAccount, renderSignedInApp } from './accountDriver';
import { createPhone } from './phones';

const business = buildBusiness({ defaultTaxRate: 8, nextInvoiceNo: 500 });
const rates = { ...DEFAULT_RATES, laborPerHour: 80, updatedAt: business.updatedAt };

/** Edits one field while a restore downloads, and saves the form after the restore has finished. */
async function editDuringRestore(formTitle: string, fieldLabel: string, text: string) {
  const oldPhone = await createPhone({ business: [business], rates: [rates] });
  await createBackup(oldPhone);
  const { fetch } = oldPhone.backend;
  const fetchSpy = jest.spyOn(oldPhone.backend, 'fetch');
  const app = await renderSignedInApp(oldPhone.backend);
  await openAccount();
  let resumeDownload = () => {};
  const resumed = new Promise<void>(resolve => (resumeDownload = resolve));
  fetchSpy.mockImplementationOnce((...parameters) => resumed.then(() => fetch(...parameters)));
  await pressText('Restore from backup');
  await pressLabel('Restore');
  await pressLabel('Back');
  await pressText(formTitle);
  await typeInto(fieldLabel, text);
  resumeDownload();
  await screen.findByText('Restored');

  await pressLabel('Save');
  await screen.findByText(/ saved$/);
  return app.openStore();
}

test('Business setup opened before a restore saves only the changed field', async () => {
  const store = await editDuringRestore('Business setup', 'Phone', '555-0100');

  expect(await store.getBusiness()).toMatchObject({
    phone: '555-0100',
    name: 'True Line Painting',
    defaultTaxRate: 8,
    nextInvoiceNo: 500,
  });
});

test('Rates opened before a restore saves only the changed field', async () => {
  const store = await editDuringRestore('Rates', 'Prep', '65');

  expect(await store.getRates()).toMatchObject({ prepPerHour: 65, laborPerHour: 80 });
});
