import { lineItemSchema, type LineItem } from '../../../../shared/domain/entities/lineItem';
import { formatPaintDetails } from '../../../../shared/domain/lineItems';
import { normalizeName } from '../../../../shared/domain/text';

const MAX_RECENT_PAINT_COUNT = 12;

export const SHEENS = ['Flat', 'Matte', 'Eggshell', 'Satin', 'Semi-gloss', 'Gloss'];

export const paintDetailsSchema = lineItemSchema.pick({ product: true, color: true, sheen: true });

export type PaintDetails = Pick<LineItem, 'product' | 'color' | 'sheen'>;

export const NO_PAINT: PaintDetails = { product: '', color: '', sheen: '' };

/** The other paint lines that have the description of `line`, such as each room's trim paint. */
export function findMatchingPaintLines(
  lineItems: LineItem[],
  line: Pick<LineItem, 'id' | 'description'>,
): LineItem[] {
  const description = normalizeName(line.description);
  return lineItems.filter(
    other =>
      other.kind === 'paint' &&
      other.id !== line.id &&
      normalizeName(other.description) === description,
  );
}

export function copyPaintToMatchingLines(lineItems: LineItem[], source: LineItem): LineItem[] {
  const matchingLines = new Set(findMatchingPaintLines(lineItems, source));
  const paint = paintDetailsSchema.parse(source);
  return lineItems.map(line => (matchingLines.has(line) ? { ...line, ...paint } : line));
}

/** Returns the list with `paint` first, and without duplicates of it. */
export function addRecentPaint(recentPaints: PaintDetails[], paint: PaintDetails): PaintDetails[] {
  const label = normalizeName(formatPaintDetails(paint));
  const otherPaints = recentPaints.filter(
    other => normalizeName(formatPaintDetails(other)) !== label,
  );
  return [paintDetailsSchema.parse(paint), ...otherPaints].slice(0, MAX_RECENT_PAINT_COUNT);
}
