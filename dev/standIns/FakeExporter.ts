import { strFromU8 } from 'fflate';
import type { AppFile, FileExporter, ShareRequest } from '../../src/shared/domain/services';
import { createEmitter } from './emitter';
import type { FakeFiles } from './FakeFiles';
import { Faults } from './faults';

/** A copy of the file as it was when it was exported. */
export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** `bytes` decoded as UTF-8: a CSV's rows or, in Jest, the HTML of a PDF. */
  text: string;
}

export interface ExportRecord {
  action: 'share' | 'print' | 'save';
  subject?: string;
  message?: string;
  file?: ExportedFile;
}

export class FakeExporter implements FileExporter {
  readonly faults = new Faults();
  readonly exportEvents = createEmitter<ExportRecord>();
  /** Oldest first. */
  exports: ExportRecord[] = [];
  /** The user dismisses the system dialog, so nothing is exported. */
  isCancelling = false;
  private readonly files: FakeFiles;

  constructor(files: FakeFiles) {
    this.files = files;
  }

  async share({ subject, message, attachment }: ShareRequest): Promise<void> {
    await this.faults.inject('share');
    if (attachment?.file.directory === 'documents') {
      throw new Error(`share: expected "${attachment.file.name}" in caches, found it in documents`);
    }
    const file = attachment && (await this.copyFile(attachment.file, attachment.mimeType));
    this.recordExport({ action: 'share', subject, message, file });
  }

  async printPdf(file: AppFile): Promise<void> {
    await this.faults.inject('printPdf');
    this.recordExport({ action: 'print', file: await this.copyFile(file, 'application/pdf') });
  }

  async saveToFiles(file: AppFile, mimeType: string): Promise<'saved' | 'cancelled'> {
    await this.faults.inject('saveToFiles');
    this.recordExport({ action: 'save', file: await this.copyFile(file, mimeType) });
    return this.isCancelling ? 'cancelled' : 'saved';
  }

  private async copyFile(file: AppFile, mimeType: string): Promise<ExportedFile> {
    const bytes = await this.files.readBytes(file);
    return { name: file.name, mimeType, bytes, text: strFromU8(bytes) };
  }

  private recordExport(record: ExportRecord): void {
    if (!this.isCancelling) {
      this.exports = [...this.exports, record];
      this.exportEvents.emit(record);
    }
  }
}
