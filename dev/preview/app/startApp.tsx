import './patchTextInputState';
import './preventClippedScrolling';
import './reportMovedElements';
import type { Root } from 'react-dom/client';
import { z } from 'zod';
import { App } from '../../../src/app/App';
import { loadGeneratedBusiness } from '../../sampleData/loadGeneratedBusiness';
import { loadSampleBusiness } from '../../sampleData/loadSampleBusiness';
import type { FakeServices } from '../../standIns/createFakeServices';
import { LAUNCH_EVENT, type LaunchOptions } from '../previewHandle';
import { createPreviewServices } from './createPreviewServices';
import { clearPreviewDatabase, openPreviewDatabase } from './previewDatabase';

const launchOptionsSchema = z.object({
  data: z.enum(['empty', 'sample', 'generated']).optional(),
  documentCount: z.coerce.number().int().min(0).optional(),
  seed: z.coerce.number().int().optional(),
  now: z.string().optional(),
});

/** Removes the parameters from the URL, so that a reload does not replace the data again. */
function consumeLaunchOptions(): LaunchOptions {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  window.history.replaceState(null, '', window.location.pathname);
  return launchOptionsSchema.parse(parameters);
}

async function loadData(services: FakeServices, options: LaunchOptions): Promise<void> {
  const { data, documentCount = 5000, seed = 1 } = options;
  if (data === 'sample') {
    await loadSampleBusiness(services);
  } else if (data === 'generated') {
    await loadGeneratedBusiness(services, { documentCount, seed });
  }
}

export async function startApp(root: Root): Promise<void> {
  const database = await openPreviewDatabase();
  let services: FakeServices | undefined;
  let launchCount = 0;

  async function launchApp(options: LaunchOptions = {}): Promise<void> {
    // Like a killed process, the previous instance writes nothing more.
    services?.storage.writeFaults.pause();
    root.render(null);

    services = createPreviewServices(database);
    if (options.now) {
      services.clock.setNow(options.now);
    }
    if (options.data) {
      await clearPreviewDatabase(database);
      await loadData(services, options);
    }

    launchCount += 1;
    root.render(<App key={launchCount} services={services} />);
    window.brushbook = { ...services, launchApp };
    window.top?.dispatchEvent(new CustomEvent(LAUNCH_EVENT, { detail: window.brushbook }));
  }

  document.addEventListener('visibilitychange', () =>
    services?.lifecycle.setForeground(!document.hidden),
  );
  await launchApp(consumeLaunchOptions());
}
