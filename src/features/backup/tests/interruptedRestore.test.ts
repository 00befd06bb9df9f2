import fc from 'fast-check';
import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildInvoice,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { formatDocumentNumber } from '../../../shared/domain/numbering';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { PENDING_RESTORE_STATE, RESTORE_SUMMARY_STATE } from '../infrastructure/backupState';
import {
  createPhone,
  createTwoPhones,
  getMeta,
  launchPhone,
  listDocuments,
  listIds,
  readBackup,
  relaunchPhone,
  restorePhone,
  type Phone,
} from './phones';

const FIRST_JOURNAL_FILE = { directory: 'documents', name: 'restore-0.json' } as const;
const PARAMETERS = { seed: 20270310, numRuns: 3 };
const counts = [fc.integer({ min: 21, max: 50 }), fc.integer({ min: 1, max: 12 })] as const;

function buildQuotes(idPrefix: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildQuote({ id: `${idPrefix}-${index}`, number: formatDocumentNumber('Q-', index + 1) }),
  );
}

/** A phone whose `localCount` drafts all share a number with one of the backup's documents. */
async function createCollidingPhone(remoteCount = 25, localCount = 2) {
  const first = await createPhone({
    business: [buildBusiness({ nextQuoteNo: remoteCount + 1 })],
    customers: [buildCustomer()],
    documents: buildQuotes('remote', remoteCount),
    payments: [buildPayment({ documentId: 'remote-0' })],
  });
  await createBackup(first);
  return createPhone({ documents: buildQuotes('local', localCount) }, first.backend);
}

async function countRestoreWrites(remoteCount: number, localCount: number) {
  const phone = await createCollidingPhone(remoteCount, localCount);
  const countBefore = phone.storage.writeCount;
  await restorePhone(phone);
  return phone.storage.writeCount - countBefore;
}

async function listSortedNumbers(phone: Phone) {
  return (await listDocuments(phone)).map(document => document.number).sort();
}

function listExpectedNumbers(count: number) {
  return buildQuotes('expected', count).map(document => document.number);
}

test('a restore interrupted at its first write has changed nothing', async () => {
  const interrupted = await createCollidingPhone();
  interrupted.storage.interruptAtWrite(1);
  await expect(restorePhone(interrupted)).rejects.toThrow();

  const phone = await relaunchPhone(interrupted);

  expect(await listDocuments(phone)).toEqual(buildQuotes('local', 2));
  expect(await phone.files.hasFile(FIRST_JOURNAL_FILE)).toBe(false);
});

test('a restore interrupted at any later write finishes on the next launch', async () => {
  await fc.assert(
    fc.asyncProperty(...counts, async (remoteCount, localCount) => {
      const writeCount = await countRestoreWrites(remoteCount, localCount);
      for (let writeNumber = 2; writeNumber <= writeCount; writeNumber += 1) {
        const interrupted = await createCollidingPhone(remoteCount, localCount);
        interrupted.storage.interruptAtWrite(writeNumber);
        await expect(restorePhone(interrupted)).rejects.toThrow('partly merged');
        expect((await getMeta(interrupted)).revision).toBeNull();

        const phone = await relaunchPhone(interrupted);

        expect(await listSortedNumbers(phone)).toEqual(
          listExpectedNumbers(remoteCount + localCount),
        );
        expect(await phone.store.listRecords('payments')).toHaveLength(1);
        const summary = await phone.store.getState(RESTORE_SUMMARY_STATE);
        expect(summary!.added).toEqual({ documents: remoteCount, others: 2 });
        expect(summary!.renumbered).toHaveLength(localCount);
        expect(await phone.files.hasFile(FIRST_JOURNAL_FILE)).toBe(false);
        expect(await createBackup(phone)).toBe('saved');
      }
    }),
    PARAMETERS,
  );
});

test('a document made after any failed write gets a number of its own, and is backed up', async () => {
  await fc.assert(
    fc.asyncProperty(...counts, async (remoteCount, localCount) => {
      const writeCount = await countRestoreWrites(remoteCount, localCount);
      for (let writeNumber = 2; writeNumber <= writeCount; writeNumber += 1) {
        const phone = await createCollidingPhone(remoteCount, localCount);
        phone.storage.failAtWrite(writeNumber);
        await expect(restorePhone(phone)).rejects.toThrow('partly merged');

        await saveDocument(phone, { id: 'new', kind: 'quote', content: buildContent() });
        const { number } = await phone.store.getRecord('documents', 'new');
        await createBackup(phone);

        const { documents } = await readBackup(phone.backend);
        expect(documents.map(document => document.number).sort()).toEqual(
          listExpectedNumbers(remoteCount + localCount + 1),
        );
        expect(documents.find(document => document.id === 'new')!.number).toBe(number);
      }
    }),
    PARAMETERS,
  );
});

test('a restore that fails publishes the batches that it merged', async () => {
  const phone = await createCollidingPhone();
  const collections: string[] = [];
  phone.store.subscribe(change => {
    collections.push(...change.collections);
  });
  phone.storage.interruptAtWrite(3);

  await expect(restorePhone(phone)).rejects.toThrow('partly merged');

  expect(collections).toEqual(['business', 'rates', 'customers']);
});

test('a restore that stops after 20 documents shows those as converted and paid', async () => {
  const quotes = buildQuotes('quote', 15).map(quote => ({ ...quote, status: 'accepted' as const }));
  const invoices = quotes.map(({ id }) =>
    buildInvoice({ id: `invoice-${id}`, number: id, status: 'sent', sourceQuoteId: id }),
  );
  const payments = invoices.map(({ id }) => buildPayment({ id, documentId: id, amount: 500 }));
  const { second } = await createTwoPhones({ documents: [...quotes, ...invoices], payments });
  second.storage.interruptAtWrite(4);

  await expect(restorePhone(second)).rejects.toThrow('partly merged');

  const statuses = (await second.store.getDocumentIndex()).listItems().map(item => item.status);
  expect(statuses.sort()).toEqual([...Array(10).fill('converted'), ...Array(10).fill('paid')]);
});

test('a journal that cannot be written stops the restore before its first write', async () => {
  const phone = await createCollidingPhone();
  jest.spyOn(phone.files, 'writeFile').mockRejectedValue(new Error('No space left on device'));

  await expect(restorePhone(phone)).rejects.toThrow('No space left on device');
  expect(await listDocuments(phone)).toEqual(buildQuotes('local', 2));
});

test('a launch succeeds while the pending restore still cannot write', async () => {
  const interrupted = await createCollidingPhone();
  interrupted.storage.interruptAtWrite(3);
  await expect(restorePhone(interrupted)).rejects.toThrow();

  const phone = await launchPhone(interrupted, interrupted.backend);

  expect(await phone.store.getState(PENDING_RESTORE_STATE)).not.toBeNull();
  expect(listIds(await listDocuments(phone))).toEqual(['local-0', 'local-1']);
});

test('a corrupt journal becomes a conflict, and the backup stays whole', async () => {
  const interrupted = await createCollidingPhone();
  interrupted.storage.interruptAtWrite(3);
  await expect(restorePhone(interrupted)).rejects.toThrow();
  await interrupted.files.writeFile(FIRST_JOURNAL_FILE, '{"formatV', 'utf8');

  const phone = await relaunchPhone(interrupted);

  expect((await getMeta(phone)).hasConflict).toBe(true);
  expect(await createBackup(phone)).toBe('conflict');
  expect((await readBackup(phone.backend)).documents).toHaveLength(25);
});
