import { formatMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';
import type { RestoreSummary } from './restoreSummary';

/** Longer lists are cut off in the text, which then says how many more there are. */
const MAX_LISTED_COUNT = 10;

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

function describeConversion({
  quoteNumber,
  invoiceNumbers,
}: RestoreSummary['quotesConvertedTwice'][number]): string {
  return new Set(invoiceNumbers).size === 1
    ? `${quoteNumber} became ${invoiceNumbers.length} invoices numbered ${invoiceNumbers[0]}`
    : `${quoteNumber} became ${invoiceNumbers.join(' and ')}`;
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
  const conversions = summary.quotesConvertedTwice.map(describeConversion);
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
