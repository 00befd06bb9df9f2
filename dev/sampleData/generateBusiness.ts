import { createCustomer } from '../../src/features/customers/domain/customerForm';
import { createMeasuredSection } from '../../src/features/estimating/domain/createSection';
import type { SectionWithLines } from '../../src/features/estimating/domain/measureSection';
import { getBuiltInPreset } from '../../src/features/presets/domain/builtInPresets';
import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import { addCalendarDays, type CalendarDate } from '../../src/shared/domain/calendarDate';
import type { Collections } from '../../src/shared/domain/collections';
import { createId } from '../../src/shared/domain/createId';
import type { Customer } from '../../src/shared/domain/entities/customer';
import type { Document } from '../../src/shared/domain/entities/document';
import type { Payment } from '../../src/shared/domain/entities/payment';
import { formatDocumentNumber } from '../../src/shared/domain/numbering';
import { calculateTotals } from '../../src/shared/domain/totals';
import { SAMPLE_BUSINESS, SAMPLE_RATES } from './createSampleBusiness';
import { createSampleDocument, createSamplePayment } from './sampleRecords';

const LINE_COUNT = 10;
const CLAUSE_COUNT = 7;
const DOCUMENTS_PER_CUSTOMER = 3;
const DOCUMENTS_PER_DAY = 2;

const FIRST_NAMES =
  'Ana Björn Chloé Dev Elif Femi Grace Hugo Imani José Kai Lena Mateo Noor Owen Zoë'.split(' ');
const LAST_NAMES =
  "Abbott Brandão Chen Dubois Eze García Haddad Ito Kowalski Müller Nguyen O'Neil Patel Rossi".split(
    ' ',
  );
const STREETS = [
  'Alder Court',
  'Birch Lane',
  'Front Street',
  'Heron Way',
  'Larch Row',
  'Quarry Road',
];
const ROOM_NAMES = ['Bedroom', 'Living room', 'Kitchen', 'Hallway', 'Office', 'Dining room'];
const QUOTE_STATUSES = [
  'draft',
  'sent',
  'declined',
  'accepted',
  'accepted',
  'accepted',
  'accepted',
] as const;

export interface GenerationOptions {
  documentCount: number;
  seed: number;
}

/** A Lehmer generator: the same seed gives the same business, apart from its ids. */
class Random {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(seed) % 2_147_483_646) + 1;
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return min + (this.state % (max - min + 1));
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.pickInteger(0, elements.length - 1)] as Element;
  }
}

function generateCustomer(random: Random): Customer {
  return {
    ...createCustomer(`${random.pickElement(FIRST_NAMES)} ${random.pickElement(LAST_NAMES)}`),
    billingAddress: `${random.pickInteger(1, 999)} ${random.pickElement(STREETS)}, Springfield`,
    phone: `555-${random.pickInteger(1000, 9999)}`,
    updatedAt: SAMPLE_BUSINESS.updatedAt,
  };
}

/** One measured room, filled up to `LINE_COUNT` lines with typed ones. */
function generateRoom(random: Random): SectionWithLines {
  const { section, lineItems } = createMeasuredSection({
    preset: getBuiltInPreset('preset-interiorRoom'),
    rates: SAMPLE_RATES,
    name: random.pickElement(ROOM_NAMES),
    measurements: { lengthFeet: random.pickInteger(8, 30), widthFeet: random.pickInteger(8, 20) },
  });
  const typedLines = Array.from({ length: LINE_COUNT }, () => ({
    ...random.pickElement(lineItems),
    id: createId(),
    description: `Extra work in the ${random.pickElement(ROOM_NAMES).toLowerCase()}`,
    quantity: random.pickInteger(1, 40) / 4,
    measuredItemId: null,
  }));
  return { section, lineItems: [...lineItems, ...typedLines].slice(0, LINE_COUNT) };
}

/** Jobs up to `today`: a quote each, most of them converted, and most of those invoices paid. */
export function generateBusiness(
  { documentCount, seed }: GenerationOptions,
  today: CalendarDate,
): Partial<Collections> {
  const random = new Random(seed);
  const customers = Array.from({ length: Math.ceil(documentCount / DOCUMENTS_PER_CUSTOMER) }, () =>
    generateCustomer(random),
  );
  const business = { ...SAMPLE_BUSINESS, nextQuoteNo: 1, nextInvoiceNo: 1 };
  const documents: Document[] = [];
  const payments: Payment[] = [];

  while (documents.length < documentCount) {
    const firstClauseIndex = random.pickInteger(0, BUILT_IN_CLAUSES.length - CLAUSE_COUNT);
    const job = {
      issueDate: addCalendarDays(
        today,
        -Math.ceil((documentCount - documents.length) / DOCUMENTS_PER_DAY),
      ),
      customer: random.pickElement(customers),
      work: [generateRoom(random)],
      clauses: BUILT_IN_CLAUSES.slice(firstClauseIndex, firstClauseIndex + CLAUSE_COUNT),
    };
    const quoteNumber = formatDocumentNumber(business.numberPrefixQuote, business.nextQuoteNo++);
    const quote = createSampleDocument(business, {
      ...job,
      kind: 'quote',
      number: quoteNumber,
      status: random.pickElement(QUOTE_STATUSES),
    });
    documents.push(quote);
    if (
      quote.status !== 'accepted' ||
      documents.length === documentCount ||
      random.pickInteger(1, 5) === 1
    ) {
      continue;
    }
    const number = formatDocumentNumber(business.numberPrefixInvoice, business.nextInvoiceNo++);
    const invoice = createSampleDocument(business, {
      ...job,
      kind: 'invoice',
      number,
      status: 'sent',
      overrides: { sourceQuoteId: quote.id },
    });
    documents.push(invoice);
    if (random.pickInteger(1, 5) > 1) {
      const amount = calculateTotals(invoice).total;
      payments.push(
        createSamplePayment({
          documentId: invoice.id,
          amount,
          date: job.issueDate,
          method: 'check',
        }),
      );
    }
  }
  return { business: [business], rates: [SAMPLE_RATES], customers, documents, payments };
}
