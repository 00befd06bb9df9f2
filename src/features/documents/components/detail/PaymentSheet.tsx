import { zodResolver } from '@hookform/resolvers/zod';
import { memo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { formatDecimalInput } from '../../../../shared/domain/decimal';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { PAYMENT_METHOD_LABELS, PAYMENT_METHODS } from '../../../../shared/domain/entities/payment';
import { formatMoney, getCurrencySymbol } from '../../../../shared/domain/money';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useToday } from '../../../../shared/infrastructure/useToday';
import {
  Button,
  Columns,
  FormDateField,
  FormDecimalField,
  FormSegmentedControl,
  FormTextField,
  Sheet,
} from '../../../../shared/ui';
import type { PaymentFields } from '../../domain/createPayment';
import { createPaymentFormSchema } from '../../domain/paymentForm';

const METHOD_OPTIONS = PAYMENT_METHODS.map(value => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

export interface PaymentRequest {
  /** As it was when the sheet opened, so that the closing sheet does not show the new balance. */
  item: DocumentListItem;
  title: string;
  submitLabel: string;
  initialAmount: number | null;
  isAmountFixed?: boolean;
  /** Resolves true when the payment was saved. */
  savePayment: (fields: PaymentFields) => Promise<boolean>;
}

interface PaymentSheetProps {
  request: PaymentRequest;
  onClose: () => void;
}

function PaymentSheetContent({ request, onClose }: PaymentSheetProps): ReactElement {
  const { item } = request;
  const { locale } = useDependencies();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPaymentFormSchema(item, today, locale)),
    defaultValues: {
      amount:
        request.initialAmount === null ? '' : formatDecimalInput(request.initialAmount, locale),
      date: today,
      method: 'check' as const,
      note: '',
    },
  });

  async function submitPayment(fields: PaymentFields): Promise<void> {
    if (await request.savePayment(fields)) {
      onClose();
    }
  }

  return (
    <Sheet
      title={request.title}
      subtitle={`${formatMoney(item.balanceDue, item.currency, locale)} left on ${item.number}`}
      hasUnsavedChanges={Boolean(formState.dirtyFields.amount || formState.dirtyFields.note)}
      onClose={onClose}
      footer={<Button label={request.submitLabel} onPress={handleSubmit(submitPayment)} />}
    >
      <FormSegmentedControl
        control={control}
        name="method"
        label="Paid by"
        options={METHOD_OPTIONS}
      />
      <Columns minColumnWidth={150}>
        {!request.isAmountFixed && (
          <FormDecimalField
            control={control}
            name="amount"
            label="Amount"
            prefix={getCurrencySymbol(item.currency, locale)}
          />
        )}
        <FormDateField control={control} name="date" label="Received on" />
      </Columns>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Check number, for example"
      />
    </Sheet>
  );
}

export const PaymentSheet = memo(PaymentSheetContent);
