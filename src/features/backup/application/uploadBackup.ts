import { UserFacingError } from '../../../shared/domain/errors';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import {
  sendAuthorizedRequest,
  type Credentials,
} from '../../../shared/infrastructure/api/session';
import { createRecordKey, listEditedKeys } from '../domain/recordKeys';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import { getBackupMetaState } from '../infrastructure/backupState';
import { applyBackup } from './applyBackup';
import type { BackupDependencies } from './BackupDependencies';
import { downloadBackup, type RemoteBackup } from './downloadBackup';
import {
  LOGO_COPY_FILE,
  SNAPSHOT_FILE,
  writeSnapshotFiles,
  type SnapshotManifest,
} from './writeSnapshotFiles';

export type UploadResult =
  { outcome: 'saved'; revision: string; manifest: SnapshotManifest } | { outcome: 'conflict' };

function prepareSnapshot(dependencies: BackupDependencies): Promise<SnapshotManifest> {
  const activity = getBackupActivity(dependencies.store);
  activity.reportProgress('preparing', 0);
  return writeSnapshotFiles(dependencies, fraction =>
    activity.reportProgress('preparing', 0.8 * fraction),
  );
}

function assertNothingDropped({ missingKeys }: SnapshotManifest, backup: RemoteBackup): void {
  const remoteKeys = new Set(listEditedKeys(backup.collections));
  const { logoFileName } = backup.settings.business;
  if (logoFileName !== null && backup.logoBase64 !== null) {
    remoteKeys.add(createRecordKey('logo', logoFileName));
  }
  const droppedKeys = missingKeys.filter(key => remoteKeys.has(key));
  if (droppedKeys.length > 0) {
    throw new UserFacingError(
      `assertNothingDropped: keys unreadable again after a restore: ${droppedKeys.join(', ')}`,
      "Some items couldn't be read on this phone, so your last backup was left as it is.",
    );
  }
}

async function sendSnapshot(
  dependencies: BackupDependencies,
  credentials: Credentials,
  manifest: SnapshotManifest,
  baseRevision: string | null,
): Promise<UploadResult> {
  const { store, files } = dependencies;
  getBackupActivity(store).reportProgress('uploading', 0.85);
  const form = new FormData();
  await files.appendToForm(form, 'snapshot', SNAPSHOT_FILE, 'application/gzip');
  if (manifest.hasLogo) {
    await files.appendToForm(form, 'logo', LOGO_COPY_FILE, 'application/octet-stream');
  }
  if (baseRevision !== null) {
    form.append('baseRevision', baseRevision);
  }
  try {
    const { revision } = await sendAuthorizedRequest(dependencies, credentials, client =>
      client.PUT('/backup', { body: { snapshot: SNAPSHOT_FILE.name }, bodySerializer: () => form }),
    );
    return { outcome: 'saved', revision, manifest };
  } catch (error) {
    if (hasErrorCode(error, 'revision_conflict')) {
      return { outcome: 'conflict' };
    }
    throw error;
  }
}

/** Uploads a snapshot, after restoring whatever is missing from it and still on the server. */
export async function uploadBackup(
  dependencies: BackupDependencies,
  credentials: Credentials,
): Promise<UploadResult> {
  const { revision, omittedKeys } = await dependencies.store.getState(
    getBackupMetaState(credentials.userId),
  );
  let manifest = await prepareSnapshot(dependencies);
  // Without a base revision, the server accepts the upload only if it has no backup to replace.
  if (revision !== null && manifest.missingKeys.some(key => !omittedKeys.includes(key))) {
    const backup = await downloadBackup(dependencies, credentials).catch((error: unknown) =>
      hasErrorCode(error, 'backup_not_found') ? null : Promise.reject(error),
    );
    if (backup) {
      if (backup.revision !== revision) {
        return { outcome: 'conflict' };
      }
      await applyBackup(dependencies, backup, null);
      manifest = await prepareSnapshot(dependencies);
      assertNothingDropped(manifest, backup);
    }
  }
  return sendSnapshot(dependencies, credentials, manifest, revision);
}
