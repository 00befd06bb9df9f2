import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/**
 * A sheet's form. It reports each change, so that the editor can autosave partial input.
 * `onChange` runs within the input event, so a keystroke renders the sheet once.
 */
export function useDraftForm<Fields extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Fields>,
  defaultValues: DefaultValues<Fields>,
  onChange: (fields: Fields) => void,
): UseFormReturn<Fields, unknown, Parsed> {
  const form = useForm<Fields, unknown, Parsed>({ defaultValues, resolver: zodResolver(schema) });
  const { subscribe } = form;
  const reportChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(values) }),
    [subscribe],
  );

  return form;
}
