import { z } from 'zod';
import { formatDecimalInput } from '../../../shared/domain/decimal';
import type { Business } from '../../../shared/domain/entities/business';
import { PRICE_DISPLAYS } from '../../../shared/domain/entities/document';
import {
  createDecimalField,
  createPercentField,
  optionalEmailField,
  textField,
} from '../../../shared/domain/formFields';
import { PAPER_SIZES } from '../../../shared/domain/paper';

const MAX_PREFIX_LENGTH = 20;
const COUNTER_RULES = { max: 999_999_999, maxDecimals: 0, isZeroAllowed: false };

export type BusinessFields = Omit<Business, 'id' | 'updatedAt' | 'deleted' | 'logoFileName'>;

type TypedAsText = 'addressLines' | 'defaultTaxRate' | 'nextQuoteNo' | 'nextInvoiceNo';

export type BusinessFormValues = Omit<BusinessFields, TypedAsText> & Record<TypedAsText, string>;

// Not trimmed: a space can separate the prefix from the counter.
const prefixField = z
  .string()
  .max(MAX_PREFIX_LENGTH, `Keep this to ${MAX_PREFIX_LENGTH} characters or fewer.`);

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

/** The name may stay empty: the first PDF asks for it. */
export function createBusinessFormSchema(
  locale: string,
): z.ZodType<BusinessFields, BusinessFormValues> {
  return z.object({
    name: textField,
    addressLines: textField.transform(splitLines),
    phone: textField,
    email: optionalEmailField,
    licenseLine: textField,
    taxId: textField,
    currency: z.string(),
    taxLabel: textField.min(1, 'Enter what your tax is called, such as Sales tax.'),
    defaultTaxRate: createPercentField(locale),
    paymentInstructions: textField,
    defaultNotes: textField,
    defaultPriceDisplay: z.enum(PRICE_DISPLAYS),
    invoiceTitle: textField.min(1, 'Enter a title, such as Invoice.'),
    paperSize: z.enum(PAPER_SIZES),
    numberPrefixQuote: prefixField,
    nextQuoteNo: createDecimalField(locale, COUNTER_RULES),
    numberPrefixInvoice: prefixField,
    nextInvoiceNo: createDecimalField(locale, COUNTER_RULES),
  });
}

export function toBusinessFormValues(business: Business, locale: string): BusinessFormValues {
  return {
    ...business,
    addressLines: business.addressLines.join('\n'),
    defaultTaxRate: formatDecimalInput(business.defaultTaxRate, locale),
    nextQuoteNo: String(business.nextQuoteNo),
    nextInvoiceNo: String(business.nextInvoiceNo),
  };
}
