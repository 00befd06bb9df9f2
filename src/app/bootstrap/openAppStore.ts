import { BUILT_IN_PRESETS } from '../../features/presets';
import { BUILT_IN_CLAUSES } from '../../features/terms';
import { createDefaultBusiness } from '../../shared/domain/defaultBusiness';
import { DEFAULT_RATES } from '../../shared/domain/entities/rates';
import type { Services } from '../../shared/infrastructure/services';
import { openStore } from '../../shared/infrastructure/store/openStore';
import type { RecordStore } from '../../shared/infrastructure/store/RecordStore';

export function openAppStore(
  services: Pick<Services, 'storage' | 'tokenStorage' | 'clock' | 'locale'>,
): Promise<RecordStore> {
  return openStore({
    ...services,
    defaultRecords: {
      business: [createDefaultBusiness(services.locale)],
      rates: [DEFAULT_RATES],
      presets: BUILT_IN_PRESETS,
      clauses: BUILT_IN_CLAUSES,
    },
  });
}
