import { BUSINESS_ID, type Business } from './entities/business';
import { createEntityFields } from './entities/entity';

const LETTER_PAPER_REGIONS = 'US CA MX PR PH CL CO CR GT PA SV VE'.split(' ');
const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

// Only a first guess for onboarding, where the painter picks from the full ISO 4217 list.
const REGION_CURRENCIES: Record<string, string> = {
  ...Object.fromEntries(EURO_REGIONS.map(region => [region, 'EUR'])),
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  MX: 'MXN',
  NZ: 'NZD',
  ZA: 'ZAR',
};

export function createDefaultBusiness(locale: string): Business {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag)) ?? 'US';
  return {
    ...createEntityFields(BUSINESS_ID),
    name: '',
    addressLines: [],
    phone: '',
    email: '',
    logoFileName: null,
    licenseLine: '',
    taxId: '',
    paymentInstructions: '',
    currency: REGION_CURRENCIES[region] ?? 'USD',
    taxLabel: region === 'US' ? 'Sales tax' : 'Tax',
    defaultTaxRate: 0,
    defaultNotes: '',
    defaultPriceDisplay: 'itemized',
    invoiceTitle: 'Invoice',
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'letter' : 'a4',
    numberPrefixQuote: 'Q-',
    numberPrefixInvoice: 'INV-',
    nextQuoteNo: 1,
    nextInvoiceNo: 1,
  };
}
