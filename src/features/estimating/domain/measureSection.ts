import { createId } from '../../../shared/domain/createId';
import type { Section } from '../../../shared/domain/entities/document';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import {
  isItemIncluded,
  type MeasuredItem,
  type MeasurementInput,
  type SectionMeasurement,
  type WorkItem,
} from '../../../shared/domain/entities/measurement';
import { calculateQuantity } from './calculateQuantity';

export interface SectionWithLines {
  section: Section;
  lineItems: LineItem[];
}

export function getMeasurement({ id, measurement }: Section): SectionMeasurement {
  if (!measurement) {
    throw new Error(`getMeasurement: expected section "${id}" to have a measurement, found null`);
  }
  return measurement;
}

/** Ignores the item's surface. An item without a rule has its own quantity. */
export function calculateItemQuantity(
  { quantityRule: rule, unit, quantity }: Pick<WorkItem, 'quantityRule' | 'unit' | 'quantity'>,
  input: MeasurementInput,
  sqftPerGallon: number,
): number {
  return rule ? calculateQuantity({ ...input, rule, unit, sqftPerGallon }) : quantity;
}

/** The section's items, without those whose line was deleted or moved to another section. */
export function listRemainingItems({ section, lineItems }: SectionWithLines): MeasuredItem[] {
  const { items, insertedItemIds } = getMeasurement(section);
  return items.filter(
    ({ id }) => !insertedItemIds.includes(id) || lineItems.some(line => line.measuredItemId === id),
  );
}

// Coats describe the work. "Wall paint, 2 coats" would read as twice the gallons.
function getCoatCount(item: WorkItem, input: MeasurementInput): number | null {
  return item.quantityRule?.isPerCoat && item.unit !== 'gallon'
    ? input.measurements.coatCount
    : null;
}

function createLine(item: MeasuredItem, sectionId: string): LineItem {
  const { id, quantityRule, surface, ...lineFields } = item;
  return {
    ...lineFields,
    id: createId(),
    sectionId,
    coatCount: item.coatCount ?? null,
    measuredItemId: id,
  };
}

/** Gives each item that has no line one, after the line of the item before it. */
function insertMissingLines(
  { section, lineItems }: SectionWithLines,
  items: readonly MeasuredItem[],
): LineItem[] {
  const lines = [...lineItems];
  let previousIndex = -1;
  for (const item of items) {
    const lineIndex = lines.findIndex(line => line.measuredItemId === item.id);
    if (lineIndex === -1) {
      previousIndex += 1;
      lines.splice(previousIndex, 0, createLine(item, section.id));
    } else {
      previousIndex = lineIndex;
    }
  }
  return lines;
}

/** A line that one measurement leaves out returns with its edits when a later one needs it. */
function copyLineEdits(item: MeasuredItem, lineItems: readonly LineItem[]): MeasuredItem {
  const line = lineItems.find(({ measuredItemId }) => measuredItemId === item.id);
  if (!line) {
    return item;
  }
  const { id, sectionId, measuredItemId, ...editedFields } = line;
  return { ...item, ...editedFields };
}

/**
 * Applies `input` to a section's lines. Only quantities and coat counts change, and a manual
 * line keeps both. A line is left out while its quantity is 0 or its surface is off.
 */
export function measureSection(value: SectionWithLines, input: MeasurementInput): SectionWithLines {
  const measurement = getMeasurement(value.section);
  const remainingItems = listRemainingItems(value);

  const lineItems = insertMissingLines(value, remainingItems).flatMap(line => {
    const item = remainingItems.find(({ id }) => id === line.measuredItemId);
    if (!item) {
      return line;
    }
    const quantity =
      line.isQuantityManual || !item.quantityRule
        ? line.quantity
        : calculateItemQuantity(item, input, measurement.sqftPerGallon);
    const coatCount = line.isQuantityManual ? line.coatCount : getCoatCount(item, input);
    return isItemIncluded(item, input.surfaces) && quantity > 0
      ? { ...line, quantity, coatCount }
      : [];
  });

  const insertedItemIds = measurement.items
    .filter(
      item =>
        !remainingItems.includes(item) || lineItems.some(line => line.measuredItemId === item.id),
    )
    .map(item => item.id);
  const items = measurement.items.map(item => copyLineEdits(item, value.lineItems));
  return {
    section: {
      ...value.section,
      measurement: { ...measurement, input, isMeasured: true, items, insertedItemIds },
    },
    lineItems,
  };
}
