import type { CalendarDate } from '../../../shared/domain/calendarDate';
import {
  getDisplayStatus,
  type DisplayStatus,
  type DocumentListItem,
} from '../../../shared/domain/documentStatus';
import type { DocumentType } from '../../../shared/domain/entities/document';
import { createSearchMatcher } from '../../../shared/domain/text';

export interface DocumentFilter {
  query: string;
  type: DocumentType | null;
  status: DisplayStatus | null;
}

export const EMPTY_FILTER: DocumentFilter = { query: '', type: null, status: null };

const STATUSES_BY_TYPE: Record<DocumentType | 'any', DisplayStatus[]> = {
  any: ['overdue', 'draft', 'sent', 'accepted', 'declined', 'converted', 'paid'],
  quote: ['draft', 'sent', 'accepted', 'declined', 'converted'],
  invoice: ['overdue', 'draft', 'sent', 'paid'],
};

export function listStatusOptions(type: DocumentType | null): DisplayStatus[] {
  return STATUSES_BY_TYPE[type ?? 'any'];
}

/** Switches a type on or off, and drops a status that the type cannot have. */
export function toggleType(filter: DocumentFilter, toggledType: DocumentType): DocumentFilter {
  const type = filter.type === toggledType ? null : toggledType;
  const status = listStatusOptions(type).find(option => option === filter.status) ?? null;
  return { ...filter, type, status };
}

/** Returns the live documents that meet every part of `filter`. */
export function filterDocuments(
  items: readonly DocumentListItem[],
  { query, type, status }: DocumentFilter,
  today: CalendarDate,
): DocumentListItem[] {
  const matchesQuery = createSearchMatcher(query);
  return items.filter(
    item =>
      !item.deleted &&
      (type === null || item.type === type) &&
      (status === null || getDisplayStatus(item, today) === status) &&
      matchesQuery(item.searchText),
  );
}
