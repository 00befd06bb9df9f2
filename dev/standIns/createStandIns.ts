import type { KeyValueStorage } from '../../src/shared/domain/services';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeExporter } from './FakeExporter';
import { FakeFiles, type FileBackend } from './FakeFiles';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeNetwork } from './FakeNetwork';
import { FakePdfRenderer, type PdfConverter } from './FakePdfRenderer';
import { FakeStorage } from './FakeStorage';
import { FakeTokenStorage } from './FakeTokenStorage';

export interface StandIns {
  storage: FakeStorage;
  tokenStorage: FakeTokenStorage;
  files: FakeFiles;
  imagePicker: FakeImagePicker;
  pdfRenderer: FakePdfRenderer;
  exporter: FakeExporter;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  billing: FakeBilling;
  clock: FakeClock;
}

/** Each omitted backend is kept in memory. */
interface StandInOptions {
  storageBackend?: KeyValueStorage;
  /** State that the operating system keeps outside the app: the keychain and the subscription. */
  systemBackend?: KeyValueStorage;
  fileBackend?: FileBackend;
  convertToPdf?: PdfConverter;
}

/** The services that are neither components nor settings. This module does not import React. */
export function createStandIns(options: StandInOptions = {}): StandIns {
  const files = new FakeFiles(options.fileBackend);
  const network = new FakeNetwork();
  const clock = new FakeClock();
  return {
    storage: new FakeStorage(options.storageBackend),
    tokenStorage: new FakeTokenStorage(options.systemBackend),
    files,
    imagePicker: new FakeImagePicker(),
    pdfRenderer: new FakePdfRenderer(files, options.convertToPdf),
    exporter: new FakeExporter(files),
    network,
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    billing: new FakeBilling(clock, network, options.systemBackend),
    clock,
  };
}
