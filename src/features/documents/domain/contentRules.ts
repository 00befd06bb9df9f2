import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { DocumentContent } from '../../../shared/domain/entities/document';
import { MAX_LINE_COUNT, TOTAL_LIMIT } from '../../../shared/domain/limits';
import { formatMoney } from '../../../shared/domain/money';
import { calculateTotals, type TotalsInput } from '../../../shared/domain/totals';

/** A message for the painter, by the field that it belongs under. */
export type ContentErrors = Partial<Record<keyof DocumentContent, string>>;

type CheckedContent = TotalsInput & Pick<DocumentContent, 'issueDate' | 'dueDate' | 'validUntil'>;

type PaidState = Pick<DocumentListItem, 'amountPaid' | 'total' | 'currency'>;

/** The rules that span fields. `saved` is the stored document, or `null` before the first save. */
export function findContentErrors(
  content: CheckedContent,
  saved: PaidState | null,
  locale: string,
  totals = calculateTotals(content),
): ContentErrors {
  const errors: ContentErrors = {};

  if (content.dueDate !== null && content.dueDate < content.issueDate) {
    errors.dueDate = "The due date can't be before the issue date.";
  }
  if (content.validUntil !== null && content.validUntil < content.issueDate) {
    errors.validUntil = "The valid-until date can't be before the issue date.";
  }
  if (totals.discountAmount > totals.lineSum) {
    const lineSum = formatMoney(totals.lineSum, content.currency, locale);
    errors.discount = `The discount can't be more than the lines add up to, ${lineSum}.`;
  } else if (totals.depositAmount > totals.total) {
    const total = formatMoney(totals.total, content.currency, locale);
    errors.depositRequested = `The deposit can't be more than the total, ${total}.`;
  }
  if (content.lineItems.length > MAX_LINE_COUNT) {
    errors.lineItems = `A document can have ${MAX_LINE_COUNT} lines at most.`;
  }
  if (totals.total >= TOTAL_LIMIT) {
    const limit = formatMoney(TOTAL_LIMIT, content.currency, locale);
    errors.lineItems = `The total has to stay below ${limit}.`;
  }
  if (saved && saved.amountPaid > 0) {
    const amountPaid = formatMoney(saved.amountPaid, saved.currency, locale);
    if (content.currency !== saved.currency) {
      errors.currency = `${amountPaid} has been paid, so the currency stays ${saved.currency}.`;
    } else if (totals.total < Math.min(saved.amountPaid, saved.total)) {
      errors.lineItems = `The total can't be less than the ${amountPaid} already paid.`;
    }
  }
  return errors;
}

/** What Preview and Mark sent need beyond what Save draft does. */
export function findMissingContent(
  content: Pick<DocumentContent, 'customerId' | 'lineItems'>,
): ContentErrors {
  return {
    ...(content.customerId === null && { customerId: 'Choose a customer first.' }),
    ...(content.lineItems.length === 0 && { lineItems: 'Add at least one line first.' }),
  };
}
