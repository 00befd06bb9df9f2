import Banknote from 'lucide-react-native/icons/banknote';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import { getDocumentTitle, STATUS_LABELS } from '../../../../shared/domain/documentStatus';
import { IconButton, Screen, useMenu, type MenuAction } from '../../../../shared/ui';
import { isActionAllowed } from '../../domain/documentActions';
import { useDocumentNavigation } from '../../hooks/useDocumentNavigation';
import { usePaymentActions } from '../../hooks/usePaymentActions';
import { useStatusActions } from '../../hooks/useStatusActions';
import { DetailBody } from './DetailBody';
import { PaymentSheet } from './PaymentSheet';
import { StatusButtons } from './StatusButtons';

function DocumentDetailContent({ details }: { details: DocumentDetails }): ReactElement {
  const { document, item } = details;
  const { showMenu } = useMenu();
  const documentNavigation = useDocumentNavigation(details);
  const statusActions = useStatusActions(details);
  const paymentActions = usePaymentActions(details);
  const title = `${getDocumentTitle(document)} ${document.number}`;

  function showActions(): void {
    const actions: (MenuAction | false)[] = [
      { label: 'Shopping list', icon: ShoppingCart, onPress: documentNavigation.openShoppingList },
      item.status === 'draft' &&
        isActionAllowed('recordPayment', item) && {
          label: 'Add payment',
          icon: Banknote,
          onPress: paymentActions.addPayment,
        },
      isActionAllowed('undoAnswer', item) && {
        label: `Undo ${STATUS_LABELS[item.status].toLowerCase()}`,
        icon: Undo,
        onPress: statusActions.undoAnswer,
      },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: documentNavigation.deleteAndLeave,
      },
    ];
    showMenu({ title, actions: actions.flatMap(action => action || []) });
  }

  return (
    <Screen
      title={title}
      actions={
        !item.deleted && <IconButton icon={Ellipsis} label="More actions" onPress={showActions} />
      }
      bottomBar={<StatusButtons details={details} paymentActions={paymentActions} />}
    >
      <DetailBody details={details} />
      {paymentActions.request && (
        <PaymentSheet request={paymentActions.request} onClose={paymentActions.closeRequest} />
      )}
    </Screen>
  );
}

export const DocumentDetail = memo(DocumentDetailContent);
