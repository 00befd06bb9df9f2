import { useMutation } from '@tanstack/react-query';
import { getUserMessage } from '../../../shared/domain/errors';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { purchasePro } from '../application/purchasePro';
import { restorePurchases } from '../application/restorePurchases';

export const STORE_ERROR_MESSAGE = "The store didn't answer. Please try again.";

const OPERATIONS = { purchase: purchasePro, restore: restorePurchases };

type Operation = keyof typeof OPERATIONS;
type Outcome = Awaited<ReturnType<(typeof OPERATIONS)[Operation]>>;

interface BillingNotice {
  tone: 'info' | 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

const OUTCOME_NOTICES: Record<Outcome, BillingNotice> = {
  purchased: { tone: 'success', message: 'Thank you for subscribing.' },
  restored: { tone: 'success', message: 'Your Pro subscription is restored.' },
  pending: {
    tone: 'info',
    message: 'Your purchase is waiting for approval or payment. Pro turns on once it goes through.',
  },
  cancelled: { tone: 'info', message: "Purchase cancelled. You haven't been charged." },
  nothingToRestore: {
    tone: 'info',
    message: 'This store account has no Pro subscription to restore.',
  },
};

interface Billing {
  startOperation: (operation: Operation) => void;
  runningOperation: Operation | null;
  /** The result of the last operation. */
  notice: BillingNotice | null;
}

export function useBilling(): Billing {
  const dependencies = useDependencies();
  const mutation = useMutation({
    mutationFn: (operation: Operation): Promise<Outcome> => OPERATIONS[operation](dependencies),
  });

  function getNotice(): BillingNotice | null {
    if (mutation.isError) {
      return {
        tone: 'error',
        message: getUserMessage(mutation.error, STORE_ERROR_MESSAGE),
        action: { label: 'Retry', onPress: () => mutation.mutate(mutation.variables) },
      };
    }
    return mutation.isSuccess ? OUTCOME_NOTICES[mutation.data] : null;
  }

  return {
    startOperation: mutation.mutate,
    runningOperation: mutation.isPending ? mutation.variables : null,
    notice: getNotice(),
  };
}
