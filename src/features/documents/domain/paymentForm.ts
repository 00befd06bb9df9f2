import { z } from 'zod';
import type { CalendarDate } from '../../../shared/domain/calendarDate';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { PAYMENT_METHODS } from '../../../shared/domain/entities/payment';
import { createDecimalField, textField } from '../../../shared/domain/formFields';
import { TOTAL_LIMIT } from '../../../shared/domain/limits';
import { getCurrencyDecimals } from '../../../shared/domain/money';
import { findOverpaymentError, type PaymentFields } from './createPayment';

export type PaymentFormValues = Omit<PaymentFields, 'amount'> & { amount: string };

export function createPaymentFormSchema(
  item: DocumentListItem,
  today: CalendarDate,
  locale: string,
): z.ZodType<PaymentFields, PaymentFormValues> {
  const amountRules = {
    max: TOTAL_LIMIT,
    maxDecimals: getCurrencyDecimals(item.currency),
    isZeroAllowed: false,
  };
  return z.object({
    amount: createDecimalField(locale, amountRules).superRefine((amount, context) => {
      const message = findOverpaymentError(item, amount, locale);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    }),
    date: z.string().refine(date => date <= today, 'Choose today or an earlier date.'),
    method: z.enum(PAYMENT_METHODS),
    note: textField,
  });
}
