import { createErrorResponse } from '../../../../dev/fakeBackend/FakeBackend';
import { createSampleBusiness } from '../../../../dev/sampleData/createSampleBusiness';
import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildQuote,
} from '../../../../test/support/builders';
import { SESSION_STATE } from '../../../shared/infrastructure/api/session';
import { CHANGE_COUNT_STATE } from '../../../shared/infrastructure/store/RecordStore';
import { saveDocument } from '../../documents/application/saveDocument';
import { createBackup } from '../application/createBackup';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import {
  createPhone,
  EMAIL,
  getMeta,
  listDocuments,
  listIds,
  readBackup,
  restorePhone,
} from './phones';

const TERMS = { clauseId: null, title: 'Scope', body: 'Two coats on the walls.' };

function buildQuotes(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildQuote({ id: `quote-${index}`, number: `OLD-${index}`, terms: [TERMS] }),
  );
}

test('the snapshot holds each distinct terms text once', async () => {
  const phone = await createPhone({ documents: buildQuotes(3) });

  await createBackup(phone);

  expect(phone.backend.findBackup(EMAIL)!.snapshot.termsTexts).toEqual([TERMS]);
});

test('the sample business comes back unchanged, measured sections included', async () => {
  const records = createSampleBusiness('2027-03-10');
  const phone = await createPhone(records);

  await createBackup(phone);

  expect(await readBackup(phone.backend)).toMatchObject(records);
});

test('text survives compression, also where a character spans two chunks', async () => {
  const notes = 'Größe 🎨 "quoted" \\ \n'.repeat(400);
  const documents = buildQuotes(30).map(document => ({ ...document, notes }));
  const phone = await createPhone({ documents });

  await createBackup(phone);

  expect((await readBackup(phone.backend)).documents).toEqual(documents);
});

test('Back up now on an empty second phone leaves the backup intact', async () => {
  const first = await createPhone({ documents: [buildQuote()] });
  await createBackup(first);
  const second = await createPhone({}, first.backend);

  expect(await createBackup(second)).toBe('conflict');
  expect(listIds((await readBackup(first.backend)).documents)).toEqual(['quote-1']);
});

test('a backup whose response was lost is combined, not overwritten', async () => {
  const phone = await createPhone({ documents: [buildQuote()] });
  const fetchAndLoseResponse: typeof fetch = async request => {
    await phone.fetch(request);
    throw new TypeError('Network request failed');
  };
  await expect(createBackup({ ...phone, fetch: fetchAndLoseResponse })).rejects.toThrow();

  expect(await createBackup(phone)).toBe('conflict');
  await restorePhone(phone);
  expect(await createBackup(phone)).toBe('saved');
});

describe('a document made for a new customer while the snapshot is read', () => {
  async function createBackupDuringEdit() {
    const phone = await createPhone({ business: [buildBusiness()], documents: buildQuotes(25) });
    let edit: Promise<unknown> | undefined;
    const activity = getBackupActivity(phone.store);
    activity.subscribe(() => {
      if (!edit && (activity.getProgress()?.percent ?? 0) > 0) {
        const content = buildContent({ customerId: 'new-customer' });
        edit = Promise.all([
          phone.store.saveRecord('customers', buildCustomer({ id: 'new-customer' })),
          saveDocument(phone, { id: 'new-quote', kind: 'quote', content }),
        ]);
      }
    });
    await createBackup(phone);
    await edit;
    return phone;
  }

  test('is backed up with its counter and its customer', async () => {
    const backup = await readBackup((await createBackupDuringEdit()).backend);

    expect(backup.documents.at(-1)).toMatchObject({ id: 'new-quote', number: 'Q-0001' });
    expect(backup.business[0]!.nextQuoteNo).toBe(2);
    expect(listIds(backup.customers)).toEqual(['new-customer']);
  });

  test('leaves the store marked as changed', async () => {
    const phone = await createBackupDuringEdit();

    expect((await getMeta(phone)).backedUpChangeCount).toBeLessThan(
      await phone.store.getState(CHANGE_COUNT_STATE),
    );
  });
});

test('a backup and a restore run one after the other', async () => {
  const phone = await createPhone({ documents: buildQuotes(25) });
  const activity = getBackupActivity(phone.store);
  const stages: (string | undefined)[] = [];
  activity.subscribe(() => {
    const stage = activity.getProgress()?.stage;
    if (stage !== stages.at(-1)) {
      stages.push(stage);
    }
  });

  await Promise.all([createBackup(phone), restorePhone(phone)]);

  expect(stages).toEqual([
    'preparing',
    'uploading',
    undefined,
    'downloading',
    'restoring',
    undefined,
  ]);
});

describe('a failed backup', () => {
  async function createBackedUpPhone() {
    const phone = await createPhone({ documents: [buildQuote()] });
    await createBackup(phone);
    phone.clock.setNow('2027-03-11T12:00:00.000Z');
    return phone;
  }

  test('says so when offline', async () => {
    const phone = await createBackedUpPhone();
    phone.network.setOnline(false);

    await expect(createBackup(phone)).rejects.toMatchObject({
      userMessage: "You're offline; try again when connected.",
    });
  });

  test('keeps the last backup time', async () => {
    const phone = await createBackedUpPhone();
    phone.backend.overrideNextResponse('PUT /backup', () =>
      createErrorResponse(503, 'database_unavailable'),
    );

    await expect(createBackup(phone)).rejects.toThrow('503');
    expect((await getMeta(phone)).lastBackupAt).toBe('2027-03-10T12:00:00.000Z');
  });

  test('with a 401 signs out and keeps the documents', async () => {
    const phone = await createBackedUpPhone();
    phone.backend.revokeAllTokens();

    await expect(createBackup(phone)).rejects.toThrow('401');
    expect(await phone.store.getState(SESSION_STATE)).toMatchObject({ isExpired: true });
    expect(await phone.tokenStorage.getToken()).toBeNull();
    expect(await listDocuments(phone)).toEqual([buildQuote()]);
  });
});
