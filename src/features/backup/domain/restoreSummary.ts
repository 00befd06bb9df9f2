import { z } from 'zod';
import type { DocumentIndex } from '../../../shared/domain/DocumentIndex';
import { formatCount } from '../../../shared/domain/text';

/** Longer lists are cut off in the text, which then says how many more there are. */
const MAX_LISTED_COUNT = 10;

const countsSchema = z.object({ documents: z.int(), others: z.int() });

export const restoreSummarySchema = z.object({
  added: countsSchema,
  updated: countsSchema,
  renumbered: z.array(z.object({ oldNumber: z.string(), newNumber: z.string() })),
  duplicateNumbers: z.array(z.string()),
  quotesConvertedTwice: z.array(
    z.object({ quoteNumber: z.string(), invoiceNumbers: z.array(z.string()) }),
  ),
});

export type RestoreSummary = z.infer<typeof restoreSummarySchema>;

export const EMPTY_SUMMARY: RestoreSummary = {
  added: { documents: 0, others: 0 },
  updated: { documents: 0, others: 0 },
  renumbered: [],
  duplicateNumbers: [],
  quotesConvertedTwice: [],
};

/** The collisions among live documents that only the painter can resolve. */
export function findCollisions(
  index: DocumentIndex,
): Pick<RestoreSummary, 'duplicateNumbers' | 'quotesConvertedTwice'> {
  const seenNumbers = new Set<string>();
  const duplicateNumbers = new Set<string>();
  const quotesConvertedTwice = [];
  for (const { id, number, deleted } of index.listItems()) {
    if (!deleted) {
      (seenNumbers.has(number) ? duplicateNumbers : seenNumbers).add(number);
    }
    const invoiceNumbers = index.listLiveInvoices(id).map(invoice => invoice.number);
    if (invoiceNumbers.length > 1) {
      quotesConvertedTwice.push({ quoteNumber: number, invoiceNumbers });
    }
  }
  return { duplicateNumbers: [...duplicateNumbers].sort(), quotesConvertedTwice };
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

export function describeCollisions(summary: RestoreSummary): { title: string; message: string }[] {
  const renumbered = summary.renumbered.map(
    ({ oldNumber, newNumber }) => `${oldNumber} is now ${newNumber}`,
  );
  const conversions = summary.quotesConvertedTwice.map(
    ({ quoteNumber, invoiceNumbers }) => `${quoteNumber} became ${invoiceNumbers.join(' and ')}`,
  );
  return [
    {
      title: 'Drafts with a new number',
      list: formatList(renumbered, ', '),
      explanation: 'Another phone had used the old number.',
    },
    {
      title: 'Numbers used twice',
      list: formatList(summary.duplicateNumbers, ', '),
      explanation: 'Both documents were kept, since a customer may have seen the number.',
    },
    {
      title: 'Quotes invoiced twice',
      list: formatList(conversions, '; '),
      explanation: "Delete the invoice you don't need.",
    },
  ]
    .filter(({ list }) => list !== '')
    .map(({ title, list, explanation }) => ({ title, message: `${list}. ${explanation}` }));
}
