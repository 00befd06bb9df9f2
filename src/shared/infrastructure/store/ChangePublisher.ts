import type { CollectionName } from '../../domain/collections';
import type { Unsubscribe } from '../../domain/services';

export interface StoreChange {
  collections: CollectionName[];
  stateIds: string[];
}

export type StoreListener = (change: StoreChange) => Promise<unknown> | void;

const NO_CHANGE: StoreChange = { collections: [], stateIds: [] };

function mergeChanges(first: StoreChange, second: StoreChange): StoreChange {
  return {
    collections: [...new Set([...first.collections, ...second.collections])],
    stateIds: [...new Set([...first.stateIds, ...second.stateIds])],
  };
}

/** Notifies the store's listeners of its changes. */
export class ChangePublisher {
  private readonly listeners = new Set<StoreListener>();
  private deferredChange = NO_CHANGE;

  subscribe(listener: StoreListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  defer(change: StoreChange): void {
    this.deferredChange = mergeChanges(this.deferredChange, change);
  }

  /** Resolves after the listeners have. */
  async publish(change = NO_CHANGE): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener(change)));
  }

  publishDeferred(): Promise<void> {
    const change = this.deferredChange;
    this.deferredChange = NO_CHANGE;
    return this.publish(change);
  }
}
