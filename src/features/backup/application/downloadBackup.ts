import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { COLLECTION_NAMES, type Collections } from '../../../shared/domain/collections';
import { BUSINESS_ID } from '../../../shared/domain/entities/business';
import { RATES_ID } from '../../../shared/domain/entities/rates';
import { UserFacingError } from '../../../shared/domain/errors';
import {
  sendAuthorizedRequest,
  type Credentials,
  type SessionDependencies,
} from '../../../shared/infrastructure/api/session';
import { decodeSnapshot } from '../domain/decodeSnapshot';
import type { Settings } from '../domain/mergeSettings';
import { getBackupActivity } from '../infrastructure/BackupActivity';

const responseSchema = z.object({
  revision: z.string().min(1),
  savedAt: z.string().transform(text => parseISO(text).toISOString()),
  snapshot: z.unknown(),
  logo: z.base64().nullable(),
});

export interface RemoteBackup {
  userId: string;
  revision: string;
  savedAt: string;
  collections: Collections;
  settings: Settings;
  /** The file that `settings.business.logoFileName` names. */
  logoBase64: string | null;
}

function extractSettings(collections: Collections): Settings {
  const business = collections.business.find(({ id }) => id === BUSINESS_ID);
  const rates = collections.rates.find(({ id }) => id === RATES_ID);
  if (!business || !rates) {
    const counts = COLLECTION_NAMES.map(name => `${name}=${collections[name].length}`);
    throw new Error(`extractSettings: expected business and rates, received ${counts.join(', ')}`);
  }
  return { business, rates };
}

/** Resolves with a backup that is valid in every part. It writes no record. */
export async function downloadBackup(
  dependencies: SessionDependencies,
  credentials: Credentials,
): Promise<RemoteBackup> {
  const activity = getBackupActivity(dependencies.store);
  activity.reportProgress('downloading', 0.05);
  const body = await sendAuthorizedRequest(dependencies, credentials, client =>
    client.GET('/backup'),
  );
  try {
    const { revision, savedAt, snapshot, logo } = responseSchema.parse(body);
    const collections = await decodeSnapshot(snapshot, fraction =>
      activity.reportProgress('restoring', 0.15 + 0.25 * fraction),
    );
    const settings = extractSettings(collections);
    const { userId } = credentials;
    return { userId, revision, savedAt, collections, settings, logoBase64: logo };
  } catch (error) {
    if (error instanceof UserFacingError) {
      throw error;
    }
    throw new UserFacingError(
      `downloadBackup: the response is not a valid backup: ${String(error)}`,
      "Your backup couldn't be read. Nothing on this phone was changed.",
    );
  }
}
