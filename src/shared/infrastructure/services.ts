import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/calendarDate';
import type {
  AppFile,
  AppLifecycle,
  BillingService,
  Clock,
  FileExporter,
  FileService,
  ImagePicker,
  KeyValueStorage,
  LinkOpener,
  NetworkStatus,
  PdfRenderer,
  TokenStorage,
} from '../domain/services';

export interface PdfViewerProps {
  file: AppFile;
  onLoad: (pageCount: number) => void;
  onError: (error: unknown) => void;
}

/** The picker is open while it is mounted: a system dialog or an inline calendar. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Everything that touches the device or the network. The entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileService;
  imagePicker: ImagePicker;
  pdfRenderer: PdfRenderer;
  exporter: FileExporter;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  links: LinkOpener;
  billing: BillingService;
  clock: Clock;
  /** A BCP 47 tag, such as "en-US". */
  locale: string;
  apiBaseUrl: string;
  fetch: typeof fetch;
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** A `dialog` picker presents itself; an `inline` picker needs a sheet around it. */
  datePickerPresentation: 'dialog' | 'inline';
}
