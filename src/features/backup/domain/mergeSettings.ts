import { dequal } from 'dequal';
import type { Business } from '../../../shared/domain/entities/business';
import { EPOCH, getNextUpdatedAt, type Entity } from '../../../shared/domain/entities/entity';
import type { Rates } from '../../../shared/domain/entities/rates';
import { mergeCounters, mergeRecord } from './mergeRecord';

export interface Settings {
  business: Business;
  rates: Rates;
}

/** Whose Business and Rates win a phone's first merge with an account. */
export type SettingsSource = 'backup' | 'phone';

function isEditedAndDifferent(local: Entity, remote: Entity): boolean {
  return local.updatedAt !== EPOCH && !dequal({ ...local, updatedAt: remote.updatedAt }, remote);
}

/** Whether a first merge would discard something that the painter entered on this phone. */
export function hasSettingsConflict(local: Settings, remote: Settings): boolean {
  const counters = mergeCounters(local.business, remote.business);
  return (
    isEditedAndDifferent({ ...local.business, ...counters }, { ...remote.business, ...counters }) ||
    isEditedAndDifferent(local.rates, remote.rates)
  );
}

function selectRecord<Record extends Entity>(
  local: Record,
  remote: Record,
  source: SettingsSource,
): Record {
  if (source === 'backup' || local.updatedAt === EPOCH) {
    return remote;
  }
  // The chosen record must also win on the phones that hold the backup's.
  return { ...local, updatedAt: getNextUpdatedAt(remote.updatedAt, new Date(local.updatedAt)) };
}

/** `firstMergeSource` is null once this phone has a revision of the account's backup. */
export function mergeSettings(
  local: Settings,
  remote: Settings,
  firstMergeSource: SettingsSource | null,
): Settings {
  if (firstMergeSource === null) {
    return {
      business: mergeRecord('business', local.business, remote.business),
      rates: mergeRecord('rates', local.rates, remote.rates),
    };
  }
  return {
    business: {
      ...selectRecord(local.business, remote.business, firstMergeSource),
      ...mergeCounters(local.business, remote.business),
    },
    rates: selectRecord(local.rates, remote.rates, firstMergeSource),
  };
}
