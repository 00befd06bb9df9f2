import fc from 'fast-check';
import { buildQuote } from '../../../../test/support/builders';
import { createBackup } from '../application/createBackup';
import { createPhone, listIds, readStorage, restorePhone, type Phone } from './phones';

const quotes = fc.uniqueArray(
  fc
    .record({
      status: fc.constantFrom('draft' as const, 'sent' as const),
      notes: fc.constantFrom('', 'Two coats'),
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
      number: fc.constantFrom('Q-0001', 'Q-0002', 'Q-0003'),
      updatedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'),
      isNumberPublished: fc.boolean(),
      deleted: fc.boolean(),
    })
    .map(buildQuote),
  { selector: quote => quote.id },
);

async function restoreDocuments(local: ReturnType<typeof buildQuote>[], remote: typeof local) {
  const first = await createPhone({ documents: remote });
  await createBackup(first);
  const phone = await createPhone({ documents: local }, first.backend);
  await restorePhone(phone);
  return phone;
}

test('a restore drops no id', async () => {
  await fc.assert(
    fc.asyncProperty(quotes, quotes, async (local, remote) => {
      const phone = await restoreDocuments(local, remote);

      expect(await phone.store.listDocumentIds()).toEqual(
        expect.arrayContaining(listIds([...local, ...remote])),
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
      const phone = await restoreDocuments(local, remote);
      const recordsBefore = await readRecords(phone);

      await restorePhone(phone);

      expect(await readRecords(phone)).toEqual(recordsBefore);
    }),
    { seed: 20270310, numRuns: 30 },
  );
});
