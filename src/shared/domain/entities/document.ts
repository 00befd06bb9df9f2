import { z } from 'zod';
import { termsSnapshotSchema } from './clause';
import { calendarDateSchema, currencySchema, entitySchema, timestampSchema } from './entity';
import { lineItemSchema } from './lineItem';
import { sectionMeasurementSchema } from './measurement';

export const PRICE_DISPLAYS = ['itemized', 'sectionTotals', 'oneTotal'] as const;

export type PriceDisplay = (typeof PRICE_DISPLAYS)[number];

export const PRICE_DISPLAY_LABELS: Record<PriceDisplay, string> = {
  itemized: 'Itemized',
  sectionTotals: 'Section totals',
  oneTotal: 'One total',
};

const adjustmentTypeSchema = z.enum(['amount', 'percent']);

const sectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  measurement: sectionMeasurementSchema.nullable(),
});

/** The fields that the editor changes. */
export const documentContentSchema = z.object({
  customerId: z.string().nullable(),
  serviceAddress: z.string(),
  issueDate: calendarDateSchema,
  /** Set on invoices only. */
  dueDate: calendarDateSchema.nullable(),
  /** Set on quotes only. */
  validUntil: calendarDateSchema.nullable(),
  currency: currencySchema,
  taxLabel: z.string(),
  taxRate: z.number(),
  discount: z.number(),
  discountType: adjustmentTypeSchema,
  depositRequested: z.number(),
  depositType: adjustmentTypeSchema,
  priceDisplay: z.enum(PRICE_DISPLAYS),
  notes: z.string(),
  sections: z.array(sectionSchema),
  lineItems: z.array(lineItemSchema),
  terms: z.array(termsSnapshotSchema),
});

export const documentSchema = entitySchema.extend({
  ...documentContentSchema.shape,
  type: z.enum(['quote', 'invoice']),
  isEstimate: z.boolean(),
  number: z.string(),
  /** Converted, paid and overdue follow from other records and the date; see `DocumentListItem`. */
  status: z.enum(['draft', 'sent', 'accepted', 'declined']),
  /** The customer as they were when the document was marked sent. `null` on a draft. */
  customerSnapshot: z.object({ name: z.string(), billingAddress: z.string() }).nullable(),
  sourceQuoteId: z.string().nullable(),
  /** Whether a customer may have seen `number`: the PDF left the app, or it was marked sent. */
  isNumberPublished: z.boolean(),
  createdAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
  acceptedAt: timestampSchema.nullable(),
  declinedAt: timestampSchema.nullable(),
  revisedAt: timestampSchema.nullable(),
});

export type AdjustmentType = z.infer<typeof adjustmentTypeSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type DocumentContent = z.infer<typeof documentContentSchema>;
export type Document = z.infer<typeof documentSchema>;
export type DocumentType = Document['type'];

/** What the type choice offers. An estimate is a quote with another title. */
export type DocumentKind = DocumentType | 'estimate';
