import { UserFacingError } from './errors';

/** Upgrades one value by one version. `kind` is a collection name, or "state" for local state. */
export type Migration = (kind: string, value: unknown) => unknown;

/** `MIGRATIONS[0]` upgrades version 1 to 2. Append only: the store and snapshots both use it. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends UserFacingError {
  constructor(formatVersion: number) {
    super(
      `expected formatVersion at most ${FORMAT_VERSION}, received ${formatVersion}`,
      'This was saved by a newer version of Brushbook. Update the app to open it.',
    );
  }
}

export function migrateValue(
  kind: string,
  value: unknown,
  formatVersion: number,
  migrations = MIGRATIONS,
): unknown {
  if (formatVersion > migrations.length + 1) {
    throw new NewerFormatError(formatVersion);
  }
  return migrations
    .slice(formatVersion - 1)
    .reduce((migrated, migrate) => migrate(kind, migrated), value);
}
