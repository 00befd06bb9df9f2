import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Follows `value` while the screen is focused, so that a covered screen has nothing to render. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) {
    setFocusedValue(value);
  }
  return focusedValue;
}
