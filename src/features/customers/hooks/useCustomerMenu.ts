import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash-2';
import type { Customer } from '../../../shared/domain/entities/customer';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useDialog, useMenu } from '../../../shared/ui';
import { deleteCustomer } from '../application/deleteCustomer';

/** Returns a function that opens the menu with Archive and Delete. */
export function useCustomerMenu(customer: Customer, hasDocuments: boolean): () => void {
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const { showMenu } = useMenu();
  const { confirm } = useDialog();
  const runAction = useAction();

  function setArchived(archived: boolean): Promise<boolean> {
    return runAction(
      () => dependencies.store.saveChanges('customers', customer, { archived }),
      archived ? 'Customer archived' : 'Customer is active again',
    );
  }

  async function offerArchive(): Promise<void> {
    const isConfirmed = await confirm({
      title: "This customer can't be deleted",
      message:
        'They have documents, in your list or in Recently deleted. Archiving keeps them out of the way.',
      confirmLabel: customer.archived ? 'Keep archived' : 'Archive',
    });
    if (isConfirmed && !customer.archived) {
      await setArchived(true);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this customer?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const isDeleted =
      isConfirmed &&
      (await runAction(() => deleteCustomer(dependencies, customer.id), 'Customer deleted'));
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return () =>
    showMenu({
      title: customer.name,
      actions: [
        customer.archived
          ? { label: 'Unarchive', icon: ArchiveRestore, onPress: () => setArchived(false) }
          : { label: 'Archive', icon: Archive, onPress: () => setArchived(true) },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: hasDocuments ? offerArchive : confirmDeletion,
        },
      ],
    });
}
