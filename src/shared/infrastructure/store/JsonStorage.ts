import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import type { z } from 'zod';
import { splitIntoChunks } from '../../domain/chunks';
import { UserFacingError } from '../../domain/errors';
import { FORMAT_VERSION, migrateValue, NewerFormatError } from '../../domain/formatVersion';
import { MAX_RECORD_BYTES } from '../../domain/limits';
import type { KeyValueStorage } from '../../domain/services';
import { KeyIndex, splitKey } from './KeyIndex';

/** Below SQLite's 999 variables, and small enough that parsing a chunk does not block input. */
const READ_CHUNK_SIZE = 250;
const UNREADABLE_KIND = 'unreadable';

export interface StorageEntry {
  kind: string;
  id: string;
  value: unknown;
}

function encodeEntry({ kind, id, value }: StorageEntry): [key: string, json: string] {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
  const byteCount = strToU8(json).length;
  if (byteCount > MAX_RECORD_BYTES) {
    throw new UserFacingError(
      `encodeEntry: ${kind}/${id} has ${byteCount} bytes, expected at most ${MAX_RECORD_BYTES}`,
      'This is too large to save. Shorten the longest text or remove some lines.',
    );
  }
  return [`${kind}/${id}`, json];
}

/** Returns `undefined` for text that is not a valid value. */
function decodeValue<Value>(
  kind: string,
  json: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    const { formatVersion, value } = JSON.parse(json);
    return schema.parse(migrateValue(kind, value, formatVersion));
  } catch (error) {
    if (error instanceof NewerFormatError) {
      throw error;
    }
    return undefined;
  }
}

/**
 * Versioned, validated JSON values under `<kind>/<id>` keys, one storage call at a time.
 * The bytes of an unreadable value are moved to `unreadable/<kind>/<id>`.
 */
export class JsonStorage {
  private readonly enqueue = pLimit(1);
  /** Read on first use, so that a launch which needs a few values does not list every key. */
  private keyIndex: KeyIndex | null = null;
  private readonly storage: KeyValueStorage;
  private readonly onUnreadable: () => void;

  constructor(storage: KeyValueStorage, onUnreadable: () => void) {
    this.storage = storage;
    this.onUnreadable = onUnreadable;
  }

  async listIds(kind: string): Promise<string[]> {
    return [...(await this.getKeyIndex()).getIds(kind)];
  }

  /** The values that were unreadable and have not been written since. */
  async listUnreadableEntries(): Promise<{ kind: string; id: string }[]> {
    const keyIndex = await this.getKeyIndex();
    return [...keyIndex.getIds(UNREADABLE_KIND)]
      .map(splitKey)
      .filter(({ kind, id }) => !keyIndex.getIds(kind).has(id));
  }

  /** Leaves out ids that are missing or unreadable. */
  async readValues<Value>(
    kind: string,
    ids: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    const values: Value[] = [];
    const keys = ids.map(id => `${kind}/${id}`);
    for (const chunk of splitIntoChunks(keys, READ_CHUNK_SIZE)) {
      values.push(...(await this.enqueue(() => this.readChunk(kind, chunk, schema))));
    }
    return values;
  }

  /** Writes all entries or none. */
  async writeEntries(entries: StorageEntry[]): Promise<void> {
    const jsonByKey = Object.fromEntries(entries.map(encodeEntry));
    await this.enqueue(() => this.writeRows(jsonByKey));
  }

  private getKeyIndex(): Promise<KeyIndex> {
    return this.enqueue(async () => {
      this.keyIndex ??= new KeyIndex(await this.storage.getAllKeys());
      return this.keyIndex;
    });
  }

  private async writeRows(jsonByKey: Record<string, string>): Promise<void> {
    await this.storage.setMany(jsonByKey);
    Object.keys(jsonByKey).forEach(key => this.keyIndex?.addKey(key));
  }

  private async readChunk<Value>(
    kind: string,
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    const jsonByKey = await this.storage.getMany(keys);
    const values: Value[] = [];
    for (const key of keys) {
      const json = jsonByKey[key];
      if (typeof json !== 'string') {
        continue;
      }
      const value = decodeValue(kind, json, schema);
      if (value === undefined) {
        await this.moveUnreadable(key, json);
      } else {
        values.push(value);
      }
    }
    return values;
  }

  private async moveUnreadable(key: string, json: string): Promise<void> {
    await this.writeRows({ [`${UNREADABLE_KIND}/${key}`]: json });
    await this.storage.removeMany([key]);
    this.keyIndex?.removeKey(key);
    this.onUnreadable();
  }
}
