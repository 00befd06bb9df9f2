import { createId } from '../../../shared/domain/createId';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { createEntityFields } from '../../../shared/domain/entities/entity';
import type { Payment } from '../../../shared/domain/entities/payment';
import { UserFacingError } from '../../../shared/domain/errors';
import { formatMoney } from '../../../shared/domain/money';
import { compareStrings } from '../../../shared/domain/ordering';
import { assertActionAllowed } from './documentActions';

export type PaymentFields = Pick<Payment, 'amount' | 'date' | 'method' | 'note'>;

export function findOverpaymentError(
  item: DocumentListItem,
  amount: number,
  locale: string,
): string | null {
  return amount > item.balanceDue
    ? `That's more than the ${formatMoney(item.balanceDue, item.currency, locale)} still due.`
    : null;
}

export function createPayment(
  item: DocumentListItem,
  fields: PaymentFields,
  now: Date,
  locale: string,
): Payment {
  assertActionAllowed('recordPayment', item);
  const overpaymentError = findOverpaymentError(item, fields.amount, locale);
  if (overpaymentError) {
    throw new UserFacingError(
      `createPayment: amount ${fields.amount} exceeds balanceDue ${item.balanceDue}`,
      overpaymentError,
    );
  }
  return {
    ...fields,
    ...createEntityFields(createId()),
    documentId: item.id,
    createdAt: now.toISOString(),
  };
}

/** The payment that made an invoice paid, which undoing Paid removes: the last one recorded. */
export function findLastRecordedPayment(payments: readonly Payment[]): Payment | undefined {
  return [...payments].sort((left, right) => compareStrings(left.createdAt, right.createdAt)).pop();
}
