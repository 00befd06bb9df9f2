import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { buildLineItem, buildQuote } from '../support/builders';
import { pressButton, renderDocumentDetail } from '../support/screenDriver';
import type { RenderedApp } from '../support/renderApp';

const QUOTE = buildQuote({
  taxRate: 8,
  lineItems: [
    buildLineItem(),
    buildLineItem({
      id: 'line-2',
      description: 'Wall paint',
      quantity: 3,
      unit: 'gallon',
      unitPrice: 40,
    }),
  ],
  terms: [
    { clauseId: null, title: 'Scope', body: 'Walls only.' },
    { clauseId: null, title: 'Access', body: 'Weekdays from 8.' },
    { clauseId: null, title: 'Warranty', body: 'Two years.' },
  ],
});

defineFeature(loadFeature('test/acceptance/pdf.feature'), test => {
  test('Check 8: A document with 3 terms clauses is previewed and shared', ({
    given,
    when,
    then,
    and,
  }) => {
    let app: RenderedApp;

    given('a quote with 3 terms clauses', async () => {
      app = await renderDocumentDetail(QUOTE);
    });

    when('the painter taps Preview', async () => {
      await pressButton('Preview');
      await screen.findByLabelText('PDF Quote Q-0001 Dana Whitfield.pdf');
    });

    and('the painter taps Share', async () => {
      await pressButton('Share');
      await screen.findByText('Mark as sent?');
    });

    then('the share sheet opens with the PDF', () => {
      expect(app.services.exporter.exports).toMatchObject([
        {
          action: 'share',
          subject: 'Quote Q-0001 from True Line Painting',
          file: { name: 'Quote Q-0001 Dana Whitfield.pdf', mimeType: 'application/pdf' },
        },
      ]);
    });

    and('the PDF shows the business, customer, service address, items, totals and clauses', () => {
      const text = app.services.exporter.exports[0]!.file!.text.replace(/(\s|<[^>]*>)+/g, ' ');

      expect(text).toContain('True Line Painting 204 Mill Street, Springfield');
      expect(text).toContain('Dana Whitfield 90 Quarry Road, Springfield');
      expect(text).toContain('Service address 18 Alder Court, Springfield');
      expect(text).toContain('Paint walls 10 h $50.00 $500.00 Wall paint 3 gal $40.00 $120.00');
      expect(text).toContain('Subtotal $620.00 Sales tax 8% $49.60 Total $669.60');
      expect(text).toContain('Scope. Walls only. Access. Weekdays from 8. Warranty. Two years.');
    });
  });
});
