import fc from 'fast-check';
import { buildContent, buildCustomer } from '../../../../test/support/builders';
import {
  createTestDependencies,
  grantPro,
  reopenStore,
  type TestDependencies,
} from '../../../../test/support/store';
import { summarizeDocument } from '../../../shared/domain/documentSummary';
import { convertQuote } from '../application/convertQuote';
import { markPaid } from '../application/markPaid';
import { markSent } from '../application/markSent';
import { recordAnswer } from '../application/recordAnswer';
import { recordPayment } from '../application/recordPayment';
import { saveDocument } from '../application/saveDocument';

const CHECK = { date: '2027-03-10', method: 'check', note: '' } as const;
const JOB_WRITE_COUNT = 8;

async function findInvoiceId({ store }: TestDependencies, quoteId: string) {
  return (await store.getDocumentIndex()).findItem(quoteId)!.convertedInvoiceId!;
}

/** A 500.00 job, from the first save to paid, as steps that can each be repeated after a failure. */
function listJobSteps(id: string): ((dependencies: TestDependencies) => Promise<unknown>)[] {
  return [
    dependencies => saveDocument(dependencies, { id, kind: 'quote', content: buildContent() }),
    dependencies =>
      saveDocument(dependencies, { id, kind: 'quote', content: buildContent({ notes: 'Edited' }) }),
    dependencies => markSent(dependencies, id),
    dependencies => recordAnswer(dependencies, id, 'accepted'),
    dependencies => convertQuote(dependencies, id, { ...CHECK, amount: 100 }),
    async dependencies => markSent(dependencies, await findInvoiceId(dependencies, id)),
    async dependencies =>
      recordPayment(dependencies, await findInvoiceId(dependencies, id), { ...CHECK, amount: 150 }),
    async dependencies => markPaid(dependencies, await findInvoiceId(dependencies, id), CHECK),
  ];
}

async function expectSummariesToMatchDocuments({ store }: TestDependencies) {
  const documents = await store.findRecords('documents', await store.listDocumentIds());
  const items = (await store.getDocumentIndex()).listItems();
  const expectedItems = documents
    .map(summarizeDocument)
    .map(({ status, ...summary }) => expect.objectContaining(summary));

  expect(items).toHaveLength(documents.length);
  expect(items).toEqual(expect.arrayContaining(expectedItems));
}

interface Fault {
  kind: 'failAtWrite' | 'interruptAtWrite';
  writeNumber: number;
}

/** Runs one job per fault. The step that fails is repeated, after a relaunch if it was interrupted. */
async function runJobs(faults: Fault[]) {
  let dependencies = await createTestDependencies({ customers: [buildCustomer()] });
  await grantPro(dependencies.store);
  let failureCount = 0;
  for (const [jobIndex, { kind, writeNumber }] of faults.entries()) {
    dependencies.storage[kind](writeNumber);
    for (const runStep of listJobSteps(`quote-${jobIndex}`)) {
      await runStep(dependencies).catch(async () => {
        failureCount += 1;
        dependencies.storage.resumeWrites();
        dependencies = kind === 'interruptAtWrite' ? await reopenStore(dependencies) : dependencies;
        await expectSummariesToMatchDocuments(dependencies);
        await runStep(dependencies);
      });
    }
  }
  const { store } = await reopenStore(dependencies);
  const items = (await store.getDocumentIndex()).listItems();
  return {
    failureCount,
    rows: items.map(item => `${item.number} ${item.status} ${item.amountPaid}`).sort(),
  };
}

describe.each(['failAtWrite', 'interruptAtWrite'] as const)('%s', kind => {
  test.each(Array.from({ length: JOB_WRITE_COUNT }, (_, index) => index + 1))(
    '%d of a job leaves one quote and one paid invoice',
    async writeNumber => {
      expect(await runJobs([{ kind, writeNumber }])).toEqual({
        failureCount: 1,
        rows: ['INV-0001 paid 500', 'Q-0001 converted 100'],
      });
    },
  );
});

test('random faults over three jobs skip no number and use none twice', async () => {
  const faultArbitrary = fc.record({
    kind: fc.constantFrom<Fault['kind']>('failAtWrite', 'interruptAtWrite'),
    writeNumber: fc.integer({ min: 1, max: JOB_WRITE_COUNT }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(faultArbitrary, { minLength: 3, maxLength: 3 }), async faults => {
      expect((await runJobs(faults)).rows).toEqual([
        'INV-0001 paid 500',
        'INV-0002 paid 500',
        'INV-0003 paid 500',
        'Q-0001 converted 100',
        'Q-0002 converted 100',
        'Q-0003 converted 100',
      ]);
    }),
    { seed: 7, numRuns: 40 },
  );
});
