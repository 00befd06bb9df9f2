import { z } from 'zod';
import { FORMAT_VERSION } from '../../domain/formatVersion';
import type { TokenStorage } from '../../domain/services';
import type { LocalState } from './LocalState';
import { RecordStore, type StoreOptions } from './RecordStore';

/** The newest format that has written to this store. Reading it fails in an older app. */
const FORMAT_VERSION_STATE: LocalState<number | null> = {
  id: 'formatVersion',
  schema: z.int().nullable(),
  defaultValue: null,
};

/** Rejects with `NewerFormatError`, before any write, if a newer app has used the storage. */
export async function openStore(
  options: StoreOptions & { tokenStorage: TokenStorage },
): Promise<RecordStore> {
  const store = new RecordStore(options);
  const formatVersion = await store.getState(FORMAT_VERSION_STATE);
  if (formatVersion === null) {
    // The iOS keychain outlives an uninstall, so a new store can find an old token.
    await options.tokenStorage.clearToken();
  }
  if (formatVersion !== FORMAT_VERSION) {
    await store.setState(FORMAT_VERSION_STATE, FORMAT_VERSION);
  }
  return store;
}
