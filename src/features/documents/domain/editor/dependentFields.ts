import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from '../../../../shared/domain/calendarDate';
import { formatDecimalInput, parseDecimal } from '../../../../shared/domain/decimal';
import type { Customer } from '../../../../shared/domain/entities/customer';
import type { AdjustmentType, DocumentKind } from '../../../../shared/domain/entities/document';
import { createDefaultDates } from '../createDocument';

export function getEndDateName(kind: DocumentKind): 'dueDate' | 'validUntil' {
  return kind === 'invoice' ? 'dueDate' : 'validUntil';
}

/**
 * Returns the due or valid-until date after the issue date changes. A default date keeps its
 * distance from the issue date; a chosen one stays unless `nextIssueDate` passes it.
 */
export function shiftEndDate(
  kind: DocumentKind,
  { issueDate, endDate }: { issueDate: CalendarDate; endDate: CalendarDate },
  nextIssueDate: CalendarDate,
): CalendarDate {
  const isDefault = createDefaultDates(kind, issueDate)[getEndDateName(kind)] === endDate;
  return isDefault || endDate < nextIssueDate
    ? addCalendarDays(nextIssueDate, Math.max(0, countDaysBetween(issueDate, endDate)))
    : endDate;
}

/** The service address follows the customer's billing address until it is edited. */
export function resolveServiceAddress(
  serviceAddress: string,
  previousCustomer: Customer | null,
  nextCustomer: Customer,
): string {
  const address = serviceAddress.trim();
  const isEdited = address !== '' && address !== previousCustomer?.billingAddress.trim();
  return isEdited ? serviceAddress : nextCustomer.billingAddress;
}

/** A percent sign or `currencySymbol` in `text` overrides `currentType`. */
export function inferAdjustmentType(
  text: string,
  currencySymbol: string,
  currentType: AdjustmentType,
): AdjustmentType {
  if (text.includes('%')) {
    return 'percent';
  }
  return text.includes(currencySymbol) ? 'amount' : currentType;
}

/** Returns the number in `text` without its percent or currency sign. Invalid text is unchanged. */
export function removeUnitSign(text: string, locale: string): string {
  const value = parseDecimal(text, locale);
  return value === null ? text : formatDecimalInput(value, locale);
}
