import { buildQuote } from '../../../../test/support/builders';
import { renderPlainText } from './documentRendering';

test.each(['2027-01-08T00:05', '2027-01-08T23:55'])(
  'a revision at %s local time prints that day',
  async localTime => {
    const quote = buildQuote({ status: 'sent', revisedAt: new Date(localTime).toISOString() });

    expect(await renderPlainText(quote)).toContain('Issued Jan 5, 2027 Revised Jan 8, 2027');
  },
);
