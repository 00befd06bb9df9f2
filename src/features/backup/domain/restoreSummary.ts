import { z } from 'zod';

const countsSchema = z.object({ documents: z.int(), others: z.int() });

const totalSchema = z.object({ amount: z.number(), currency: z.string() });

export const restoreSummarySchema = z.object({
  added: countsSchema,
  updated: countsSchema,
  renumbered: z.array(z.object({ oldNumber: z.string(), newNumber: z.string() })),
  duplicateNumbers: z.array(z.string()),
  quotesConvertedTwice: z.array(
    z.object({ quoteNumber: z.string(), invoiceNumbers: z.array(z.string()) }),
  ),
  replacedVersions: z
    .array(z.object({ number: z.string(), oldTotal: totalSchema, newTotal: totalSchema }))
    .default([]),
  currencyChanges: z
    .array(z.object({ number: z.string(), oldCurrency: z.string(), newCurrency: z.string() }))
    .default([]),
  /** The documents that are overpaid or have a repeated payment. */
  paymentConflictNumbers: z.array(z.string()).default([]),
});

export type RestoreSummary = z.infer<typeof restoreSummarySchema>;

export const EMPTY_SUMMARY: RestoreSummary = {
  added: { documents: 0, others: 0 },
  updated: { documents: 0, others: 0 },
  renumbered: [],
  duplicateNumbers: [],
  quotesConvertedTwice: [],
  replacedVersions: [],
  currencyChanges: [],
  paymentConflictNumbers: [],
};
