import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import type { Document } from '../../src/shared/domain/entities/document';
import type { LineItem } from '../../src/shared/domain/entities/lineItem';
import { buildBusiness, buildLineItem, buildQuote } from './builders';

export const LETTERHEAD_BUSINESS = buildBusiness({
  phone: '555-0142',
  email: 'office@example.com',
  licenseLine: 'License 000000 · Insured',
  paymentInstructions: 'Checks to True Line Painting, or by transfer to office@example.com.',
});

const CLAUSES = BUILT_IN_CLAUSES.map(({ id, title, body }) => ({ clauseId: id, title, body }));

const BEDROOM_LINES: Partial<LineItem>[] = [
  { description: 'Protect, patch and sand', quantity: 2, unitPrice: 50 },
  { description: 'Paint walls', coatCount: 2, quantity: 5, unitPrice: 60 },
  { description: 'Paint baseboards and door', quantity: 3, unitPrice: 60 },
  {
    description: 'Wall paint',
    quantity: 2.25,
    unit: 'gallon',
    unitPrice: 60,
    product: 'Duration Home',
    color: 'Sea Salt',
    sheen: 'Eggshell',
  },
  { description: 'Tape, plastic and filler', quantity: 1, unit: 'flat', unitPrice: 35 },
];

function buildRooms(names: string[]): Pick<Document, 'sections' | 'lineItems'> {
  return {
    sections: names.map(name => ({ id: name, name, measurement: null })),
    lineItems: names.flatMap(name =>
      BEDROOM_LINES.map((line, index) =>
        buildLineItem({ ...line, id: `${name}-${index}`, sectionId: name }),
      ),
    ),
  };
}

/** A section of five lines for 750.00 in each room, 8% tax, a note and three clauses. */
export function buildRoomQuote(roomNames: string[], overrides: Partial<Document> = {}): Document {
  return buildQuote({
    ...buildRooms(roomNames),
    taxRate: 8,
    notes: 'We can start the week of January 25. Allow two working days.',
    terms: CLAUSES.slice(0, 3),
    ...overrides,
  });
}

export const LONG_LINE_ROWS = Array.from({ length: 90 }, (_, index) => `Step ${index + 1} of 90`);

/** 60 lines in 12 rooms, one of them 90 rows long, and all 14 built-in clauses. */
export function buildLongQuote(overrides: Partial<Document> = {}): Document {
  const roomNames = Array.from({ length: 12 }, (_, index) => `Room ${index + 1}`);
  const quote = buildRoomQuote(roomNames, { terms: CLAUSES, ...overrides });
  const lineItems = quote.lineItems.map((line, index) =>
    index === 12 ? { ...line, description: LONG_LINE_ROWS.join('\n') } : line,
  );
  return { ...quote, lineItems };
}
