import { z } from 'zod';
import { formatDecimalInput } from '../../../../shared/domain/decimal';
import {
  lineItemSchema,
  type LineItem,
  type LineKind,
} from '../../../../shared/domain/entities/lineItem';
import type { Rates } from '../../../../shared/domain/entities/rates';
import {
  createDecimalField,
  createQuantityField,
  createUnitPriceField,
  textField,
} from '../../../../shared/domain/formFields';
import { COAT_LIMITS } from '../../../../shared/domain/measurement/requiredInputs';
import { NO_PAINT } from './paintDetails';

/** The `sectionId` field of a line that has no section. */
export const NO_SECTION = '';

export const lineFieldsSchema = lineItemSchema
  .pick({ kind: true, description: true, unit: true, taxable: true })
  .extend({
    sectionId: z.string(),
    quantity: z.string(),
    unitPrice: z.string(),
    /** `null` on a line that prints no coat count. */
    coatCount: z.string().nullable().default(null),
    product: z.string(),
    color: z.string(),
    sheen: z.string(),
    shouldCopyPaint: z.boolean(),
  });

/** The fields of the line item sheet, with numbers as typed. */
export type LineFields = z.infer<typeof lineFieldsSchema>;

type NumberFieldName = 'quantity' | 'unitPrice' | 'coatCount';

export type ParsedLineFields = Omit<LineFields, NumberFieldName> & Pick<LineItem, NumberFieldName>;

type LinePricing = Pick<LineFields, 'unit' | 'unitPrice'>;

export function createLineSchema(locale: string): z.ZodType<ParsedLineFields, LineFields> {
  return lineFieldsSchema.extend({
    description: textField.min(1, 'Say what this line is for.'),
    quantity: createQuantityField(locale),
    unitPrice: createUnitPriceField(locale),
    coatCount: createDecimalField(locale, {
      max: COAT_LIMITS.max,
      maxDecimals: 0,
      isZeroAllowed: false,
    }).nullable(),
    product: textField,
    color: textField,
  });
}

function getDefaultPricing(kind: LineKind, rates: Rates, locale: string): LinePricing {
  switch (kind) {
    case 'labor':
      return { unit: 'hour', unitPrice: formatDecimalInput(rates.laborPerHour, locale) };
    case 'prep':
      return { unit: 'hour', unitPrice: formatDecimalInput(rates.prepPerHour, locale) };
    case 'paint':
      return { unit: 'gallon', unitPrice: formatDecimalInput(rates.paintPerGallon, locale) };
    case 'materials':
      return { unit: 'each', unitPrice: '' };
    case 'custom':
      return { unit: 'flat', unitPrice: '' };
  }
}

/** The unit and price of a new line after its kind changes. An edited value is kept. */
export function resolvePricing(
  fields: LineFields,
  nextKind: LineKind,
  rates: Rates,
  locale: string,
): LinePricing {
  const previous = getDefaultPricing(fields.kind, rates, locale);
  const next = getDefaultPricing(nextKind, rates, locale);
  return {
    unit: fields.unit === previous.unit ? next.unit : fields.unit,
    unitPrice: fields.unitPrice === previous.unitPrice ? next.unitPrice : fields.unitPrice,
  };
}

export function createNewLineFields(
  sectionId: string | null,
  rates: Rates,
  locale: string,
): LineFields {
  return {
    ...NO_PAINT,
    ...getDefaultPricing('labor', rates, locale),
    kind: 'labor',
    description: '',
    quantity: '1',
    coatCount: null,
    taxable: true,
    sectionId: sectionId ?? NO_SECTION,
    shouldCopyPaint: false,
  };
}

export function createLineFields(line: LineItem, locale: string): LineFields {
  return lineFieldsSchema.parse({
    ...line,
    sectionId: line.sectionId ?? NO_SECTION,
    quantity: formatDecimalInput(line.quantity, locale),
    unitPrice: formatDecimalInput(line.unitPrice, locale),
    coatCount: line.coatCount === null ? null : String(line.coatCount),
    shouldCopyPaint: false,
  });
}

/** `original` is the line before the edit, or `undefined` for a new line. */
export function createLineItem(
  id: string,
  { shouldCopyPaint, ...fields }: ParsedLineFields,
  original: LineItem | undefined,
): LineItem {
  const isMeasured = original !== undefined && original.measuredItemId !== null;
  return {
    ...fields,
    ...(fields.kind !== 'paint' && NO_PAINT),
    id,
    sectionId: fields.sectionId === NO_SECTION ? null : fields.sectionId,
    measuredItemId: original?.measuredItemId ?? null,
    isQuantityManual:
      isMeasured &&
      (original.isQuantityManual ||
        original.quantity !== fields.quantity ||
        original.coatCount !== fields.coatCount ||
        original.unit !== fields.unit),
  };
}
