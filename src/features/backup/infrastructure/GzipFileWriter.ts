import { fromByteArray } from 'base64-js';
import { Gzip, strToU8 } from 'fflate';
import type { AppFile, FileService } from '../../../shared/domain/services';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';

const BUFFERED_TEXT_LENGTH = 12 * 1024;
/** The most that one step compresses, so that it stays far below 100 ms without a JIT compiler. */
const INPUT_CHUNK_BYTES = 16 * 1024;
const OUTPUT_CHUNK_BYTES = 64 * 1024;

/** Appends one gzip member to a file, in steps that are too short to block input. */
export class GzipFileWriter {
  private readonly files: FileService;
  private readonly file: AppFile;
  private readonly gzip = new Gzip({ level: 3, mem: 4 }, chunk => this.outputChunks.push(chunk));
  private outputChunks: Uint8Array[] = [];
  private bufferedText = '';
  private hasFlushed = false;

  constructor(files: FileService, file: AppFile) {
    this.files = files;
    this.file = file;
  }

  async writeText(text: string): Promise<void> {
    this.bufferedText += text;
    if (this.bufferedText.length >= BUFFERED_TEXT_LENGTH) {
      await this.compressBufferedText();
      await this.flushOutput(OUTPUT_CHUNK_BYTES);
    }
  }

  async close(): Promise<void> {
    await this.compressBufferedText();
    this.gzip.push(new Uint8Array(), true);
    await this.flushOutput(0);
  }

  private async compressBufferedText(): Promise<void> {
    const bytes = strToU8(this.bufferedText);
    this.bufferedText = '';
    for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
      await yieldToEventLoop();
      this.gzip.push(bytes.subarray(offset, offset + INPUT_CHUNK_BYTES));
      if (!this.hasFlushed) {
        // Until its first flush, fflate collects 96 kB and then compresses it in one step.
        this.gzip.flush();
        this.hasFlushed = true;
      }
    }
  }

  private async flushOutput(minByteCount: number): Promise<void> {
    const byteCount = this.outputChunks.reduce((sum, chunk) => sum + chunk.length, 0);
    if (byteCount < minByteCount) {
      return;
    }
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    for (const chunk of this.outputChunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.outputChunks = [];
    await yieldToEventLoop();
    await this.files.appendFile(this.file, fromByteArray(bytes), 'base64');
  }
}
