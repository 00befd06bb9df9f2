import { z } from 'zod';
import { formatDecimalInput, formatNumber } from '../../../shared/domain/decimal';
import { SIZE_BASES, type MeasurementInput } from '../../../shared/domain/entities/measurement';
import type { PresetCategory } from '../../../shared/domain/entities/presetCategory';
import { createDecimalField, type DecimalFieldSchema } from '../../../shared/domain/formFields';
import { MAX_QUANTITY } from '../../../shared/domain/limits';
import {
  INCHES_PER_FOOT,
  parseInches,
  parseLength,
  splitLength,
} from '../../../shared/domain/measurement/lengths';
import {
  measurementFieldsSchema,
  type MeasurementFormValues,
} from '../../../shared/domain/measurement/measurementDraft';
import {
  COAT_LIMITS,
  COUNTS,
  DIMENSIONS,
  listRequiredInputs,
  listUsedDimensions,
  type Count,
  type Dimension,
  type MeasuredWork,
} from '../../../shared/domain/measurement/requiredInputs';

export const COUNT_LIMITS: Record<Count, { min: number; max: number }> = {
  doorCount: { min: 0, max: 500 },
  windowCount: { min: 0, max: 500 },
  workUnitCount: { min: 0, max: 5000 },
  coatCount: COAT_LIMITS,
  gableCount: { min: 0, max: 20 },
};

const HOUSE_LIMITS = { lengthFeet: 300, widthFeet: 300, heightFeet: 60, gableRiseFeet: 40 };
const SITE_LIMITS = { lengthFeet: 5000, widthFeet: 1000, heightFeet: 200, gableRiseFeet: 100 };
const SITE_CATEGORIES: PresetCategory[] = ['commercialRepaint', 'decksAndFences', 'generalLabor'];

function createRecord<Key extends string>(
  keys: readonly Key[],
  getText: (key: Key) => string,
): Record<Key, string> {
  return Object.fromEntries(keys.map(key => [key, getText(key)])) as Record<Key, string>;
}

export function toMeasurementFormValues(
  { measurements, basisOverrides, surfaces }: MeasurementInput,
  locale: string,
): MeasurementFormValues {
  const formatOptional = (value: number | undefined): string =>
    value === undefined ? '' : formatDecimalInput(value, locale);
  const formatNonZero = (value: number): string => (value === 0 ? '' : formatOptional(value));
  return {
    surfaces,
    feet: createRecord(DIMENSIONS, key => formatNonZero(splitLength(measurements[key]).feet)),
    inches: createRecord(DIMENSIONS, key => formatNonZero(splitLength(measurements[key]).inches)),
    counts: createRecord(COUNTS, key => String(measurements[key])),
    sizes: createRecord(SIZE_BASES, key => formatOptional(basisOverrides[key])),
  };
}

function createFeetField(maxFeet: number, locale: string): DecimalFieldSchema {
  return z
    .string()
    .transform(text => (text.trim() === '' ? 0 : parseLength(text, locale)))
    .pipe(
      z
        .number(`Enter feet, like 12.5 or 12'6".`)
        .min(0, 'Enter more than 0.')
        .max(maxFeet, `Enter ${formatNumber(maxFeet, locale)} ft or less.`),
    );
}

function createInchesField(locale: string): DecimalFieldSchema {
  return z
    .string()
    .transform(text => (text.trim() === '' ? 0 : parseInches(text, locale)))
    .pipe(
      z
        .number('Enter inches, like 6 or 6 1/2.')
        .min(0, 'Enter 0 or more.')
        .max(INCHES_PER_FOOT, `Enter ${INCHES_PER_FOOT} or less.`),
    );
}

function createCountField(count: Count, locale: string): DecimalFieldSchema {
  const { min, max } = COUNT_LIMITS[count];
  return createDecimalField(locale, {
    max,
    maxDecimals: 0,
    isZeroAllowed: min === 0,
    emptyValue: 0,
  });
}

/** Reads the fields that `work` asks for. The other values stay as they are in `initialInput`. */
export function createMeasurementSchema(
  work: MeasuredWork,
  initialInput: MeasurementInput,
  locale: string,
): z.ZodType<MeasurementInput, MeasurementFormValues> {
  const limits = SITE_CATEGORIES.includes(work.category) ? SITE_LIMITS : HOUSE_LIMITS;
  const sizeField = createDecimalField(locale, {
    max: MAX_QUANTITY,
    maxDecimals: 2,
    isZeroAllowed: true,
  });
  const inchesField = createInchesField(locale);

  return measurementFieldsSchema.transform((values, context) => {
    function readField(field: DecimalFieldSchema, text: string, path: string[]): number {
      const { data, error } = field.safeParse(text);
      error?.issues.forEach(({ message }) => context.addIssue({ code: 'custom', message, path }));
      return data ?? NaN;
    }

    function readDimension(key: Dimension): number {
      const feet = readField(createFeetField(limits[key], locale), values.feet[key], ['feet', key]);
      return feet + readField(inchesField, values.inches[key], ['inches', key]) / INCHES_PER_FOOT;
    }

    const { dimensions, counts, sizes } = listRequiredInputs(work, values.surfaces);
    const measurements = { ...initialInput.measurements };
    const basisOverrides = { ...initialInput.basisOverrides };
    for (const key of dimensions) {
      measurements[key] = readDimension(key);
    }
    for (const key of counts) {
      measurements[key] = readField(createCountField(key, locale), values.counts[key], [
        'counts',
        key,
      ]);
    }
    for (const key of sizes) {
      if (values.sizes[key].trim() === '') {
        delete basisOverrides[key];
      } else {
        basisOverrides[key] = readField(sizeField, values.sizes[key], ['sizes', key]);
      }
    }

    const usedDimensions = listUsedDimensions(sizes, basisOverrides);
    if (counts.includes('gableCount') && measurements.gableCount > 0) {
      usedDimensions.push('gableRiseFeet');
    }
    for (const key of usedDimensions.filter(dimension => measurements[dimension] === 0)) {
      context.addIssue({ code: 'custom', message: 'Enter more than 0.', path: ['feet', key] });
    }
    return { measurements, basisOverrides, surfaces: values.surfaces };
  });
}
