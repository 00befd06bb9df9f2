import { configure, render, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../dev/standIns/createFakeServices';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { App } from '../../src/app/App';
import { openAppStore } from '../../src/app/bootstrap/openAppStore';
import { completeOnboarding } from '../../src/shared/infrastructure/store/onboardingState';
import type { RecordStore } from '../../src/shared/infrastructure/store/RecordStore';

configure({ asyncUtilTimeout: 15_000 });

interface RenderAppOptions {
  services?: FakeServices;
  /** `false` starts at onboarding, as a new installation does. */
  isOnboarded?: boolean;
  /** Writes records before the app launches. */
  seedStore?: (store: RecordStore, services: FakeServices) => unknown;
}

export interface RenderedApp {
  services: FakeServices;
  /** Kills the app, so that pending writes are lost, and launches it on the same storage. */
  relaunch(): Promise<void>;
  /** Opens a second store, which sees what has been written to storage so far. */
  openStore(): Promise<RecordStore>;
}

/** Renders the app, waits for the first screen, and returns a function that kills the app. */
async function launchApp(services: FakeServices) {
  const processStorage = new FakeStorage(services.storage);
  const { unmount } = render(<App services={{ ...services, storage: processStorage }} />);
  await screen.findAllByRole('heading');
  return () => {
    processStorage.writeFaults.pause();
    unmount();
  };
}

/** Renders the real `App` on stand-ins. Query it through Testing Library's `screen`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { services = createFakeServices(), isOnboarded = true, seedStore } = options;
  if (isOnboarded || seedStore) {
    const store = await openAppStore(services);
    if (isOnboarded) {
      await completeOnboarding(store);
    }
    await seedStore?.(store, services);
  }

  let killApp = await launchApp(services);
  return {
    services,
    async relaunch() {
      killApp();
      services.storage.resumeWrites();
      killApp = await launchApp(services);
    },
    openStore: () => openAppStore(services),
  };
}
