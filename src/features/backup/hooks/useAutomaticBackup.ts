import { useEffect } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { createBackupIfDue } from '../application/createBackupIfDue';

/** Lets the first screen load before a backup competes with it. */
const LAUNCH_DELAY_MS = 3000;
const CHECK_INTERVAL_MS = 60_000;

/** Checks whether a backup is due: after launch, each minute, and on returning or reconnecting. */
export function useAutomaticBackup(): void {
  const dependencies = useDependencies();

  useEffect(() => {
    let isForeground = true;
    function checkBackup(): void {
      if (isForeground) {
        void createBackupIfDue(dependencies);
      }
    }
    const launchTimer = setTimeout(checkBackup, LAUNCH_DELAY_MS);
    const intervalTimer = setInterval(checkBackup, CHECK_INTERVAL_MS);
    const unsubscribeNetwork = dependencies.network.subscribe(checkBackup);
    const unsubscribeLifecycle = dependencies.lifecycle.subscribe(isNowForeground => {
      isForeground = isNowForeground;
      checkBackup();
    });
    return () => {
      clearTimeout(launchTimer);
      clearInterval(intervalTimer);
      unsubscribeNetwork();
      unsubscribeLifecycle();
    };
  }, [dependencies]);
}
