import { z } from 'zod';
import type { DocumentIndex } from '../../../shared/domain/DocumentIndex';
import { formatMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';

/** Longer lists are cut off in the text, which then says how many more there are. */
const MAX_LISTED_COUNT = 10;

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

/** The collisions among live documents that only the painter can resolve. */
export function findCollisions(
  index: DocumentIndex,
  repeatedPaymentDocumentIds: ReadonlySet<string>,
): Pick<RestoreSummary, 'duplicateNumbers' | 'quotesConvertedTwice' | 'paymentConflictNumbers'> {
  const seenNumbers = new Set<string>();
  const duplicateNumbers = new Set<string>();
  const quotesConvertedTwice = [];
  const paymentConflictNumbers = new Set<string>();
  for (const { id, number, deleted, status, balanceDue } of index.listItems()) {
    // A converted quote's balance is its invoice's.
    const isOverpaid = balanceDue < 0 && !deleted && status !== 'converted';
    if (isOverpaid || repeatedPaymentDocumentIds.has(id)) {
      paymentConflictNumbers.add(number);
    }
    if (!deleted) {
      (seenNumbers.has(number) ? duplicateNumbers : seenNumbers).add(number);
    }
    const invoiceNumbers = index.listLiveInvoices(id).map(invoice => invoice.number);
    if (invoiceNumbers.length > 1) {
      quotesConvertedTwice.push({ quoteNumber: number, invoiceNumbers });
    }
  }
  return {
    duplicateNumbers: [...duplicateNumbers].sort(),
    quotesConvertedTwice,
    paymentConflictNumbers: [...paymentConflictNumbers].sort(),
  };
}

function describeCounts(verb: string, { documents, others }: RestoreSummary['added']): string[] {
  const parts = [
    ...(documents > 0 ? [formatCount(documents, 'document')] : []),
    ...(others > 0 ? [formatCount(others, documents > 0 ? 'other item' : 'item')] : []),
  ];
  return parts.length > 0 ? [`${verb} ${parts.join(' and ')}.`] : [];
}

export function describeChanges({ added, updated }: RestoreSummary): string {
  const sentences = [...describeCounts('Added', added), ...describeCounts('Updated', updated)];
  return sentences.join(' ') || 'This phone already had everything in your backup.';
}

function formatList(lines: string[], separator: string): string {
  const omittedCount = lines.length - MAX_LISTED_COUNT;
  const suffix = omittedCount > 0 ? [`and ${omittedCount} more`] : [];
  return [...lines.slice(0, MAX_LISTED_COUNT), ...suffix].join(separator);
}

export function describeCollisions(
  summary: RestoreSummary,
  locale: string,
): { title: string; message: string }[] {
  const replacements = summary.replacedVersions.map(({ number, oldTotal, newTotal }) => {
    const [before, after] = [oldTotal, newTotal].map(({ amount, currency }) =>
      formatMoney(amount, currency, locale),
    );
    return `${number} was ${before} and is ${before === after ? 'still' : 'now'} ${after}`;
  });
  const currencyChanges = summary.currencyChanges.map(
    ({ number, oldCurrency, newCurrency }) =>
      `${number} was in ${oldCurrency} and is now in ${newCurrency}`,
  );
  const renumbered = summary.renumbered.map(
    ({ oldNumber, newNumber }) => `${oldNumber} is now ${newNumber}`,
  );
  const conversions = summary.quotesConvertedTwice.map(
    ({ quoteNumber, invoiceNumbers }) => `${quoteNumber} became ${invoiceNumbers.join(' and ')}`,
  );
  return [
    {
      title: 'Changed on two phones',
      list: formatList(replacements, '; '),
      explanation:
        'The later change was kept. The version you had sent is in Recently deleted, so you can compare them.',
    },
    {
      title: 'Payments to check',
      list: formatList(summary.paymentConflictNumbers, ', '),
      explanation: 'If a payment was recorded on both phones, remove one of the two.',
    },
    {
      title: 'Currency changed after a payment',
      list: formatList(currencyChanges, '; '),
      explanation: 'The payments now count in the new currency, so check their amounts.',
    },
    {
      title: 'Drafts with a new number',
      list: formatList(renumbered, ', '),
      explanation: 'Another phone had used the old number.',
    },
    {
      title: 'Numbers used twice',
      list: formatList(summary.duplicateNumbers, ', '),
      explanation:
        "Both documents were kept. A draft you haven't shared gets a new number when you preview it or mark it sent.",
    },
    {
      title: 'Quotes invoiced twice',
      list: formatList(conversions, '; '),
      explanation:
        "Delete the invoice you don't need, and check that the deposit is recorded only once.",
    },
  ]
    .filter(({ list }) => list !== '')
    .map(({ title, list, explanation }) => ({ title, message: `${list}. ${explanation}` }));
}
