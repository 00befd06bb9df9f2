import { openDB, type IDBPDatabase } from 'idb';
import type { KeyValueStorage } from '../../../src/shared/domain/services';
import type { FileBackend } from '../../standIns/FakeFiles';

const STORE_NAMES = ['storage', 'system', 'files'] as const;

type StoreName = (typeof STORE_NAMES)[number];

export function openPreviewDatabase(): Promise<IDBPDatabase> {
  return openDB('brushbook-preview', 1, {
    upgrade: database => STORE_NAMES.forEach(name => database.createObjectStore(name)),
  });
}

export async function clearPreviewDatabase(database: IDBPDatabase): Promise<void> {
  await Promise.all(STORE_NAMES.map(name => database.clear(name)));
}

/** Reads only the requested rows. Each write is one transaction. */
export function createStorageBackend(database: IDBPDatabase, name: StoreName): KeyValueStorage {
  return {
    getAllKeys: async () => (await database.getAllKeys(name)).map(String),
    async getMany(keys) {
      const { store } = database.transaction(name);
      const values = await Promise.all(keys.map(key => store.get(key)));
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    async setMany(entries) {
      const { store, done } = database.transaction(name, 'readwrite');
      await Promise.all([
        ...Object.entries(entries).map(([key, value]) => store.put(value, key)),
        done,
      ]);
    },
    async removeMany(keys) {
      const { store, done } = database.transaction(name, 'readwrite');
      await Promise.all([...keys.map(key => store.delete(key)), done]);
    },
  };
}

export function createFileBackend(database: IDBPDatabase): FileBackend {
  return {
    get: path => database.get('files', path),
    set: (path, bytes) => database.put('files', bytes, path),
    delete: path => database.delete('files', path),
  };
}
