import Papa from 'papaparse';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import {
  getDisplayStatus,
  STATUS_LABELS,
  type DocumentListItem,
} from '../../../shared/domain/documentStatus';
import { PAYMENT_METHOD_LABELS } from '../../../shared/domain/entities/payment';
import { subtractAmount } from '../../../shared/domain/money';
import type { ReportInvoice, ReportPayment } from './report';

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's default pattern misses a cell that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

/** Each column's header and the function that reads its cell. */
type Columns<Row> = Record<string, (row: Row) => string | number | null>;

function formatCsv<Row>(rows: readonly Row[], columns: Columns<Row>): string {
  const cellGetters = Object.values(columns);
  const data = rows.map(row => cellGetters.map(getCell => getCell(row)));
  const csv = Papa.unparse(
    { fields: Object.keys(columns), data },
    { escapeFormulae: FORMULA_PREFIX, quotes: (cell: unknown) => typeof cell === 'string' },
  );
  return BYTE_ORDER_MARK + csv;
}

export function formatInvoiceCsv(invoices: readonly ReportInvoice[], today: CalendarDate): string {
  return formatCsv(invoices, {
    Invoice: invoice => invoice.number,
    'Issue date': invoice => invoice.issueDate,
    'Due date': invoice => invoice.dueDate,
    Customer: invoice => invoice.customerName,
    Status: invoice => STATUS_LABELS[getDisplayStatus(invoice, today)],
    Currency: invoice => invoice.currency,
    Subtotal: invoice => subtractAmount(invoice.total, invoice.tax),
    Tax: invoice => invoice.tax,
    Total: invoice => invoice.total,
    'Paid to date': invoice => invoice.amountPaid,
    'Balance due': invoice => invoice.balanceDue,
    Quote: invoice => invoice.quoteNumber,
  });
}

function describeDocumentState(item: DocumentListItem | null): string | null {
  if (item === null) {
    return 'Document not found';
  }
  return item.deleted ? 'Document deleted' : null;
}

export function formatPaymentCsv(payments: readonly ReportPayment[]): string {
  return formatCsv(payments, {
    Date: payment => payment.date,
    Customer: payment => payment.item?.customerName ?? null,
    Currency: payment => payment.currency,
    Amount: payment => payment.amount,
    Method: payment => PAYMENT_METHOD_LABELS[payment.method],
    Invoice: payment => payment.invoiceNumber,
    'Deposit on quote': ({ item }) => (item?.type === 'quote' ? item.number : null),
    Note: payment => payment.note,
    Remark: payment => describeDocumentState(payment.item),
  });
}
