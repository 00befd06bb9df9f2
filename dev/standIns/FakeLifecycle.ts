import type { AppLifecycle } from '../../src/shared/domain/services';
import { createEmitter } from './emitter';

export class FakeLifecycle implements AppLifecycle {
  private readonly foregroundEvents = createEmitter<boolean>();
  readonly subscribe = this.foregroundEvents.subscribe;

  setForeground(isForeground: boolean): void {
    this.foregroundEvents.emit(isForeground);
  }
}
