import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useFormChange } from '../../../../shared/ui';

/** A sheet's form. It reports each change, so that the editor can autosave partial input. */
export function useDraftForm<Fields extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Fields>,
  defaultValues: DefaultValues<Fields>,
  onChange: (fields: Fields) => void,
): UseFormReturn<Fields, unknown, Parsed> {
  const form = useForm<Fields, unknown, Parsed>({ defaultValues, resolver: zodResolver(schema) });
  useFormChange(form.subscribe, onChange);
  return form;
}
