import fc from 'fast-check';
import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildQuote,
} from '../../../../test/support/builders';
import type { Document, DocumentContent } from '../../../shared/domain/entities/document';
import { convertQuote } from '../../documents/application/convertQuote';
import { markSent } from '../../documents/application/markSent';
import { recordAnswer } from '../../documents/application/recordAnswer';
import { recordPayment } from '../../documents/application/recordPayment';
import { renumberDuplicateDraft } from '../../documents/application/renumberDuplicateDraft';
import { isActionAllowed, type DocumentAction } from '../../documents/domain/documentActions';
import { markNumberPublished } from '../../documents/application/markNumberPublished';
import { deleteDocument } from '../../documents/application/deleteDocument';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { createBackupIfDue } from '../application/createBackupIfDue';
import {
  createTwoPhones,
  EMAIL,
  listDocuments,
  listIds,
  readBackup,
  relaunchPhone,
  restorePhone,
  type Phone,
} from './phones';

const HOUR_MS = 60 * 60 * 1000;
const PAYMENT = { amount: 1, date: '2027-03-10', method: 'cash', note: '' } as const;

/** Both phones start with these, so that short runs reach every action. */
const SHARED_DOCUMENTS = [
  buildInvoice(),
  buildQuote({ status: 'sent', isNumberPublished: true }),
  buildQuote({ id: 'quote-2', number: 'Q-0002', status: 'accepted', isNumberPublished: true }),
];

type Version = Pick<Document, 'notes' | 'lineItems' | 'status' | 'deleted'>;

/** What each document must be once both phones have combined: its latest change on either. */
interface Model {
  documents: Map<string, Version>;
  /** Two phones can each publish one draft under a different number. */
  publishedNumbers: Map<string, string[]>;
  paymentCount: number;
  backedUpIds: string[];
}

interface Step {
  action: keyof typeof ACTIONS;
  phoneIndex: number;
  /** Selects the document, or the write to interrupt. */
  selector: number;
}

function getVersion({ notes, lineItems, status, deleted }: Document): Version {
  return { notes, lineItems, status, deleted };
}

async function recordChange(phone: Phone, model: Model, id: string) {
  model.documents.set(id, getVersion(await phone.store.getRecord('documents', id)));
}

async function recordPublication(phone: Phone, model: Model, id: string) {
  const { number } = await phone.store.getRecord('documents', id);
  model.publishedNumbers.set(id, [...(model.publishedNumbers.get(id) ?? []), number]);
}

/** Makes a step that runs `operation` on one live document that allows `action`, if any does. */
function createDocumentAction(
  action: DocumentAction | null,
  operation: (phone: Phone, model: Model, id: string) => Promise<void>,
) {
  return async (phone: Phone, model: Model, selector: number) => {
    const items = (await phone.store.getDocumentIndex())
      .listItems()
      .filter(item => (action ? isActionAllowed(action, item) : !item.deleted));
    if (items.length > 0) {
      await operation(phone, model, items[selector % items.length]!.id);
    }
  };
}

async function saveChanges(
  phone: Phone,
  model: Model,
  id: string,
  changes: Partial<DocumentContent>,
) {
  const content = buildContent({ ...(await phone.store.findRecord('documents', id)), ...changes });
  await saveDocument(phone, { id, kind: 'quote', content });
  await recordChange(phone, model, id);
}

function saveNotes(phone: Phone, model: Model, id: string) {
  return saveChanges(phone, model, id, { notes: phone.clock.getNow().toISOString() });
}

async function combineAndBackUp(phone: Phone) {
  if ((await createBackup(phone)) === 'conflict') {
    await restorePhone(phone);
    expect(await createBackup(phone)).toBe('saved');
  }
}

async function interruptOperation(
  phone: Phone,
  writeNumber: number,
  operation: () => Promise<unknown>,
) {
  phone.storage.interruptAtWrite(writeNumber);
  await operation().catch((error: Error) => expect(error.message).toContain('injected failure'));
  Object.assign(phone, await relaunchPhone(phone));
}

const ACTIONS = {
  create: (phone: Phone, model: Model) =>
    saveNotes(phone, model, `document-${model.documents.size}`),
  edit: createDocumentAction(null, saveNotes),
  addLine: createDocumentAction(null, async (phone, model, id) => {
    const { lineItems } = await phone.store.getRecord('documents', id);
    const lineItem = buildLineItem({ id: phone.clock.getNow().toISOString() });
    await saveChanges(phone, model, id, { lineItems: [...lineItems, lineItem] });
  }),
  delete: createDocumentAction(null, async (phone, model, id) => {
    await deleteDocument(phone, id);
    await recordChange(phone, model, id);
  }),
  share: createDocumentAction(null, async (phone, model, id) => {
    await renumberDuplicateDraft(phone, id);
    await markNumberPublished(phone, id);
    await recordPublication(phone, model, id);
  }),
  markSent: createDocumentAction('markSent', async (phone, model, id) => {
    await markSent(phone, id);
    await recordChange(phone, model, id);
    await recordPublication(phone, model, id);
  }),
  accept: createDocumentAction('recordAnswer', async (phone, model, id) => {
    await recordAnswer(phone, id, 'accepted');
    await recordChange(phone, model, id);
  }),
  decline: createDocumentAction('recordAnswer', async (phone, model, id) => {
    await recordAnswer(phone, id, 'declined');
    await recordChange(phone, model, id);
  }),
  convert: createDocumentAction('convert', async (phone, model, id) => {
    await recordChange(phone, model, await convertQuote(phone, id, PAYMENT));
    model.paymentCount += 1;
  }),
  pay: createDocumentAction('recordPayment', async (phone, model, id) => {
    await recordPayment(phone, id, PAYMENT);
    model.paymentCount += 1;
  }),
  backUp: createBackup,
  backUpAutomatically: createBackupIfDue,
  combine: combineAndBackUp,
  restore: restorePhone,
  interruptBackup: (phone: Phone) => interruptOperation(phone, 1, () => createBackup(phone)),
  interruptRestore: (phone: Phone, _model: Model, selector: number) =>
    interruptOperation(phone, 1 + (selector % 4), () => restorePhone(phone)),
};

const steps = fc.array(
  fc.record<Step>({
    action: fc.constantFrom('create', 'create', ...(Object.keys(ACTIONS) as Step['action'][])),
    phoneIndex: fc.nat(1),
    selector: fc.nat(99),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

test('no order of edits, backups, restores and interruptions on two phones loses a document or payment', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async stepList => {
      const records = { customers: [buildCustomer()], documents: SHARED_DOCUMENTS };
      const { first, second } = await createTwoPhones(
        { ...records, business: [buildBusiness()] },
        records,
      );
      const phones = [first, second];
      const model: Model = {
        documents: new Map(SHARED_DOCUMENTS.map(each => [each.id, getVersion(each)])),
        publishedNumbers: new Map(),
        paymentCount: 0,
        backedUpIds: [],
      };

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
      const originals = documents.filter(({ id }) => !id.includes('-replaced-'));
      expect(new Map(originals.map(each => [each.id, getVersion(each)]))).toEqual(model.documents);
      for (const [id, numbers] of model.publishedNumbers) {
        expect(numbers).toContain(documents.find(document => document.id === id)!.number);
      }
      const payments = new Set(await phones[0]!.store.listRecords('payments'));
      expect(new Set(await phones[1]!.store.listRecords('payments'))).toEqual(payments);
      expect([...payments].filter(payment => !payment.deleted)).toHaveLength(model.paymentCount);
    }),
    { seed: 20270310, numRuns: 30 },
  );
});
