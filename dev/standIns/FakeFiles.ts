import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import type { AppFile, FileEncoding, FileService } from '../../src/shared/domain/services';
import { Faults } from './faults';

/** File contents by path. A `Map` satisfies it. */
export interface FileBackend {
  get(path: string): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
}

function getPath({ directory, name }: AppFile): string {
  if (name.includes('/')) {
    throw new Error(`getPath: expected a name without "/", received "${name}"`);
  }
  return `${directory}/${name}`;
}

function decodeContents(contents: string, encoding: FileEncoding): Uint8Array {
  return encoding === 'base64' ? toByteArray(contents) : strToU8(contents);
}

export class FakeFiles implements FileService {
  readonly faults = new Faults();
  private readonly backend: FileBackend;

  constructor(backend: FileBackend = new Map<string, Uint8Array>()) {
    this.backend = backend;
  }

  async readBytes(file: AppFile): Promise<Uint8Array<ArrayBuffer>> {
    await this.faults.inject('readFile');
    const bytes = await this.backend.get(getPath(file));
    if (!bytes) {
      throw new Error(`readFile: "${getPath(file)}" does not exist`);
    }
    return bytes.slice();
  }

  async writeBytes(file: AppFile, bytes: Uint8Array): Promise<void> {
    await this.faults.inject('writeFile');
    await this.backend.set(getPath(file), bytes);
  }

  async hasFile(file: AppFile): Promise<boolean> {
    await this.faults.inject('hasFile');
    return (await this.backend.get(getPath(file))) !== undefined;
  }

  async readFile(file: AppFile, encoding: FileEncoding): Promise<string> {
    const bytes = await this.readBytes(file);
    return encoding === 'base64' ? fromByteArray(bytes) : strFromU8(bytes);
  }

  async writeFile(file: AppFile, contents: string, encoding: FileEncoding): Promise<void> {
    await this.writeBytes(file, decodeContents(contents, encoding));
  }

  async appendFile(file: AppFile, contents: string, encoding: FileEncoding): Promise<void> {
    const existingBytes = (await this.backend.get(getPath(file))) ?? new Uint8Array();
    const appendedBytes = decodeContents(contents, encoding);
    const bytes = new Uint8Array(existingBytes.length + appendedBytes.length);
    bytes.set(existingBytes);
    bytes.set(appendedBytes, existingBytes.length);
    await this.writeBytes(file, bytes);
  }

  async deleteFile(file: AppFile): Promise<void> {
    await this.faults.inject('deleteFile');
    await this.backend.delete(getPath(file));
  }

  async appendToForm(
    form: FormData,
    fieldName: string,
    file: AppFile,
    mimeType: string,
  ): Promise<void> {
    form.append(fieldName, new Blob([await this.readBytes(file)], { type: mimeType }), file.name);
  }
}
