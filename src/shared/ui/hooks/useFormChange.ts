import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/**
 * Reports a form's values, valid or not, after each change. `onChange` runs within the input event,
 * so a keystroke renders the form once. Every field needs a default value.
 */
export function useFormChange<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  onChange: ((values: Values) => void) | undefined,
): void {
  const reportChange = useEffectEvent((values: Values) => onChange?.(values));

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(values) }),
    [subscribe],
  );
}
