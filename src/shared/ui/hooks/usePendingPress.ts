import { useRef, useState } from 'react';

/** May return a promise; the control then ignores presses until the promise settles. */
export type PressHandler = () => unknown;

interface PendingPress {
  isPending: boolean;
  handlePress: () => Promise<void>;
}

export function usePendingPress(onPress: PressHandler | undefined): PendingPress {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
