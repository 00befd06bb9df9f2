import { API_BASE_URL } from '@env';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { appLifecycle } from './appLifecycle';
import { billingService } from './billingService';
import { DialogDatePicker } from './DialogDatePicker';
import { fileExporter } from './fileExporter';
import { fileService } from './fileService';
import { imagePicker } from './imagePicker';
import { InlineDatePicker } from './InlineDatePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { linkOpener } from './linkOpener';
import { createNetworkStatus } from './networkStatus';
import { createPdfRenderer } from './pdfRenderer';
import { PdfViewer } from './PdfViewer';
import { createTokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const isAndroid = Platform.OS === 'android';

  return {
    storage: createKeyValueStorage(),
    tokenStorage: createTokenStorage(fileService),
    files: fileService,
    imagePicker,
    pdfRenderer: createPdfRenderer(),
    exporter: fileExporter,
    network: createNetworkStatus(),
    lifecycle: appLifecycle,
    links: linkOpener,
    billing: billingService,
    clock: { getNow: () => new Date() },
    // Hermes converts the system locale to BCP 47. On iOS the language is the user's, rather than
    // the app's, because Info.plist sets CFBundleAllowMixedLocalizations.
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    apiBaseUrl: API_BASE_URL,
    fetch,
    PdfViewer,
    DatePicker: isAndroid ? DialogDatePicker : InlineDatePicker,
    datePickerPresentation: isAndroid ? 'dialog' : 'inline',
  };
}
