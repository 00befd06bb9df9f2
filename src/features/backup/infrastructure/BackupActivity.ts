import pLimit from 'p-limit';
import type { Unsubscribe } from '../../../shared/domain/services';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';

export type BackupStage = 'preparing' | 'uploading' | 'downloading' | 'restoring';

export interface BackupProgress {
  stage: BackupStage;
  /** Of the whole backup or restore, from 0 to 100. */
  percent: number;
}

/** Runs one backup or restore at a time, and publishes its progress. */
class BackupActivity {
  private readonly enqueue = pLimit(1);
  private readonly listeners = new Set<() => void>();
  private progress: BackupProgress | null = null;

  readonly getProgress = (): BackupProgress | null => this.progress;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** `operation` must not call `runExclusive` again. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() => operation().finally(() => this.setProgress(null)));
  }

  reportProgress(stage: BackupStage, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (stage !== this.progress?.stage || percent !== this.progress.percent) {
      this.setProgress({ stage, percent });
    }
  }

  private setProgress(progress: BackupProgress | null): void {
    this.progress = progress;
    this.listeners.forEach(listener => listener());
  }
}

const activities = new WeakMap<RecordStore, BackupActivity>();

export function getBackupActivity(store: RecordStore): BackupActivity {
  const activity = activities.get(store) ?? new BackupActivity();
  activities.set(store, activity);
  return activity;
}
