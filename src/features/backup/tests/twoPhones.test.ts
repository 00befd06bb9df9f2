import fc from 'fast-check';
import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildQuote,
} from '../../../../test/support/builders';
import { markNumberPublished } from '../../documents/application/markNumberPublished';
import { deleteDocument } from '../../documents/application/deleteDocument';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { createBackupIfDue } from '../application/createBackupIfDue';
import {
  createPhone,
  EMAIL,
  listDocuments,
  listIds,
  readBackup,
  readStorage,
  relaunchPhone,
  restorePhone,
  type Phone,
} from './phones';

const HOUR_MS = 60 * 60 * 1000;

/** What each document must be once both phones have combined: its latest change on either. */
interface Model {
  documents: Map<string, { notes: string; deleted: boolean }>;
  publishedNumbers: Map<string, string>;
  backedUpIds: string[];
}

interface Step {
  action: keyof typeof ACTIONS;
  phoneIndex: number;
  /** Selects the document, or the write to interrupt. */
  selector: number;
}

async function recordChange(phone: Phone, model: Model, id: string) {
  const { notes, deleted } = await phone.store.getRecord('documents', id);
  model.documents.set(id, { notes, deleted });
}

async function selectDocuments(phone: Phone, selector: number) {
  const documents = (await listDocuments(phone)).filter(document => !document.deleted);
  return documents.length === 0 ? [] : [documents[selector % documents.length]!];
}

async function saveNotes(phone: Phone, model: Model, id: string) {
  const content = buildContent({ notes: phone.clock.getNow().toISOString() });
  await saveDocument(phone, { id, kind: 'quote', content });
  await recordChange(phone, model, id);
}

async function combineAndBackUp(phone: Phone) {
  if ((await createBackup(phone)) === 'conflict') {
    await restorePhone(phone);
    expect(await createBackup(phone)).toBe('saved');
  }
}

async function interruptAt(phone: Phone, writeNumber: number, operation: () => Promise<unknown>) {
  phone.storage.interruptAtWrite(writeNumber);
  await operation().catch((error: Error) => expect(error.message).toContain('injected failure'));
  Object.assign(phone, await relaunchPhone(phone));
}

const ACTIONS = {
  create: (phone: Phone, model: Model) =>
    saveNotes(phone, model, `document-${model.documents.size}`),
  async edit(phone: Phone, model: Model, selector: number) {
    for (const { id } of await selectDocuments(phone, selector)) {
      await saveNotes(phone, model, id);
    }
  },
  async delete(phone: Phone, model: Model, selector: number) {
    for (const { id } of await selectDocuments(phone, selector)) {
      await deleteDocument(phone, id);
      await recordChange(phone, model, id);
    }
  },
  async share(phone: Phone, model: Model, selector: number) {
    for (const { id, number } of await selectDocuments(phone, selector)) {
      await markNumberPublished(phone, id);
      model.publishedNumbers.set(id, number);
    }
  },
  backUp: createBackup,
  backUpAutomatically: createBackupIfDue,
  combine: combineAndBackUp,
  restore: restorePhone,
  interruptBackup: (phone: Phone) => interruptAt(phone, 1, () => createBackup(phone)),
  interruptRestore: (phone: Phone, _model: Model, selector: number) =>
    interruptAt(phone, 1 + (selector % 4), () => restorePhone(phone)),
};

const steps = fc.array(
  fc.record<Step>({
    action: fc.constantFrom('create', 'create', ...(Object.keys(ACTIONS) as Step['action'][])),
    phoneIndex: fc.nat(1),
    selector: fc.nat(99),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

test('no order of edits, backups, restores and interruptions on two phones loses a document', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async stepList => {
      const first = await createPhone({
        business: [buildBusiness()],
        customers: [buildCustomer()],
      });
      await createBackup(first);
      const phones = [first, await createPhone({}, first.backend)];
      const model: Model = { documents: new Map(), publishedNumbers: new Map(), backedUpIds: [] };

      for (const { action, phoneIndex, selector } of stepList) {
        phones.forEach(phone => phone.clock.advanceTime(HOUR_MS));
        await ACTIONS[action](phones[phoneIndex]!, model, selector);
        const backedUpIds = listIds((await readBackup(first.backend, EMAIL)).documents);
        expect(backedUpIds).toEqual(expect.arrayContaining(model.backedUpIds));
        model.backedUpIds = backedUpIds;
      }
      await combineAndBackUp(phones[0]!);
      await combineAndBackUp(phones[1]!);
      await restorePhone(phones[0]!);

      const documents = await listDocuments(phones[0]!);
      expect(await listDocuments(phones[1]!)).toEqual(documents);
      expect(new Map(documents.map(({ id, notes, deleted }) => [id, { notes, deleted }]))).toEqual(
        model.documents,
      );
      for (const [id, number] of model.publishedNumbers) {
        expect(documents.find(document => document.id === id)!.number).toBe(number);
      }
    }),
    { seed: 20270310, numRuns: 30 },
  );
});

const quotes = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
      number: fc.constantFrom('Q-0001', 'Q-0002', 'Q-0003'),
      updatedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'),
      isNumberPublished: fc.boolean(),
      deleted: fc.boolean(),
    })
    .map(buildQuote),
  { selector: quote => quote.id },
);

async function restoreOnto(local: ReturnType<typeof buildQuote>[], remote: typeof local) {
  const first = await createPhone({ documents: remote });
  await createBackup(first);
  const phone = await createPhone({ documents: local }, first.backend);
  await restorePhone(phone);
  return phone;
}

test('a restore drops no id', async () => {
  await fc.assert(
    fc.asyncProperty(quotes, quotes, async (local, remote) => {
      const phone = await restoreOnto(local, remote);

      expect(new Set(await phone.store.listDocumentIds())).toEqual(
        new Set(listIds([...local, ...remote])),
      );
    }),
    { seed: 20270310, numRuns: 30 },
  );
});

test('a second restore changes no record', async () => {
  const readRecords = async (phone: Phone) =>
    Object.entries(await readStorage(phone)).filter(([key]) => !key.startsWith('state/'));

  await fc.assert(
    fc.asyncProperty(quotes, quotes, async (local, remote) => {
      const phone = await restoreOnto(local, remote);
      const recordsBefore = await readRecords(phone);

      await restorePhone(phone);

      expect(await readRecords(phone)).toEqual(recordsBefore);
    }),
    { seed: 20270310, numRuns: 30 },
  );
});
