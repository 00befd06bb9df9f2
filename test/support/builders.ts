import { createDefaultBusiness } from '../../src/shared/domain/defaultBusiness';
import { DocumentIndex } from '../../src/shared/domain/DocumentIndex';
import type { DocumentListItem } from '../../src/shared/domain/documentStatus';
import { summarizeDocument } from '../../src/shared/domain/documentSummary';
import type { Business } from '../../src/shared/domain/entities/business';
import type { Customer } from '../../src/shared/domain/entities/customer';
import {
  documentContentSchema,
  type Document,
  type DocumentContent,
} from '../../src/shared/domain/entities/document';
import type { LineItem } from '../../src/shared/domain/entities/lineItem';
import type { Payment } from '../../src/shared/domain/entities/payment';

const TIMESTAMP = '2027-01-05T12:00:00.000Z';

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    ...createDefaultBusiness('en-US'),
    name: 'True Line Painting',
    addressLines: ['204 Mill Street, Springfield'],
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: 'customer-1',
    name: 'Dana Whitfield',
    billingAddress: '90 Quarry Road, Springfield',
    phone: '',
    email: '',
    archived: false,
    deleted: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** 10 hours at 50, taxable. */
export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    id: 'line-1',
    sectionId: null,
    kind: 'labor',
    description: 'Paint walls',
    quantity: 10,
    unit: 'hour',
    unitPrice: 50,
    taxable: true,
    product: '',
    color: '',
    sheen: '',
    coatCount: null,
    measuredItemId: null,
    isQuantityManual: false,
    ...overrides,
  };
}

/** A draft for `buildCustomer()` with one line, no tax and a total of 500. */
export function buildQuote(overrides: Partial<Document> = {}): Document {
  return {
    id: 'quote-1',
    type: 'quote',
    isEstimate: false,
    number: 'Q-0001',
    status: 'draft',
    customerId: 'customer-1',
    customerSnapshot: null,
    serviceAddress: '18 Alder Court, Springfield',
    issueDate: '2027-01-05',
    dueDate: null,
    validUntil: '2027-02-04',
    currency: 'USD',
    taxLabel: 'Sales tax',
    taxRate: 0,
    discount: 0,
    discountType: 'amount',
    depositRequested: 0,
    depositType: 'amount',
    priceDisplay: 'itemized',
    notes: '',
    sections: [],
    lineItems: [buildLineItem()],
    terms: [],
    sourceQuoteId: null,
    isNumberPublished: false,
    createdAt: TIMESTAMP,
    sentAt: null,
    acceptedAt: null,
    declinedAt: null,
    revisedAt: null,
    deleted: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildInvoice(overrides: Partial<Document> = {}): Document {
  return buildQuote({
    id: 'invoice-1',
    type: 'invoice',
    number: 'INV-0001',
    dueDate: '2027-01-19',
    validUntil: null,
    ...overrides,
  });
}

export function buildContent(overrides: Partial<DocumentContent> = {}): DocumentContent {
  return documentContentSchema.parse(buildQuote(overrides));
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    documentId: 'invoice-1',
    amount: 100,
    date: '2027-01-06',
    method: 'check',
    note: '',
    createdAt: TIMESTAMP,
    deleted: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildIndex(
  documents: Document[],
  payments: Payment[] = [],
  customers: Customer[] = [buildCustomer()],
): DocumentIndex {
  const index = new DocumentIndex();
  customers.forEach(customer => index.setCustomer(customer));
  payments.forEach(payment => index.setPayment(payment));
  documents.forEach(document => index.setSummary(summarizeDocument(document)));
  return index;
}

export function buildListItem(document: Document, payments: Payment[] = []): DocumentListItem {
  return buildIndex([document], payments).findItem(document.id)!;
}
