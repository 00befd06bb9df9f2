import Papa from 'papaparse';
import {
  buildCustomer,
  buildInvoice,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { createTestDependencies } from '../../../../test/support/store';
import type { Collections } from '../../../shared/domain/collections';
import { loadLedger } from '../application/loadLedger';
import { shareReportCsv, type ReportTable } from '../application/shareReportCsv';
import { createReport } from '../domain/report';
import { getPeriod } from '../domain/reportPeriod';

const CONVERTED_JOB = {
  documents: [
    buildQuote({ status: 'accepted' }),
    buildInvoice({ status: 'sent', taxRate: 8.25, sourceQuoteId: 'quote-1' }),
  ],
  payments: [
    buildPayment({ id: 'payment-2', amount: 40.5, date: '2027-02-01', method: 'cash' }),
    buildPayment({ documentId: 'quote-1', note: 'No. 1042' }),
  ],
};

async function shareCsv(table: ReportTable, records: Partial<Collections> = {}) {
  const dependencies = await createTestDependencies({
    customers: [buildCustomer()],
    ...CONVERTED_JOB,
    ...records,
  });
  const report = createReport(await loadLedger(dependencies), getPeriod('quarter', '2027-01-01'));
  await shareReportCsv(dependencies, report, table);
  return dependencies.exporter.exports[0]!.file!;
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

test('the file is named after its table and period', async () => {
  expect(await shareCsv('invoices')).toMatchObject({
    name: 'Invoices 2027-Q1.csv',
    mimeType: 'text/csv',
  });
});

test('the invoice file has a row for each invoice, with amounts as numbers', async () => {
  expect((await shareCsv('invoices')).text.trim().split('\r\n')).toEqual([
    '"Invoice","Issue date","Due date","Customer","Status","Currency","Subtotal","Tax","Total","Paid to date","Balance due","Quote"',
    '"INV-0001","2027-01-05","2027-01-19","Dana Whitfield","Overdue","USD",500,41.25,541.25,140.5,400.75,"Q-0001"',
  ]);
});

test('the payment file lists each payment once, by date', async () => {
  expect((await shareCsv('payments')).text.trim().split('\r\n')).toEqual([
    '"Date","Customer","Currency","Amount","Method","Invoice","Deposit on quote","Note","Remark"',
    '"2027-01-06","Dana Whitfield","USD",100,"Check","INV-0001","Q-0001","No. 1042",',
    '"2027-02-01","Dana Whitfield","USD",40.5,"Cash","INV-0001",,"",',
  ]);
});

test("a deleted document's payment says so", async () => {
  const { text } = await shareCsv('payments', {
    documents: [buildInvoice({ deleted: true })],
    payments: [buildPayment()],
  });

  expect(parseRows(text)).toMatchObject([{ Amount: '100', Remark: 'Document deleted' }]);
});

test('the file starts with the UTF-8 byte order mark that Excel needs', async () => {
  const { bytes } = await shareCsv('invoices');

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('accents, commas and quotation marks are kept', async () => {
  const customers = [buildCustomer({ name: 'Zoë "Z" Müller, Jr.' })];

  const { text } = await shareCsv('invoices', { customers });

  expect(parseRows(text)).toMatchObject([{ Customer: 'Zoë "Z" Müller, Jr.' }]);
});

test.each(['=1+1', '+1 555 0142', '-20 off', '@dana', '\t=1', '\r=1', '=1+1\nsecond line'])(
  'the cell %j stays text',
  async note => {
    const { text } = await shareCsv('payments', { payments: [buildPayment({ note })] });

    expect(text).toContain(`,"'${note}",`);
  },
);

test('a negative balance stays a number', async () => {
  const { text } = await shareCsv('invoices', { payments: [buildPayment({ amount: 600 })] });

  expect(text).toContain(',600,-58.75,');
});
