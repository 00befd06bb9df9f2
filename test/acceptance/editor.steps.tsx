import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { BUILT_IN_CLAUSES } from '../../src/features/terms';
import { buildBusiness, buildQuote } from '../support/builders';
import {
  addLine,
  openNewEditor,
  openSavedEditor,
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderEditor,
  saveDraft,
  typeInto,
  waitForTotal,
} from '../support/screenDriver';

defineFeature(loadFeature('test/acceptance/editor.feature'), test => {
  test('Check 2: A quote adds up its lines and tax', ({ given, when, and, then }) => {
    const addLinePattern = /^adds a taxable (\w+) line of (\d+) at (\d+)$/;
    const addTaxableLine = (kind: 'Labor' | 'Paint', quantity: string, price: string) =>
      addLine({ kind, description: `${kind} for the hallway`, quantity, price });

    given('the business has a tax rate of 8%', () =>
      renderAppWithRecords({
        business: [buildBusiness({ taxLabel: 'Sales tax', defaultTaxRate: 8 })],
      }),
    );

    when('the painter starts a quote', () => openNewEditor('Quote'));

    and(addLinePattern, addTaxableLine);

    and(addLinePattern, addTaxableLine);

    then('the subtotal is $620.00, the tax $49.60 and the total $669.60', async () => {
      await waitForTotal('$669.60');
      expect(screen.getByText('Subtotal $620.00')).toBeOnTheScreen();
      expect(screen.getByText('Sales tax 8% $49.60')).toBeOnTheScreen();
    });
  });

  test('Check 12: An issued quote keeps its wording of a clause', ({ given, when, and, then }) => {
    given('a quote with a library clause was marked sent', async () => {
      const clause = {
        ...BUILT_IN_CLAUSES[0]!,
        title: 'Closets',
        body: 'Closets are not included.',
      };
      await renderEditor(buildQuote(), { clauses: [clause] });
      await pressLabel('Add from library');
      await pressLabel('Closets');
      await pressLabel('Done');
      await saveDraft();
      await pressLabel('Mark sent');
      await screen.findByLabelText('Declined');
      await pressLabel('Back');
    });

    when('the painter changes that clause in the Terms tab', async () => {
      await pressText('Terms');
      await pressLabel('Closets');
      await typeInto('Wording', 'Closets are included.');
      await pressLabel(/^Save/);
      await screen.findByText('Closets are included.');
    });

    and('reopens the quote', async () => {
      await pressText('Documents');
      await openSavedEditor('Q-0001');
    });

    then('the quote has the original wording', () => {
      expect(screen.getByText('Closets are not included.')).toBeOnTheScreen();
    });
  });
});
