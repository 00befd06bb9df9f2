import { writeRecords } from '../../dev/sampleData/storeRecords';
import { createStandIns, type StandIns } from '../../dev/standIns/createStandIns';
import { BUILT_IN_PRESETS } from '../../src/features/presets/domain/builtInPresets';
import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import type { Collections } from '../../src/shared/domain/collections';
import { createDefaultBusiness } from '../../src/shared/domain/defaultBusiness';
import { DEFAULT_RATES } from '../../src/shared/domain/entities/rates';
import { openStore } from '../../src/shared/infrastructure/store/openStore';
import type { RecordStore } from '../../src/shared/infrastructure/store/RecordStore';

export { grantPro, writeRecords } from '../../dev/sampleData/storeRecords';

export type TestDependencies = StandIns & { store: RecordStore; locale: string };

/** Opens the store again on the same stand-ins, as the next launch would. */
export async function reopenStore(standIns: StandIns): Promise<TestDependencies> {
  const locale = 'en-US';
  const defaultRecords = {
    business: [createDefaultBusiness(locale)],
    rates: [DEFAULT_RATES],
    presets: BUILT_IN_PRESETS,
    clauses: BUILT_IN_CLAUSES,
  };
  return { ...standIns, locale, store: await openStore({ ...standIns, defaultRecords }) };
}

/** A real store on in-memory stand-ins, without React. The clock stands at noon on 2027-03-10. */
export async function createTestDependencies(
  records: Partial<Collections> = {},
): Promise<TestDependencies> {
  const standIns = createStandIns();
  standIns.clock.setNow('2027-03-10T12:00');
  const dependencies = await reopenStore(standIns);
  await writeRecords(dependencies.store, records);
  return dependencies;
}
