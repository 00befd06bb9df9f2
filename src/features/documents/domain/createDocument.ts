import { addCalendarDays, type CalendarDate } from '../../../shared/domain/calendarDate';
import type { Business } from '../../../shared/domain/entities/business';
import {
  documentContentSchema,
  type Document,
  type DocumentContent,
  type DocumentKind,
  type DocumentType,
} from '../../../shared/domain/entities/document';
import { createEntityFields } from '../../../shared/domain/entities/entity';

const DAYS_UNTIL_DUE = 14;
const DAYS_VALID = 30;

type DocumentDates = Pick<DocumentContent, 'issueDate' | 'dueDate' | 'validUntil'>;

export function getDocumentType(kind: DocumentKind): DocumentType {
  return kind === 'invoice' ? 'invoice' : 'quote';
}

export function getDocumentKind(document: Pick<Document, 'type' | 'isEstimate'>): DocumentKind {
  return document.isEstimate ? 'estimate' : document.type;
}

export function createDefaultDates(kind: DocumentKind, today: CalendarDate): DocumentDates {
  return kind === 'invoice'
    ? { issueDate: today, dueDate: addCalendarDays(today, DAYS_UNTIL_DUE), validUntil: null }
    : { issueDate: today, dueDate: null, validUntil: addCalendarDays(today, DAYS_VALID) };
}

export function createEmptyContent(
  kind: DocumentKind,
  business: Business,
  today: CalendarDate,
): DocumentContent {
  return {
    ...createDefaultDates(kind, today),
    customerId: null,
    serviceAddress: '',
    currency: business.currency,
    taxLabel: business.taxLabel,
    taxRate: business.defaultTaxRate,
    discount: 0,
    discountType: 'amount',
    depositRequested: 0,
    depositType: 'amount',
    priceDisplay: business.defaultPriceDisplay,
    notes: business.defaultNotes,
    sections: [],
    lineItems: [],
    terms: [],
  };
}

/** Returns a deep copy of the editable fields, without number, status, history or links. */
export function copyContent(document: Document): DocumentContent {
  return documentContentSchema.parse(document);
}

export interface DraftFields {
  id: string;
  kind: DocumentKind;
  content: DocumentContent;
  sourceQuoteId?: string;
}

export function createDraft(fields: DraftFields, number: string, now: Date): Document {
  return {
    ...fields.content,
    ...createEntityFields(fields.id),
    type: getDocumentType(fields.kind),
    isEstimate: fields.kind === 'estimate',
    number,
    status: 'draft',
    customerSnapshot: null,
    sourceQuoteId: fields.sourceQuoteId ?? null,
    isNumberPublished: false,
    createdAt: now.toISOString(),
    sentAt: null,
    acceptedAt: null,
    declinedAt: null,
    revisedAt: null,
  };
}
