import { createCustomer } from '../../src/features/customers/domain/customerForm';
import { createMeasuredSection } from '../../src/features/estimating/domain/createSection';
import type { SectionWithLines } from '../../src/features/estimating/domain/measureSection';
import { getBuiltInPreset } from '../../src/features/presets/domain/builtInPresets';
import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import { addCalendarDays, type CalendarDate } from '../../src/shared/domain/calendarDate';
import type { Collections } from '../../src/shared/domain/collections';
import { createDefaultBusiness } from '../../src/shared/domain/defaultBusiness';
import type { Business } from '../../src/shared/domain/entities/business';
import type { Customer } from '../../src/shared/domain/entities/customer';
import type { Document } from '../../src/shared/domain/entities/document';
import type { Measurements } from '../../src/shared/domain/entities/measurement';
import { DEFAULT_RATES, type Rates } from '../../src/shared/domain/entities/rates';
import { calculateTotals } from '../../src/shared/domain/totals';
import { createSampleDocument, createSamplePayment, type DocumentOutline } from './sampleRecords';

const EDITED_AT = '2026-01-01T00:00:00.000Z';

export const SAMPLE_BUSINESS: Business = {
  ...createDefaultBusiness('en-US'),
  updatedAt: EDITED_AT,
  name: 'True Line Painting',
  addressLines: ['204 Mill Street, Springfield'],
  phone: '555-0142',
  email: 'office@example.com',
  licenseLine: 'License 048213 · Insured',
  paymentInstructions: 'Make checks out to True Line Painting, or ask us for bank details.',
  defaultTaxRate: 8,
  defaultNotes: 'Thank you for choosing True Line Painting.',
  nextQuoteNo: 43,
  nextInvoiceNo: 28,
};

export const SAMPLE_RATES: Rates = {
  ...DEFAULT_RATES,
  updatedAt: EDITED_AT,
  laborPerHour: 60,
  paintPerGallon: 60,
};

const CLAUSES = BUILT_IN_CLAUSES.filter(({ topic }) =>
  ['scope', 'colorApproval', 'warranty', 'payment'].includes(topic),
);

function createSampleCustomer(name: string, street: string, phone: string): Customer {
  const email = `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;
  return {
    ...createCustomer(name),
    billingAddress: `${street}, Springfield`,
    phone,
    email,
    updatedAt: EDITED_AT,
  };
}

function measureWork(
  presetId: string,
  name: string,
  measurements?: Partial<Measurements>,
): SectionWithLines {
  return createMeasuredSection({
    preset: getBuiltInPreset(presetId),
    rates: SAMPLE_RATES,
    name,
    measurements,
  });
}

function chooseWallPaint(
  { section, lineItems }: SectionWithLines,
  color: string,
): SectionWithLines {
  const wallPaint = lineItems.find(line => line.kind === 'paint');
  const paint = { product: 'Premium interior', color, sheen: 'Eggshell' };
  return {
    section,
    lineItems: lineItems.map(line => (line === wallPaint ? { ...line, ...paint } : line)),
  };
}

/** A small business with a document in every status, dated relative to `today`. */
export function createSampleBusiness(today: CalendarDate): Partial<Collections> {
  const getPastDate = (dayCount: number): CalendarDate => addCalendarDays(today, -dayCount);
  const createDocument = (outline: Omit<DocumentOutline, 'clauses'>): Document =>
    createSampleDocument(SAMPLE_BUSINESS, { ...outline, clauses: CLAUSES });

  const dana = createSampleCustomer('Dana Whitfield', '18 Alder Court', '555-0117');
  const marcus = createSampleCustomer('Marcus Oyelaran', '52 Heron Way', '555-0163');
  const harbor = createSampleCustomer('Harbor Dental', '300 Front Street', '555-0188');
  const priya = createSampleCustomer('Priya Raman', '7 Larch Row', '555-0124');
  const tom = createSampleCustomer('Tom Lindqvist', '91 Birch Lane', '555-0139');
  const ines = createSampleCustomer('Ines Ferreira', '4 Orchard Close', '555-0171');

  const bedroom = chooseWallPaint(measureWork('preset-interiorRoom', 'Bedroom'), 'Sea Salt');
  const livingRoom = chooseWallPaint(
    measureWork('preset-interiorRoom', 'Living room', {
      lengthFeet: 20,
      widthFeet: 15,
      heightFeet: 9,
    }),
    'Warm White',
  );
  const cabinetJob = {
    customer: priya,
    work: [measureWork('preset-cabinets', 'Kitchen cabinets')],
  };
  const cabinetQuote = createDocument({
    ...cabinetJob,
    kind: 'quote',
    number: 'Q-0038',
    status: 'accepted',
    issueDate: getPastDate(36),
    overrides: { depositRequested: 1080 },
  });
  const paidInvoice = createDocument({
    kind: 'invoice',
    number: 'INV-0025',
    status: 'sent',
    issueDate: getPastDate(26),
    customer: tom,
    work: [measureWork('preset-deck', 'Back deck')],
  });

  return {
    business: [SAMPLE_BUSINESS],
    rates: [SAMPLE_RATES],
    customers: [dana, marcus, harbor, priya, tom, ines],
    documents: [
      createDocument({
        kind: 'quote',
        number: 'Q-0042',
        status: 'draft',
        issueDate: today,
        customer: dana,
        work: [bedroom],
      }),
      createDocument({
        kind: 'quote',
        number: 'Q-0041',
        status: 'sent',
        issueDate: getPastDate(2),
        customer: marcus,
        work: [measureWork('preset-exteriorHouse', 'Exterior')],
      }),
      createDocument({
        kind: 'invoice',
        number: 'INV-0027',
        status: 'sent',
        issueDate: getPastDate(4),
        customer: harbor,
        work: [
          measureWork('preset-trimAndDoors', 'Reception trim'),
          measureWork('preset-ceilings', 'Waiting room ceiling'),
        ],
      }),
      createDocument({
        kind: 'quote',
        number: 'Q-0040',
        status: 'accepted',
        issueDate: getPastDate(12),
        customer: ines,
        work: [livingRoom, measureWork('preset-accentWall', 'Fireplace wall')],
        overrides: { depositRequested: 25, depositType: 'percent' },
      }),
      createDocument({
        ...cabinetJob,
        kind: 'invoice',
        number: 'INV-0026',
        status: 'sent',
        issueDate: getPastDate(20),
        overrides: { depositRequested: 1080, sourceQuoteId: cabinetQuote.id },
      }),
      paidInvoice,
      createDocument({
        kind: 'estimate',
        number: 'Q-0039',
        status: 'declined',
        issueDate: getPastDate(30),
        customer: tom,
        work: [measureWork('preset-fence', 'Side fence')],
      }),
      cabinetQuote,
    ],
    payments: [
      createSamplePayment({
        documentId: cabinetQuote.id,
        amount: 1080,
        date: getPastDate(32),
        method: 'check',
      }),
      createSamplePayment({
        documentId: paidInvoice.id,
        amount: calculateTotals(paidInvoice).total,
        date: getPastDate(18),
        method: 'transfer',
      }),
    ],
  };
}
