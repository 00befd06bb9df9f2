import { createStandIns } from '../../../../../dev/standIns/createStandIns';
import { buildCustomer, buildLineItem, buildQuote } from '../../../../../test/support/builders';
import { createTestDependencies, reopenStore } from '../../../../../test/support/store';
import { NewerFormatError } from '../../../domain/formatVersion';

test('a saved record is there after a relaunch', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.store.saveRecord('customers', buildCustomer({ name: 'Zoë Müller' }));

  const { store } = await reopenStore(dependencies);

  expect((await store.getRecord('customers', 'customer-1')).name).toBe('Zoë Müller');
});

test('an edit is stamped with the current time', async () => {
  const { store, clock } = await createTestDependencies();
  clock.setNow('2027-03-10T12:00:00Z');

  await store.saveRecord('customers', buildCustomer());

  expect((await store.getRecord('customers', 'customer-1')).updatedAt).toBe(
    '2027-03-10T12:00:00.000Z',
  );
});

test('an edit is stamped one millisecond past a previous time that is ahead of the clock', async () => {
  const { store } = await createTestDependencies({
    documents: [buildQuote({ updatedAt: '2030-01-01T00:00:00.000Z' })],
  });

  await store.saveRecord('documents', buildQuote({ notes: 'Edited' }));

  expect((await store.getRecord('documents', 'quote-1')).updatedAt).toBe(
    '2030-01-01T00:00:00.001Z',
  );
});

test('saving default rates unchanged leaves them at the epoch', async () => {
  const { store } = await createTestDependencies();

  await store.saveRecord('rates', await store.getRates());

  expect((await store.getRates()).updatedAt).toBe('1970-01-01T00:00:00.000Z');
});

test('a form that was opened before another change saves only its own', async () => {
  const { store } = await createTestDependencies({
    customers: [buildCustomer({ phone: '555-0142' })],
  });

  await store.saveChanges('customers', buildCustomer(), { name: 'Dana Reyes', phone: '' });

  expect(await store.getRecord('customers', 'customer-1')).toMatchObject({
    name: 'Dana Reyes',
    phone: '555-0142',
  });
});

test('a form undeletes a record that was deleted while it was open', async () => {
  const { store } = await createTestDependencies({ customers: [buildCustomer({ deleted: true })] });

  await store.saveChanges('customers', buildCustomer(), { name: 'Dana Reyes' });

  expect((await store.getRecord('customers', 'customer-1')).deleted).toBe(false);
});

test('the changes of deferred transactions reach listeners as one', async () => {
  const { store } = await createTestDependencies();
  const listener = jest.fn();
  store.subscribe(listener);

  await store.runDeferredTransaction(transaction =>
    transaction.saveRecord('customers', buildCustomer()),
  );
  await store.runDeferredTransaction(transaction =>
    transaction.saveRecord('documents', buildQuote()),
  );
  await store.publishDeferredChanges();

  expect(listener.mock.calls).toEqual([
    [{ collections: ['customers', 'documents'], stateIds: ['changeCount'] }],
  ]);
});

test('a failed write leaves the cached record as it was', async () => {
  const { store, storage } = await createTestDependencies({ customers: [buildCustomer()] });
  storage.failAtWrite(1);

  await expect(store.saveRecord('customers', buildCustomer({ name: 'Changed' }))).rejects.toThrow();

  expect((await store.getRecord('customers', 'customer-1')).name).toBe('Dana Whitfield');
});

test('a failed read is tried again', async () => {
  const { store, storage } = await reopenStore(
    await createTestDependencies({ customers: [buildCustomer()] }),
  );
  storage.readFaults.isFailing = true;
  await expect(store.listRecords('customers')).rejects.toThrow();

  storage.readFaults.isFailing = false;

  expect(await store.listRecords('customers')).toHaveLength(1);
});

test('a record over 1 MB is refused with a message', async () => {
  const { store } = await createTestDependencies();
  const lineItems = Array.from({ length: 60 }, () =>
    buildLineItem({ description: 'é'.repeat(10_000) }),
  );

  await expect(store.saveRecord('documents', buildQuote({ lineItems }))).rejects.toMatchObject({
    userMessage: 'This is too large to save. Shorten the longest text or remove some lines.',
  });
});

test('the list reads no document body', async () => {
  const { store, storage } = await reopenStore(
    await createTestDependencies({ documents: [buildQuote()] }),
  );
  const getMany = jest.spyOn(storage, 'getMany');

  await store.getDocumentIndex();

  expect(getMany.mock.calls.flat(2)).not.toContain('documents/quote-1');
});

test('saving the rates reads no summary', async () => {
  const { store, storage } = await reopenStore(
    await createTestDependencies({ documents: [buildQuote()] }),
  );
  const getMany = jest.spyOn(storage, 'getMany');

  await store.saveRecord('rates', { ...(await store.getRates()), laborPerHour: 70 });

  expect(getMany.mock.calls.flat(2)).not.toContain('summaries/quote-1');
});

test('a collection of more than 999 records opens whole', async () => {
  const customers = Array.from({ length: 1200 }, (_, index) =>
    buildCustomer({ id: `customer-${index}` }),
  );

  const { store } = await reopenStore(await createTestDependencies({ customers }));

  expect(await store.listRecords('customers')).toHaveLength(1200);
});

test('a store of a newer format is not opened or written to', async () => {
  const standIns = createStandIns();
  await standIns.storage.setMany({ 'state/formatVersion': '{"formatVersion":99,"value":99}' });

  await expect(reopenStore(standIns)).rejects.toThrow(NewerFormatError);

  expect(standIns.storage.writeCount).toBe(1);
});

test('a new store clears a token that an earlier install left', async () => {
  const standIns = createStandIns();
  await standIns.tokenStorage.setToken('old-token');

  await reopenStore(standIns);

  expect(await standIns.tokenStorage.getToken()).toBeNull();
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['the wrong shape', '{"formatVersion":1,"value":{"id":"customer-1"}}'],
])('a record with %s', (_, json) => {
  async function openDamagedStore() {
    const standIns = await createTestDependencies({
      customers: [buildCustomer(), buildCustomer({ id: 'customer-2' })],
    });
    await standIns.storage.setMany({ 'customers/customer-1': json });
    const dependencies = await reopenStore(standIns);
    return { ...dependencies, customers: await dependencies.store.listRecords('customers') };
  }

  test('leaves the other records readable', async () => {
    const { customers } = await openDamagedStore();

    expect(customers.map(customer => customer.id)).toEqual(['customer-2']);
  });

  test('keeps its bytes under another key', async () => {
    const { storage } = await openDamagedStore();

    expect(await storage.getMany(['unreadable/customers/customer-1'])).toEqual({
      'unreadable/customers/customer-1': json,
    });
  });

  test('is reported, also after a relaunch', async () => {
    const { store } = await reopenStore(await openDamagedStore());

    expect(await store.listUnreadableRecords()).toEqual([
      { collection: 'customers', id: 'customer-1' },
    ]);
  });
});

test('an unreadable summary is made again from its document', async () => {
  const standIns = await createTestDependencies({ documents: [buildQuote()] });
  await standIns.storage.setMany({ 'summaries/quote-1': 'garbage' });

  const { store } = await reopenStore(standIns);

  expect((await store.getDocumentIndex()).findItem('quote-1')?.total).toBe(500);
});
