import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import type { MeasurementInput, Surface } from '../../../shared/domain/entities/measurement';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import type { LabelContext } from '../../../shared/domain/measurement/labels';
import type { MeasurementFormValues } from '../../../shared/domain/measurement/measurementDraft';
import { createMeasurementSchema, toMeasurementFormValues } from '../domain/measurementForm';
import {
  getMeasurement,
  listRemainingItems,
  measureSection,
  type SectionWithLines,
} from '../domain/measureSection';
import type { MeasuredWork } from '../../../shared/domain/measurement/requiredInputs';
import { findMeasurementProblem } from '../domain/summarizeMeasurement';

export type MeasurementControl = Control<MeasurementFormValues, unknown, MeasurementInput>;

export interface MeasurementForm {
  form: UseFormReturn<MeasurementFormValues, unknown, MeasurementInput>;
  work: MeasuredWork & LabelContext;
  surfaces: Surface[];
  isDirty: boolean;
  /** What the fields give at this moment, or `null` while one is invalid. */
  preview: { input: MeasurementInput; lineItems: LineItem[]; problem: string | null } | null;
}

/** The form starts with `draftFields`, or without them with the section's own measurements. */
export function useMeasurementForm(
  value: SectionWithLines,
  draftFields?: MeasurementFormValues,
): MeasurementForm {
  const { locale } = useDependencies();
  const { input: initialInput, category, workUnitLabel } = getMeasurement(value.section);
  const work = useMemo(
    () => ({ items: listRemainingItems(value), category, workUnitLabel }),
    [value, category, workUnitLabel],
  );
  const schema = useMemo(
    () => createMeasurementSchema(work, initialInput, locale),
    [work, initialInput, locale],
  );
  const sectionFields = toMeasurementFormValues(initialInput, locale);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: draftFields ?? sectionFields,
  });
  const fields = useWatch({ control: form.control });
  const isDirty = !dequal(fields, sectionFields);
  const { data: input, error } = schema.safeParse(fields);
  const surfaces = useWatch({ control: form.control, name: 'surfaces' });

  // The form validates only the changed field, but one field can make another required or optional.
  const invalidPaths = error?.issues.map(issue => issue.path.join('.')).join(' ');
  const { trigger } = form;
  useEffect(() => {
    trigger();
  }, [trigger, invalidPaths]);

  if (!input) {
    return { form, work, surfaces, isDirty, preview: null };
  }
  const { lineItems } = measureSection(value, input);
  const problem = findMeasurementProblem(work, input, lineItems);
  return { form, work, surfaces, isDirty, preview: { input, lineItems, problem } };
}
