import { useCallback, useState } from 'react';
import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import { formatMoney, subtractAmount } from '../../../shared/domain/money';
import { calculateTotals } from '../../../shared/domain/totals';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useDialog } from '../../../shared/ui';
import { useDocumentAllowance } from '../../subscription';
import { convertQuote } from '../application/convertQuote';
import { markPaid } from '../application/markPaid';
import { recordPayment } from '../application/recordPayment';
import type { PaymentRequest } from '../components/detail/PaymentSheet';
import type { PaymentFields } from '../domain/createPayment';
import { useDocumentNavigation } from './useDocumentNavigation';

export interface PaymentActions {
  /** What the payment sheet should ask, or `null` while it is closed. */
  request: PaymentRequest | null;
  closeRequest: () => void;
  addPayment: () => void;
  markPaid: () => void;
  startConversion: () => Promise<void>;
}

/** The actions that may ask for a payment's details. */
export function usePaymentActions(details: DocumentDetails): PaymentActions {
  const { document, item } = details;
  const dependencies = useDependencies();
  const { choose } = useDialog();
  const runAction = useAction();
  const requestAllowance = useDocumentAllowance();
  const { openDocument } = useDocumentNavigation(details);
  const [request, setRequest] = useState<PaymentRequest | null>(null);
  const closeRequest = useCallback(() => setRequest(null), []);

  function calculateDepositDue(): number {
    return subtractAmount(calculateTotals(document).depositAmount, item.amountPaid);
  }

  function createInvoice(deposit?: PaymentFields): Promise<boolean> {
    return runAction(
      async () => openDocument(await convertQuote(dependencies, item.id, deposit)),
      'Invoice created',
    );
  }

  async function askIfDepositReceived(depositDue: number): Promise<boolean | null> {
    if (item.amountPaid > 0 || depositDue <= 0) {
      return false;
    }
    return choose({
      title: 'Did you get the deposit?',
      message: `You asked for ${formatMoney(depositDue, item.currency, dependencies.locale)}. If it came in, the invoice takes it off the balance.`,
      options: [
        { value: true, label: 'Yes, received' },
        { value: false, label: 'Not received' },
      ],
    });
  }

  async function startConversion(): Promise<void> {
    if (!(await requestAllowance())) {
      return;
    }
    const depositDue = calculateDepositDue();
    const isDepositReceived = await askIfDepositReceived(depositDue);
    if (isDepositReceived) {
      setRequest({
        item,
        title: 'Deposit received',
        submitLabel: 'Save and convert',
        initialAmount: depositDue,
        savePayment: createInvoice,
      });
    } else if (isDepositReceived === false) {
      await createInvoice();
    }
  }

  function addPayment(): void {
    const depositDue = calculateDepositDue();
    setRequest({
      item,
      title: item.type === 'quote' ? 'Add deposit' : 'Add payment',
      submitLabel: 'Save payment',
      initialAmount: depositDue > 0 ? depositDue : null,
      savePayment: fields =>
        runAction(() => recordPayment(dependencies, item.id, fields), 'Payment saved'),
    });
  }

  return {
    request,
    closeRequest,
    addPayment,
    markPaid: () =>
      setRequest({
        item,
        title: 'How was it paid?',
        submitLabel: 'Paid in full',
        initialAmount: item.balanceDue,
        isAmountFixed: true,
        savePayment: fields =>
          runAction(() => markPaid(dependencies, item.id, fields), 'Marked as paid'),
      }),
    startConversion,
  };
}
