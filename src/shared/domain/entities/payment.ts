import { z } from 'zod';
import { calendarDateSchema, entitySchema, timestampSchema } from './entity';

export const PAYMENT_METHODS = ['cash', 'check', 'card', 'transfer', 'other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  check: 'Check',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

/** A payment is in its document's currency, and is never copied or moved to another document. */
export const paymentSchema = entitySchema.extend({
  documentId: z.string(),
  amount: z.number().positive(),
  date: calendarDateSchema,
  method: z.enum(PAYMENT_METHODS),
  note: z.string(),
  createdAt: timestampSchema,
});

export type Payment = z.infer<typeof paymentSchema>;
