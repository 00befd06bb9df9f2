import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import { groupLinesBySection } from '../../../../shared/domain/lineItems';
import type { EditorLists } from './editorValues';
import { createLineItem, type ParsedLineFields } from './lineFields';
import { copyPaintToMatchingLines } from './paintDetails';

// Every edit keeps the identity of the lines that it does not change, so that they skip rendering.

export function insertElement<Element>(
  array: Element[],
  index: number,
  element: Element,
): Element[] {
  return [...array.slice(0, index), element, ...array.slice(index)];
}

/** Puts `lineItems` in display order: by section, and then the lines that have none. */
export function sortLinesBySection(lists: EditorLists): EditorLists {
  return { ...lists, lineItems: groupLinesBySection(lists).flatMap(group => group.lineItems) };
}

export function removeLine(lists: EditorLists, lineId: string): EditorLists {
  return { ...lists, lineItems: lists.lineItems.filter(line => line.id !== lineId) };
}

/** Updates or adds the line. A new or moved line becomes the last of its section. */
export function saveLine(
  lists: EditorLists,
  lineId: string,
  fields: ParsedLineFields,
): EditorLists {
  const original = lists.lineItems.find(line => line.id === lineId);
  const savedLine = createLineItem(lineId, fields, original);
  const lineItems =
    original?.sectionId === savedLine.sectionId
      ? lists.lineItems.map(line => (line === original ? savedLine : line))
      : [...removeLine(lists, lineId).lineItems, savedLine];
  const shouldCopyPaint = fields.shouldCopyPaint && savedLine.kind === 'paint';
  return sortLinesBySection({
    ...lists,
    lineItems: shouldCopyPaint ? copyPaintToMatchingLines(lineItems, savedLine) : lineItems,
  });
}

/** Undoes `removeLine`. A line whose section was deleted in the meantime gets none. */
export function restoreLine(lists: EditorLists, line: LineItem, index: number): EditorLists {
  const hasSection = lists.sections.some(section => section.id === line.sectionId);
  const restoredLine = hasSection ? line : { ...line, sectionId: null };
  return sortLinesBySection({
    ...lists,
    lineItems: insertElement(lists.lineItems, index, restoredLine),
  });
}

/** Puts the lines with `orderedIds` in that order, at the indexes that they occupy. */
export function reorderLines(lists: EditorLists, orderedIds: string[]): EditorLists {
  const linesById = new Map(lists.lineItems.map(line => [line.id, line]));
  const queue = orderedIds.flatMap(id => linesById.get(id) ?? []);
  const movedLines = new Set(queue);
  return {
    ...lists,
    lineItems: lists.lineItems.map(line => (movedLines.has(line) && queue.shift()) || line),
  };
}
