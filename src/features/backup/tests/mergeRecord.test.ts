import fc from 'fast-check';
import { buildBusiness, buildCustomer, buildQuote } from '../../../../test/support/builders';
import { EPOCH } from '../../../shared/domain/entities/entity';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { mergeRecord } from '../domain/mergeRecord';
import { hasSettingsConflict, mergeSettings } from '../domain/mergeSettings';

const OLDER = '2027-01-01T00:00:00.000Z';
const NEWER = '2027-02-01T00:00:00.000Z';
const PARAMETERS = { seed: 20270310, numRuns: 300 };

const updatedAt = fc.constantFrom(EPOCH, OLDER, NEWER);
const counter = fc.integer({ min: 1, max: 9999 });
const business = fc
  .record({ updatedAt, name: fc.string(), nextQuoteNo: counter, nextInvoiceNo: counter })
  .map(buildBusiness);
const quote = fc
  .record({ updatedAt, notes: fc.string(), deleted: fc.boolean(), isNumberPublished: fc.boolean() })
  .map(buildQuote);

describe('mergeRecord', () => {
  test.each([
    ['a newer local record wins', NEWER, OLDER, 'Local'],
    ['a newer backup record wins', OLDER, NEWER, 'Remote'],
    ['a tie goes to the backup', NEWER, NEWER, 'Remote'],
    ['an unedited default loses to any edit', EPOCH, OLDER, 'Remote'],
    ["an unedited default keeps this app version's content", EPOCH, EPOCH, 'Local'],
  ])('%s', (_title, localTime, remoteTime, expectedName) => {
    const local = buildCustomer({ name: 'Local', updatedAt: localTime });
    const remote = buildCustomer({ name: 'Remote', updatedAt: remoteTime });

    expect(mergeRecord('customers', local, remote).name).toBe(expectedName);
  });

  test('a published number stays published when the other record wins', () => {
    const local = buildQuote({ isNumberPublished: true, updatedAt: OLDER });
    const remote = buildQuote({ notes: 'Newer', updatedAt: NEWER });

    expect(mergeRecord('documents', local, remote)).toMatchObject({
      notes: 'Newer',
      isNumberPublished: true,
    });
  });

  test('a published number replaces the unpublished number of a newer record', () => {
    const local = buildQuote({ number: 'Q-0002', isNumberPublished: true, updatedAt: OLDER });

    expect(mergeRecord('documents', local, buildQuote({ updatedAt: NEWER })).number).toBe('Q-0002');
  });

  test('merging the same record again changes nothing', () => {
    fc.assert(
      fc.property(quote, quote, (local, remote) => {
        const merged = mergeRecord('documents', local, remote);
        expect(mergeRecord('documents', merged, remote)).toEqual(merged);
      }),
      PARAMETERS,
    );
  });

  test('the order of merges does not matter when the timestamps differ', () => {
    fc.assert(
      fc.property(quote, quote, (first, second) => {
        fc.pre(first.updatedAt !== second.updatedAt);
        expect(mergeRecord('documents', first, second)).toEqual(
          mergeRecord('documents', second, first),
        );
      }),
      PARAMETERS,
    );
  });
});

describe('mergeSettings', () => {
  const toSettings = (record: ReturnType<typeof buildBusiness>) => ({
    business: record,
    rates: DEFAULT_RATES,
  });

  test('never lowers a counter', () => {
    const source = fc.constantFrom(null, 'backup' as const, 'phone' as const);
    fc.assert(
      fc.property(business, business, source, (local, remote, firstMergeSource) => {
        const merged = mergeSettings(toSettings(local), toSettings(remote), firstMergeSource);
        for (const field of ['nextQuoteNo', 'nextInvoiceNo'] as const) {
          expect(merged.business[field]).toBeGreaterThanOrEqual(local[field]);
          expect(merged.business[field]).toBeGreaterThanOrEqual(remote[field]);
        }
      }),
      PARAMETERS,
    );
  });

  test("the phone's chosen Business becomes newer than the backup's", () => {
    const local = toSettings(buildBusiness({ name: 'Local', updatedAt: OLDER }));
    const remote = toSettings(buildBusiness({ name: 'Remote', updatedAt: NEWER }));

    expect(mergeSettings(local, remote, 'phone').business).toMatchObject({
      name: 'Local',
      updatedAt: '2027-02-01T00:00:00.001Z',
    });
  });

  test("choosing the phone still takes the backup's Rates if the phone's are unedited", () => {
    const rates = { ...DEFAULT_RATES, laborPerHour: 80, updatedAt: OLDER };
    const local = toSettings(buildBusiness());

    expect(mergeSettings(local, { ...local, rates }, 'phone').rates.laborPerHour).toBe(80);
  });

  test.each([
    ['an edited Business with another name', { name: 'Other' }, true],
    ['an unedited Business', { name: '', updatedAt: EPOCH }, false],
    [
      'a Business that differs in counters and time only',
      { nextQuoteNo: 9, updatedAt: NEWER },
      false,
    ],
  ])('hasSettingsConflict for %s', (_title, overrides, expected) => {
    expect(
      hasSettingsConflict(toSettings(buildBusiness(overrides)), toSettings(buildBusiness())),
    ).toBe(expected);
  });
});
