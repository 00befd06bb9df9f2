import { z } from 'zod';
import { documentSchema, type Document } from './entities/document';
import { calculateTotals } from './totals';

/** What lists and reports need of a document. It is stored beside the document, never backed up. */
export const documentSummarySchema = documentSchema
  .pick({
    id: true,
    updatedAt: true,
    deleted: true,
    createdAt: true,
    type: true,
    isEstimate: true,
    number: true,
    status: true,
    customerId: true,
    sourceQuoteId: true,
    issueDate: true,
    dueDate: true,
    validUntil: true,
    currency: true,
  })
  .extend({ sentCustomerName: z.string().nullable(), tax: z.number(), total: z.number() });

export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export function summarizeDocument(document: Document): DocumentSummary {
  const { tax, total } = calculateTotals(document);
  const sentCustomerName = document.customerSnapshot?.name ?? null;
  return documentSummarySchema.parse({ ...document, sentCustomerName, tax, total });
}
