import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import type { MeasurementInput, Surface } from '../../../shared/domain/entities/measurement';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import type { LabelContext } from '../../../shared/domain/measurement/labels';
import {
  createMeasurementSchema,
  toMeasurementFormValues,
  type MeasurementFormValues,
} from '../domain/measurementForm';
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
  /** What the fields give at this moment, or `null` while one is invalid. */
  preview: { input: MeasurementInput; lineItems: LineItem[]; problem: string | null } | null;
}

export function useMeasurementForm(value: SectionWithLines): MeasurementForm {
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
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: toMeasurementFormValues(initialInput, locale),
  });
  const { data: input } = schema.safeParse(useWatch({ control: form.control }));
  const surfaces = useWatch({ control: form.control, name: 'surfaces' });

  if (!input) {
    return { form, work, surfaces, preview: null };
  }
  const { lineItems } = measureSection(value, input);
  const problem = findMeasurementProblem(work, input, lineItems);
  return { form, work, surfaces, preview: { input, lineItems, problem } };
}
