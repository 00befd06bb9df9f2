import { useCallback, useSyncExternalStore } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';

const TICK_MS = 500;

/** Reads the clock on each tick, so the time spent in the mail app counts too. */
export function useSecondsUntil(timeMs: number): number {
  const { clock } = useDependencies();
  const subscribe = useCallback((onTick: () => void) => {
    const timer = setInterval(onTick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((timeMs - clock.getNow().getTime()) / 1000)),
  );
}
