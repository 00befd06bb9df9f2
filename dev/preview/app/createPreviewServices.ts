import type { IDBPDatabase } from 'idb';
import type { PdfRequest } from '../../../src/shared/domain/services';
import type { FakeServices } from '../../standIns/createFakeServices';
import { createStandIns } from '../../standIns/createStandIns';
import { PDF_ENDPOINT_PATH } from '../pdfEndpoint';
import { CalendarPicker } from './CalendarPicker';
import { createPdfJsViewer } from './createPdfJsViewer';
import { createFileBackend, createStorageBackend } from './previewDatabase';

async function requestPdf(request: PdfRequest): Promise<Uint8Array> {
  const response = await fetch(PDF_ENDPOINT_PATH, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  if (!response.ok) {
    throw new Error(`requestPdf: status ${response.status}: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createPreviewServices(database: IDBPDatabase): FakeServices {
  const standIns = createStandIns({
    storageBackend: createStorageBackend(database, 'storage'),
    systemBackend: createStorageBackend(database, 'system'),
    fileBackend: createFileBackend(database),
    convertToPdf: requestPdf,
  });
  return {
    ...standIns,
    // `navigator.language` can be an invalid BCP 47 tag on Linux, such as "en-US@posix".
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    apiBaseUrl: `${window.location.origin}/api`,
    fetch: standIns.network.wrapFetch(fetch),
    PdfViewer: createPdfJsViewer(standIns.files),
    DatePicker: CalendarPicker,
    datePickerPresentation: 'inline',
  };
}
