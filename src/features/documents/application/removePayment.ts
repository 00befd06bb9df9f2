import type { DocumentDependencies } from './DocumentDependencies';

export function removePayment({ store }: DocumentDependencies, paymentId: string): Promise<void> {
  return store.runTransaction(async transaction => {
    const payment = await store.getRecord('payments', paymentId);
    transaction.saveRecord('payments', { ...payment, deleted: true });
  });
}
