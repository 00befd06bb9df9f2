import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildQuote,
} from '../../../../test/support/builders';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import {
  createPhone,
  EMAIL,
  listDocuments,
  listIds,
  readBackup,
  relaunchPhone,
  restorePhone,
} from './phones';

const LOGO_FILE = { directory: 'documents', name: 'logo-1.png' } as const;

async function createBackedUpPhone() {
  const phone = await createPhone({
    business: [buildBusiness({ logoFileName: LOGO_FILE.name })],
    customers: [buildCustomer()],
    documents: [buildQuote()],
  });
  await phone.files.writeFile(LOGO_FILE, phone.imagePicker.image.base64, 'base64');
  await createBackup(phone);
  phone.backend.requestLog.length = 0;
  return phone;
}

test('a document found unreadable while the snapshot is read is restored first', async () => {
  const phone = await createBackedUpPhone();
  await phone.storage.setMany({ 'documents/quote-1': '{"formatVer' });

  await createBackup(phone);

  expect((await readBackup(phone.backend)).documents).toEqual([buildQuote()]);
  expect(await listDocuments(phone)).toEqual([buildQuote()]);
  expect(await phone.store.listUnreadableRecords()).toEqual([]);
});

test('a customer found unreadable at launch is restored first', async () => {
  const phone = await createBackedUpPhone();
  await phone.storage.setMany({ 'customers/customer-1': 'null' });

  await createBackup(await relaunchPhone(phone));

  expect((await readBackup(phone.backend)).customers).toEqual([buildCustomer()]);
});

test('a document whose key has vanished is restored first', async () => {
  const phone = await createBackedUpPhone();
  await phone.storage.removeMany(['documents/quote-1']);

  await createBackup(await relaunchPhone(phone));

  expect(listIds((await readBackup(phone.backend)).documents)).toEqual(['quote-1']);
});

test('an unreadable Business is restored although a new number has overwritten it', async () => {
  const backedUpPhone = await createBackedUpPhone();
  await backedUpPhone.storage.setMany({ 'business/business': '' });
  const phone = await relaunchPhone(backedUpPhone);
  await saveDocument(phone, { id: 'quote-2', kind: 'quote', content: buildContent() });

  await createBackup(phone);

  expect((await readBackup(phone.backend)).business[0]).toMatchObject({
    name: 'True Line Painting',
    nextQuoteNo: 3,
  });
});

test('a lost logo file is restored first', async () => {
  const phone = await createBackedUpPhone();
  await phone.files.deleteFile(LOGO_FILE);

  await createBackup(phone);

  expect(phone.backend.findBackup(EMAIL)!.logo).toBe(phone.imagePicker.image.base64);
});

test('an unreadable record that was never backed up is looked for once', async () => {
  const phone = await createBackedUpPhone();
  await phone.store.saveRecord('documents', buildQuote({ id: 'quote-2', number: 'Q-0002' }));
  await phone.storage.setMany({ 'documents/quote-2': '{' });

  await createBackup(phone);
  await createBackup(phone);

  expect(phone.backend.requestLog).toEqual(['GET /backup', 'PUT /backup', 'PUT /backup']);
});

test("an unreadable record does not merge another phone's backup without asking", async () => {
  const phone = await createBackedUpPhone();
  const other = await createPhone(
    { documents: [buildQuote({ id: 'other', number: 'Q-0009' })] },
    phone.backend,
  );
  await restorePhone(other);
  await createBackup(other);
  await phone.storage.setMany({ 'documents/quote-1': '{' });

  expect(await createBackup(phone)).toBe('conflict');
  expect(await phone.store.listDocumentIds()).toEqual([]);
});

test('a record that is unreadable again after its restore stops the backup', async () => {
  const phone = await createBackedUpPhone();
  const getMany = phone.storage.getMany.bind(phone.storage);
  jest
    .spyOn(phone.storage, 'getMany')
    .mockImplementation(async keys => ({ ...(await getMany(keys)), 'documents/quote-1': '{' }));

  await expect(createBackup(phone)).rejects.toThrow('documents/quote-1');
  expect(phone.backend.requestLog).toEqual(['GET /backup']);
});
