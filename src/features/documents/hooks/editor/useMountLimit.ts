import { startTransition, useEffect, useState } from 'react';

/** Enough rows to fill a screen. */
export const MOUNT_BATCH_SIZE = 10;

/**
 * Returns how many of `rowCount` rows to render. The limit grows by one batch per background
 * render, so that a long list opens at once and accepts input while it mounts. It ends at Infinity.
 */
export function useMountLimit(rowCount: number): number {
  const [limit, setLimit] = useState(rowCount > MOUNT_BATCH_SIZE ? MOUNT_BATCH_SIZE : Infinity);

  useEffect(() => {
    if (limit !== Infinity) {
      startTransition(() => setLimit(limit < rowCount ? limit + MOUNT_BATCH_SIZE : Infinity));
    }
  }, [limit, rowCount]);

  return limit;
}
