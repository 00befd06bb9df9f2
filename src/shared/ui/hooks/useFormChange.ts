import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';

/** Reports a form's values, valid or not, after each change. Every field needs a default value. */
export function useFormChange<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  onChange: ((values: Values) => void) | undefined,
): void {
  const values = useWatch({ control }) as Values;
  const [initialValues] = useState(values);
  const reportChange = useEffectEvent((changedValues: Values) => onChange?.(changedValues));

  useEffect(() => {
    if (values !== initialValues) {
      reportChange(values);
    }
  }, [values, initialValues]);
}
