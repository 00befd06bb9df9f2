import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';

/** One phone can delete a customer while another makes a document for them. They are archived. */
export async function undeleteReferencedCustomers(store: RecordStore): Promise<void> {
  const index = await store.getDocumentIndex();
  for (const customer of await store.listRecords('customers')) {
    if (customer.deleted && index.listCustomerItems(customer.id).length > 0) {
      await store.saveRecord('customers', { ...customer, deleted: false, archived: true });
    }
  }
}
