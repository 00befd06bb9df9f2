import { formatDate } from '../../../shared/domain/calendarDate';
import { formatNumber } from '../../../shared/domain/decimal';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { AdjustmentType, Document } from '../../../shared/domain/entities/document';
import { PAYMENT_METHOD_LABELS, type Payment } from '../../../shared/domain/entities/payment';
import { formatMoney } from '../../../shared/domain/money';
import { calculateTotals } from '../../../shared/domain/totals';

export interface AmountRow {
  label: string;
  amount: string;
  emphasis?: 'total' | 'balance';
}

function formatLabel(name: string, value: number, type: AdjustmentType, locale: string): string {
  return type === 'percent' ? `${name} ${formatNumber(value, locale)}%` : name;
}

export function listTotalRows(
  document: Document,
  { amountPaid, balanceDue }: DocumentListItem,
  locale: string,
): AmountRow[] {
  const totals = calculateTotals(document);
  const isInvoice = document.type === 'invoice';
  const rows: AmountRow[] = [];
  function addRow(label: string, amount: number, emphasis?: AmountRow['emphasis']): void {
    rows.push({ label, amount: formatMoney(amount, document.currency, locale), emphasis });
  }

  if (totals.discountAmount > 0) {
    addRow('Before discount', totals.lineSum);
    const label = formatLabel('Discount', document.discount, document.discountType, locale);
    addRow(label, -totals.discountAmount);
  }
  if (document.taxRate > 0) {
    addRow('Subtotal', totals.subtotal);
    addRow(
      formatLabel(document.taxLabel || 'Tax', document.taxRate, 'percent', locale),
      totals.tax,
    );
  }
  addRow('Total', totals.total, 'total');

  if (amountPaid > 0) {
    addRow('Payments', -amountPaid);
  } else if (totals.depositAmount > 0) {
    const { depositRequested, depositType } = document;
    const label = formatLabel('Deposit requested', depositRequested, depositType, locale);
    addRow(label, totals.depositAmount);
    addRow('Balance after deposit', totals.balanceAfterDeposit, isInvoice ? undefined : 'balance');
  }
  if (isInvoice || amountPaid > 0) {
    addRow(isInvoice ? 'Balance due' : 'Balance after deposit', balanceDue, 'balance');
  }
  return rows;
}

/** A payment's note is the painter's own, and is not printed. */
export function listPaymentRows(
  payments: readonly Payment[],
  currency: string,
  locale: string,
): AmountRow[] {
  return payments.map(({ date, method, amount }) => ({
    label: `${formatDate(date, locale)} · ${PAYMENT_METHOD_LABELS[method]}`,
    amount: formatMoney(amount, currency, locale),
  }));
}

export function createHeadlineAmount(item: DocumentListItem, locale: string): AmountRow {
  const isBalanceShown = item.type === 'invoice' && item.status !== 'paid';
  return {
    label: isBalanceShown ? 'Balance due' : 'Total',
    amount: formatMoney(isBalanceShown ? item.balanceDue : item.total, item.currency, locale),
  };
}
