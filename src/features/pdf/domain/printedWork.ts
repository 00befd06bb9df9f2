import type { DocumentContent } from '../../../shared/domain/entities/document';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import {
  formatLineTitle,
  formatPaintDetails,
  formatQuantity,
  groupLinesBySection,
} from '../../../shared/domain/lineItems';
import { formatSectionSize } from '../../../shared/domain/measurement/formatSize';
import { formatMoney } from '../../../shared/domain/money';
import { calculateLineSum, calculateLineTotal } from '../../../shared/domain/totals';

export interface PrintedLine {
  title: string;
  paintDetails: string;
  isMarkedUntaxed: boolean;
  figures: string[];
}

export interface PrintedGroup {
  /** `null` in a document that has no sections. */
  heading: { name: string; size: string; figures: string[] } | null;
  lines: PrintedLine[];
}

export interface PrintedWork {
  /** The labels of the right-aligned columns. A row's figures fill the last of these columns. */
  figureLabels: string[];
  groups: PrintedGroup[];
}

/** Holds only the figures that the price display shows, so no other can reach the file. */
export function createPrintedWork(content: DocumentContent, locale: string): PrintedWork {
  const { currency, priceDisplay } = content;
  const groups = groupLinesBySection(content).filter(group => group.lineItems.length > 0);
  const hasSections = groups.some(group => group.section !== null);
  const hasTaxedLine = content.taxRate > 0 && content.lineItems.some(line => line.taxable);
  const isItemized = priceDisplay === 'itemized';
  const hasSectionAmounts = hasSections && priceDisplay !== 'oneTotal';
  const formatAmount = (amount: number): string => formatMoney(amount, currency, locale);

  function createLine(line: LineItem): PrintedLine {
    return {
      title: formatLineTitle(line),
      paintDetails: formatPaintDetails(line),
      isMarkedUntaxed: hasTaxedLine && !line.taxable,
      figures: isItemized
        ? [
            formatQuantity(line, locale),
            formatAmount(line.unitPrice),
            formatAmount(calculateLineTotal(line, currency)),
          ]
        : [],
    };
  }

  const sectionLabels = hasSectionAmounts ? ['Amount'] : [];
  return {
    figureLabels: isItemized ? ['Quantity', 'Price', 'Amount'] : sectionLabels,
    groups: groups.map(({ section, lineItems }) => ({
      heading: hasSections
        ? {
            name: section?.name ?? 'Other work',
            size: section && isItemized ? formatSectionSize(section, locale) : '',
            figures: hasSectionAmounts ? [formatAmount(calculateLineSum(lineItems, currency))] : [],
          }
        : null,
      lines: lineItems.map(createLine),
    })),
  };
}
