import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 450;

/** True from a change of `value` until the second tap of a double tap can no longer arrive. */
export function useHasJustChanged(value: string): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== settledValue;
}
