import type { FakeServices } from '../standIns/createFakeServices';

/** Also accepted as query parameters of the preview's URL, such as `/?data=sample`. */
export interface LaunchOptions {
  /** Replaces all stored data. Without it, the app launches on the data that it has. */
  data?: 'empty' | 'sample' | 'generated';
  /** The size of the `generated` business. */
  documentCount?: number;
  seed?: number;
  /** Fixes the clock, such as "2027-03-10T12:00". */
  now?: string;
}

/** `window.brushbook`: the running app's stand-ins, for the control panel and for automation. */
export interface PreviewHandle extends FakeServices {
  /** Ends the app and starts it with new stand-ins. `window.brushbook` is then a new handle. */
  launchApp(options?: LaunchOptions): Promise<void>;
}

/** Dispatched on the top window after each launch. Its `detail` is the new handle. */
export const LAUNCH_EVENT = 'brushbook:launch';

declare global {
  interface Window {
    brushbook: PreviewHandle;
  }

  interface WindowEventMap {
    [LAUNCH_EVENT]: CustomEvent<PreviewHandle>;
  }
}
