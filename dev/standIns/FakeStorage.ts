import { strToU8 } from 'fflate';
import type { KeyValueStorage } from '../../src/shared/domain/services';
import { Faults } from './faults';
import { createMemoryStorage } from './memoryStorage';

const KEY_COUNT_LIMIT = 999;
const ROW_BYTE_LIMIT = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function assertKeyCount(operationName: string, keyCount: number): void {
  if (keyCount >= KEY_COUNT_LIMIT) {
    throw new Error(
      `${operationName}: expected fewer than ${KEY_COUNT_LIMIT} keys, received ${keyCount}`,
    );
  }
}

function assertRowSize([key, value]: [string, string]): void {
  const canExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > ROW_BYTE_LIMIT;
  if (canExceedLimit && strToU8(value).length > ROW_BYTE_LIMIT) {
    throw new Error(`setMany: the value of "${key}" exceeds ${ROW_BYTE_LIMIT} bytes`);
  }
}

/** Adds AsyncStorage's limits on Android, and fault injection, to a storage backend. */
export class FakeStorage implements KeyValueStorage {
  readonly readFaults = new Faults();
  readonly writeFaults = new Faults();
  /** Calls of `setMany` and `removeMany`, failed ones included. */
  writeCount = 0;
  private failingWrites = { first: Infinity, last: Infinity };
  private readonly backend: KeyValueStorage;

  constructor(backend = createMemoryStorage()) {
    this.backend = backend;
  }

  /** Rejects one write. `writeNumber` 1 is the next write. */
  failAtWrite(writeNumber: number): void {
    const first = this.writeCount + writeNumber;
    this.failingWrites = { first, last: first };
  }

  /** Rejects that write and all later ones, which leaves the rows that a killed process would. */
  interruptAtWrite(writeNumber: number): void {
    this.failingWrites = { first: this.writeCount + writeNumber, last: Infinity };
  }

  /** Undoes `failAtWrite` and `interruptAtWrite`. */
  resumeWrites(): void {
    this.failingWrites = { first: Infinity, last: Infinity };
  }

  async getAllKeys(): Promise<string[]> {
    await this.readFaults.inject('getAllKeys');
    return this.backend.getAllKeys();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount('getMany', keys.length);
    await this.readFaults.inject('getMany');
    return this.backend.getMany(keys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    Object.entries(entries).forEach(assertRowSize);
    await this.beginWrite('setMany', Object.keys(entries).length);
    await this.backend.setMany(entries);
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.beginWrite('removeMany', keys.length);
    await this.backend.removeMany(keys);
  }

  private async beginWrite(operationName: string, keyCount: number): Promise<void> {
    assertKeyCount(operationName, keyCount);
    this.writeCount += 1;
    if (this.writeCount >= this.failingWrites.first && this.writeCount <= this.failingWrites.last) {
      throw new Error(`${operationName}: injected failure at write ${this.writeCount}`);
    }
    await this.writeFaults.inject(operationName);
  }
}
