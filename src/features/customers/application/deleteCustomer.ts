import { UserFacingError } from '../../../shared/domain/errors';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';

/** Refuses while any document refers to the customer, a deleted one included. */
export function deleteCustomer(
  { store }: Pick<Dependencies, 'store'>,
  customerId: string,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const documentCount = (await store.getDocumentIndex()).listCustomerItems(customerId).length;
    if (documentCount > 0) {
      throw new UserFacingError(
        `deleteCustomer: expected no documents for customerId "${customerId}", found ${documentCount}`,
        "A customer with documents can't be deleted. Archive them instead.",
      );
    }
    const customer = await store.getRecord('customers', customerId);
    transaction.saveRecord('customers', { ...customer, deleted: true });
  });
}
