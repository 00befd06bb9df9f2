import type { LinkOpener } from '../../src/shared/domain/services';
import { createEmitter } from './emitter';
import { Faults } from './faults';

export class FakeLinks implements LinkOpener {
  readonly faults = new Faults();
  readonly openEvents = createEmitter<string>();
  /** Oldest first. The system settings appear as "app-settings:". */
  openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    await this.faults.inject('openUrl');
    this.openedUrls = [...this.openedUrls, url];
    this.openEvents.emit(url);
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
