import { strToU8 } from 'fflate';
import type { AppFile, PdfRenderer, PdfRequest } from '../../src/shared/domain/services';
import type { FakeFiles } from './FakeFiles';
import { Faults } from './faults';

export type PdfConverter = (request: PdfRequest) => Promise<Uint8Array>;

const encodeHtml: PdfConverter = async request => strToU8(request.html);

/** Without `convertToPdf`, the written file contains the HTML itself. */
export class FakePdfRenderer implements PdfRenderer {
  readonly faults = new Faults();
  /** Successful requests, oldest first. */
  readonly requests: PdfRequest[] = [];
  private readonly files: FakeFiles;
  private readonly convertToPdf: PdfConverter;

  constructor(files: FakeFiles, convertToPdf = encodeHtml) {
    this.files = files;
    this.convertToPdf = convertToPdf;
  }

  async renderPdf(request: PdfRequest): Promise<AppFile> {
    await this.faults.inject('renderPdf');
    const file: AppFile = { directory: 'caches', name: request.fileName };
    await this.files.writeBytes(file, await this.convertToPdf(request));
    this.requests.push(request);
    return file;
  }
}
