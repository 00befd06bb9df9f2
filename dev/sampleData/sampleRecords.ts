import {
  createDraft,
  createEmptyContent,
} from '../../src/features/documents/domain/createDocument';
import { createCustomerSnapshot } from '../../src/features/documents/domain/reviseDocument';
import type { SectionWithLines } from '../../src/features/estimating/domain/measureSection';
import {
  addCalendarDays,
  parseCalendarDate,
  type CalendarDate,
} from '../../src/shared/domain/calendarDate';
import { createId } from '../../src/shared/domain/createId';
import type { Business } from '../../src/shared/domain/entities/business';
import type { TermsClause } from '../../src/shared/domain/entities/clause';
import type { Customer } from '../../src/shared/domain/entities/customer';
import type { Document, DocumentKind } from '../../src/shared/domain/entities/document';
import type { Payment } from '../../src/shared/domain/entities/payment';

export interface DocumentOutline {
  kind: DocumentKind;
  number: string;
  status: Document['status'];
  issueDate: CalendarDate;
  customer: Customer;
  work: SectionWithLines[];
  clauses: readonly TermsClause[];
  overrides?: Partial<Document>;
}

function toTimestamp(date: CalendarDate): string {
  return parseCalendarDate(date).toISOString();
}

/** A document that was sent on its issue date and answered two days later. */
export function createSampleDocument(business: Business, outline: DocumentOutline): Document {
  const { kind, number, status, issueDate, customer, work, clauses } = outline;
  const content = {
    ...createEmptyContent(kind, business, issueDate),
    customerId: customer.id,
    serviceAddress: customer.billingAddress,
    sections: work.map(({ section }) => section),
    lineItems: work.flatMap(({ lineItems }) => lineItems),
    terms: clauses.map(({ id, title, body }) => ({ clauseId: id, title, body })),
  };
  const draft = createDraft(
    { id: createId(), kind, content },
    number,
    parseCalendarDate(issueDate),
  );
  const isSent = status !== 'draft';
  const answeredAt = toTimestamp(addCalendarDays(issueDate, 2));
  return {
    ...draft,
    status,
    updatedAt: draft.createdAt,
    customerSnapshot: isSent ? createCustomerSnapshot(customer) : null,
    isNumberPublished: isSent,
    sentAt: isSent ? draft.createdAt : null,
    acceptedAt: status === 'accepted' ? answeredAt : null,
    declinedAt: status === 'declined' ? answeredAt : null,
    ...outline.overrides,
  };
}

export function createSamplePayment(
  fields: Pick<Payment, 'documentId' | 'amount' | 'date' | 'method'>,
): Payment {
  const createdAt = toTimestamp(addCalendarDays(fields.date, 1));
  return { ...fields, id: createId(), note: '', createdAt, updatedAt: createdAt, deleted: false };
}
