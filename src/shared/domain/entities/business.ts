import { z } from 'zod';
import { PAPER_SIZES } from '../paper';
import { PRICE_DISPLAYS } from './document';
import { currencySchema, entitySchema } from './entity';

export const BUSINESS_ID = 'business';

export const businessSchema = entitySchema.extend({
  name: z.string(),
  addressLines: z.array(z.string()),
  phone: z.string(),
  email: z.string(),
  /** The name of a file in the documents directory. */
  logoFileName: z
    .string()
    .regex(/^[\w-]+\.(png|jpg)$/)
    .nullable(),
  licenseLine: z.string(),
  taxId: z.string(),
  paymentInstructions: z.string(),
  currency: currencySchema,
  taxLabel: z.string(),
  defaultTaxRate: z.number(),
  defaultNotes: z.string(),
  defaultPriceDisplay: z.enum(PRICE_DISPLAYS),
  invoiceTitle: z.string(),
  paperSize: z.enum(PAPER_SIZES),
  numberPrefixQuote: z.string(),
  numberPrefixInvoice: z.string(),
  nextQuoteNo: z.int().positive(),
  nextInvoiceNo: z.int().positive(),
});

export type Business = z.infer<typeof businessSchema>;
