import { z } from 'zod';
import { formatDecimalInput } from '../../../../shared/domain/decimal';
import {
  documentContentSchema,
  type AdjustmentType,
  type DocumentContent,
} from '../../../../shared/domain/entities/document';
import {
  createDecimalField,
  createPercentField,
  textField,
  type DecimalFieldSchema,
} from '../../../../shared/domain/formFields';
import { TOTAL_LIMIT } from '../../../../shared/domain/limits';
import { getCurrencyDecimals } from '../../../../shared/domain/money';

const LIST_KEYS = { sections: true, lineItems: true, terms: true } as const;

const editorListsSchema = documentContentSchema.pick(LIST_KEYS);

const editorFieldsSchema = documentContentSchema
  .omit(LIST_KEYS)
  .extend({ taxRate: z.string(), discount: z.string(), depositRequested: z.string() });

export const editorValuesSchema = z.object({
  fields: editorFieldsSchema,
  lists: editorListsSchema,
});

/** The scalar fields of a document, with numbers as typed, valid or not. */
export type EditorFields = z.infer<typeof editorFieldsSchema>;
export type EditorLists = z.infer<typeof editorListsSchema>;
export type EditorValues = z.infer<typeof editorValuesSchema>;
export type ParsedFields = Omit<DocumentContent, keyof EditorLists>;

type AdjustmentUnits = Pick<EditorFields, 'currency' | 'discountType' | 'depositType'>;
type NumberFieldName = 'taxRate' | 'discount' | 'depositRequested';

function formatOptionalNumber(value: number, locale: string): string {
  return value === 0 ? '' : formatDecimalInput(value, locale);
}

export function createEditorValues(content: DocumentContent, locale: string): EditorValues {
  const { sections, lineItems, terms, ...fields } = content;
  return {
    fields: {
      ...fields,
      taxRate: formatOptionalNumber(fields.taxRate, locale),
      discount: formatOptionalNumber(fields.discount, locale),
      depositRequested: formatOptionalNumber(fields.depositRequested, locale),
    },
    lists: { sections, lineItems, terms },
  };
}

function createAdjustmentField(
  type: AdjustmentType,
  currency: string,
  locale: string,
): DecimalFieldSchema {
  return type === 'percent'
    ? createPercentField(locale)
    : createDecimalField(locale, {
        max: TOTAL_LIMIT,
        maxDecimals: getCurrencyDecimals(currency),
        isZeroAllowed: true,
        emptyValue: 0,
      });
}

function createNumberFields(
  { currency, discountType, depositType }: AdjustmentUnits,
  locale: string,
): Record<NumberFieldName, DecimalFieldSchema> {
  return {
    taxRate: createPercentField(locale),
    discount: createAdjustmentField(discountType, currency, locale),
    depositRequested: createAdjustmentField(depositType, currency, locale),
  };
}

/** The limits of the discount and the deposit depend on `units`. */
export function createFieldsSchema(
  units: AdjustmentUnits,
  locale: string,
): z.ZodType<ParsedFields, EditorFields> {
  return editorFieldsSchema.extend({
    ...createNumberFields(units, locale),
    serviceAddress: textField,
    taxLabel: textField,
    notes: textField,
  });
}

/** Reads invalid text as 0, so that running totals exist while a field has an error. */
export function parseNumberFields(
  fields: AdjustmentUnits & Pick<EditorFields, NumberFieldName>,
  locale: string,
): Record<NumberFieldName, number> {
  const schemas = createNumberFields(fields, locale);
  return {
    taxRate: schemas.taxRate.safeParse(fields.taxRate).data ?? 0,
    discount: schemas.discount.safeParse(fields.discount).data ?? 0,
    depositRequested: schemas.depositRequested.safeParse(fields.depositRequested).data ?? 0,
  };
}

/** Returns `null` when a field is invalid. */
export function parseEditorValues(
  { fields, lists }: EditorValues,
  locale: string,
): DocumentContent | null {
  const result = createFieldsSchema(fields, locale).safeParse(fields);
  return result.success ? { ...result.data, ...lists } : null;
}
