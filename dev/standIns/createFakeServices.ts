import type { Services } from '../../src/shared/infrastructure/services';
import { createFakePdfViewer } from './createFakePdfViewer';
import { createStandIns, type StandIns } from './createStandIns';
import { FakeDatePicker } from './FakeDatePicker';

export type FakeServices = Omit<Services, keyof StandIns> & StandIns;

interface FakeServiceOptions {
  /** The clock's fixed time. The default is local noon, so the date is the same in every zone. */
  now?: Date | string;
  locale?: string;
  apiBaseUrl?: string;
  /** Answers API requests while the network is online. The default rejects every request. */
  fetch?: typeof fetch;
}

function rejectRequest(): Promise<Response> {
  return Promise.reject(new TypeError('fetch: createFakeServices received no fetch option'));
}

/** Services for Jest: in memory, with a fixed clock. */
export function createFakeServices(options: FakeServiceOptions = {}): FakeServices {
  const standIns = createStandIns();
  standIns.clock.setNow(options.now ?? '2027-03-10T12:00');
  return {
    ...standIns,
    locale: options.locale ?? 'en-US',
    apiBaseUrl: options.apiBaseUrl ?? 'https://api.brushbook.test',
    fetch: standIns.network.wrapFetch(options.fetch ?? rejectRequest),
    PdfViewer: createFakePdfViewer(standIns.files),
    DatePicker: FakeDatePicker,
    datePickerPresentation: 'dialog',
  };
}
