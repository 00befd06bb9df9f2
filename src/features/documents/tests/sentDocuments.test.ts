import { buildBusiness, buildCustomer, buildQuote } from '../../../../test/support/builders';
import { createTestDependencies } from '../../../../test/support/store';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import { createMeasuredSection } from '../../estimating/domain/createSection';
import { getBuiltInPreset } from '../../presets/domain/builtInPresets';
import { BUILT_IN_CLAUSES } from '../../terms/domain/builtInClauses';
import { markSent } from '../application/markSent';

const preset = getBuiltInPreset('preset-ceilings');
const clause = BUILT_IN_CLAUSES[0]!;

async function readSentQuote(store: RecordStore) {
  const { document, item } = await loadDocumentDetails(store, 'quote-1');
  return { document, total: item.total, customerName: item.customerName };
}

test.each<[string, (store: RecordStore) => Promise<void>]>([
  ['rates', store => store.saveRecord('rates', { ...DEFAULT_RATES, laborPerHour: 99 })],
  ['the currency', store => store.saveRecord('business', buildBusiness({ currency: 'EUR' }))],
  [
    'the tax',
    store => store.saveRecord('business', buildBusiness({ taxLabel: 'VAT', defaultTaxRate: 20 })),
  ],
  [
    'the customer',
    store =>
      store.saveRecord(
        'customers',
        buildCustomer({ name: 'Dana Reyes', billingAddress: 'Elsewhere' }),
      ),
  ],
  ['its preset', store => store.saveRecord('presets', { ...preset, items: [] })],
  ['its clause', store => store.saveRecord('clauses', { ...clause, body: 'New wording' })],
])('editing %s changes no sent document', async (_, applyEdit) => {
  const { section, lineItems } = createMeasuredSection({ preset, rates: DEFAULT_RATES });
  const terms = [{ clauseId: clause.id, title: clause.title, body: clause.body }];
  const dependencies = await createTestDependencies({
    customers: [buildCustomer()],
    documents: [buildQuote({ sections: [section], lineItems, terms, taxRate: 8 })],
  });
  await markSent(dependencies, 'quote-1');
  const expected = await readSentQuote(dependencies.store);

  await applyEdit(dependencies.store);

  expect(await readSentQuote(dependencies.store)).toEqual(expected);
});
