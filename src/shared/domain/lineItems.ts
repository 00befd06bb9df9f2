import { formatNumber } from './decimal';
import type { DocumentContent, Section } from './entities/document';
import type { LineItem, LineKind, Unit } from './entities/lineItem';
import { formatCount } from './text';

export const LINE_KIND_LABELS: Record<LineKind, string> = {
  labor: 'Labor',
  paint: 'Paint',
  materials: 'Materials',
  prep: 'Prep',
  custom: 'Custom',
};

export const UNIT_LABELS: Record<Unit, string> = {
  hour: 'Hour',
  sqft: 'Sq ft',
  gallon: 'Gallon',
  each: 'Each',
  linearFoot: 'Linear ft',
  flat: 'Flat',
};

const UNIT_SUFFIXES: Record<Unit, string> = {
  hour: 'h',
  sqft: 'sq ft',
  gallon: 'gal',
  each: 'each',
  linearFoot: 'lin ft',
  flat: '× flat',
};

export interface LineGroup {
  /** `null` for the lines that have no section. */
  section: Section | null;
  lineItems: LineItem[];
}

/** Returns every section in order, empty ones too, and then any lines that have no section. */
export function groupLinesBySection(
  content: Pick<DocumentContent, 'sections' | 'lineItems'>,
): LineGroup[] {
  const sectionIds = new Set<string | null>(content.sections.map(section => section.id));
  const sectionGroups = content.sections.map(section => ({
    section,
    lineItems: content.lineItems.filter(line => line.sectionId === section.id),
  }));
  const ungroupedLines = content.lineItems.filter(line => !sectionIds.has(line.sectionId));
  return ungroupedLines.length === 0
    ? sectionGroups
    : [...sectionGroups, { section: null, lineItems: ungroupedLines }];
}

/** "2.25 gal", "Flat". */
export function formatQuantity(line: Pick<LineItem, 'quantity' | 'unit'>, locale: string): string {
  return line.unit === 'flat' && line.quantity === 1
    ? UNIT_LABELS.flat
    : `${formatNumber(line.quantity, locale)} ${UNIT_SUFFIXES[line.unit]}`;
}

/** "Paint walls, 2 coats". */
export function formatLineTitle(line: Pick<LineItem, 'description' | 'coatCount'>): string {
  return line.coatCount === null
    ? line.description
    : `${line.description}, ${formatCount(line.coatCount, 'coat')}`;
}

/** "Duration Home, Sea Salt, eggshell", or an empty string. */
export function formatPaintDetails(line: Pick<LineItem, 'product' | 'color' | 'sheen'>): string {
  return [line.product, line.color, line.sheen.toLowerCase()].filter(Boolean).join(', ');
}
