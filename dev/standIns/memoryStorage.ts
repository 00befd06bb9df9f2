import type { KeyValueStorage } from '../../src/shared/domain/services';

export function createMemoryStorage(): KeyValueStorage {
  const rows = new Map<string, string>();
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(entry => rows.set(...entry)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}
