import type { NetworkStatus } from '../../src/shared/domain/services';
import { createEmitter } from './emitter';
import { Faults } from './faults';

export class FakeNetwork implements NetworkStatus {
  /** Applies to requests only: a failing network that reports online is an unreachable server. */
  readonly faults = new Faults();
  private readonly statusEvents = createEmitter<boolean>();
  readonly subscribe = this.statusEvents.subscribe;
  private isConnected = true;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.statusEvents.emit(isOnline);
    }
  }

  /** Returns a `fetch` that rejects while offline, as React Native's does. */
  wrapFetch(sendRequest: typeof fetch): typeof fetch {
    return async (input, options) => {
      await this.faults.inject('fetch');
      if (!this.isConnected) {
        throw new TypeError('Network request failed');
      }
      return sendRequest(input, options);
    };
  }
}
