import type { DocumentContent } from '../../../shared/domain/entities/document';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import { formatPaintDetails, formatQuantity } from '../../../shared/domain/lineItems';
import { sumAmounts } from '../../../shared/domain/money';
import { normalizeName } from '../../../shared/domain/text';

const GALLONS_PER_BUCKET = 5;
const GALLONS_PER_QUART = 0.25;

type Lines = [LineItem, ...LineItem[]];

export interface ShoppingEntry {
  key: string;
  title: string;
  /** The descriptions of a named paint's lines, or an empty string. */
  purpose: string;
  sectionNames: string[];
  /** The sum of the lines, before rounding to cans. */
  quantity: number;
  unit: LineItem['unit'];
}

export interface ShoppingList {
  /** Everything sold by the gallon. */
  paints: ShoppingEntry[];
  supplies: ShoppingEntry[];
}

function isPaintNamed(line: LineItem): boolean {
  return line.product.trim() !== '' || line.color.trim() !== '';
}

function createEntryKey(line: LineItem): string {
  const description = isPaintNamed(line) ? '' : line.description;
  return JSON.stringify(
    [line.unit, description, line.product, line.color, line.sheen].map(text =>
      normalizeName(text).replace(/ /g, ''),
    ),
  );
}

function createEntry(
  key: string,
  lines: Lines,
  content: Pick<DocumentContent, 'sections'>,
): ShoppingEntry {
  const [firstLine] = lines;
  const isNamed = isPaintNamed(firstLine);
  return {
    key,
    title: [isNamed ? '' : firstLine.description, formatPaintDetails(firstLine)]
      .filter(Boolean)
      .join(', '),
    purpose: isNamed ? [...new Set(lines.map(line => line.description))].join(', ') : '',
    sectionNames: content.sections
      .filter(section => lines.some(line => line.sectionId === section.id))
      .map(section => section.name),
    quantity: sumAmounts(lines.map(line => line.quantity)),
    unit: firstLine.unit,
  };
}

/** Adds up lines by product, color and sheen, or by description where the paint has no name. */
export function createShoppingList(
  content: Pick<DocumentContent, 'sections' | 'lineItems'>,
): ShoppingList {
  const linesByKey = new Map<string, Lines>();
  for (const line of content.lineItems) {
    if (line.unit === 'gallon' || line.kind === 'paint' || line.kind === 'materials') {
      const key = createEntryKey(line);
      const lines = linesByKey.get(key);
      linesByKey.set(key, lines ? [...lines, line] : [line]);
    }
  }
  const entries = [...linesByKey].map(([key, lines]) => createEntry(key, lines, content));
  return {
    paints: entries.filter(entry => entry.unit === 'gallon'),
    supplies: entries.filter(entry => entry.unit !== 'gallon'),
  };
}

/** "1 × 5 gal + 2 gal + 1 qt". More than a quart rounds up to a gallon, which costs about as much. */
export function formatCans(gallons: number): string {
  const remainder = gallons % 1;
  const quartCount = remainder > 0 && remainder <= GALLONS_PER_QUART ? 1 : 0;
  const wholeGallons = quartCount > 0 ? Math.floor(gallons) : Math.ceil(gallons);
  const bucketCount = Math.floor(wholeGallons / GALLONS_PER_BUCKET);
  const gallonCount = wholeGallons % GALLONS_PER_BUCKET;
  return [
    bucketCount > 0 && `${bucketCount} × 5 gal`,
    gallonCount > 0 && `${gallonCount} gal`,
    quartCount > 0 && `${quartCount} qt`,
  ]
    .filter(Boolean)
    .join(' + ');
}

/** Empty for supplies charged as a flat sum, which says nothing of how much to buy. */
export function formatPurchase(entry: ShoppingEntry, locale: string): string {
  if (entry.unit === 'flat') {
    return '';
  }
  return entry.unit === 'gallon' ? formatCans(entry.quantity) : formatQuantity(entry, locale);
}

export function formatShoppingList(list: ShoppingList, heading: string, locale: string): string {
  const rows = [...list.paints, ...list.supplies].map(entry => {
    const title = entry.purpose ? `${entry.title} (${entry.purpose})` : entry.title;
    return `- ${[title, formatPurchase(entry, locale)].filter(Boolean).join(': ')}`;
  });
  return [heading, '', ...rows].join('\n');
}
