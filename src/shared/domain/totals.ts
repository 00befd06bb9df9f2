import Big from 'big.js';
import type { AdjustmentType } from './entities/document';
import type { LineItem } from './entities/lineItem';
import { roundMoney } from './money';

type PricedLine = Pick<LineItem, 'quantity' | 'unitPrice'>;

export interface TotalsInput {
  lineItems: readonly (PricedLine & Pick<LineItem, 'taxable'>)[];
  discount: number;
  discountType?: AdjustmentType;
  taxRate: number;
  depositRequested: number;
  depositType?: AdjustmentType;
  currency: string;
}

export interface Totals {
  /** The sum of the line totals, before the discount. */
  lineSum: number;
  discountAmount: number;
  subtotal: number;
  tax: number;
  total: number;
  depositAmount: number;
  balanceAfterDeposit: number;
}

const ZERO = new Big(0);

function sumLines(lines: readonly PricedLine[], currency: string): Big {
  return lines.reduce(
    (sum, line) => sum.plus(roundMoney(new Big(line.quantity).times(line.unitPrice), currency)),
    ZERO,
  );
}

function resolveAdjustment(value: number, type: AdjustmentType | undefined, base: Big): Big {
  return type === 'percent' ? base.times(value).div(100) : new Big(value);
}

export function calculateLineTotal(line: PricedLine, currency: string): number {
  return sumLines([line], currency).toNumber();
}

export function calculateLineSum(lines: readonly PricedLine[], currency: string): number {
  return sumLines(lines, currency).toNumber();
}

/** Rounds each line total first and the tax once. The discount is pro-rated to the taxable share. */
export function calculateTotals(input: TotalsInput): Totals {
  const { lineItems, currency } = input;
  const taxableLines = lineItems.filter(line => line.taxable);
  const untaxedLines = lineItems.filter(line => !line.taxable);
  const taxableSum = sumLines(taxableLines, currency);
  const lineSum = taxableSum.plus(sumLines(untaxedLines, currency));
  const discount = roundMoney(
    resolveAdjustment(input.discount, input.discountType, lineSum),
    currency,
  );
  const subtotal = lineSum.minus(discount);
  const tax = lineSum.eq(0)
    ? ZERO
    : roundMoney(taxableSum.times(subtotal).times(input.taxRate).div(lineSum.times(100)), currency);
  const total = subtotal.plus(tax);
  const deposit = roundMoney(
    resolveAdjustment(input.depositRequested, input.depositType, total),
    currency,
  );
  return {
    lineSum: lineSum.toNumber(),
    discountAmount: discount.toNumber(),
    subtotal: subtotal.toNumber(),
    tax: tax.toNumber(),
    total: total.toNumber(),
    depositAmount: deposit.toNumber(),
    balanceAfterDeposit: total.minus(deposit).toNumber(),
  };
}
