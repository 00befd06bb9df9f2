import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import {
  getDocumentTitle,
  isAwaitingAnswer,
  isOverdue,
  STATUS_LABELS,
} from '../../../../shared/domain/documentStatus';
import { useToday } from '../../../../shared/infrastructure/useToday';
import {
  ActionTile,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  useMenu,
  type MenuAction,
} from '../../../../shared/ui';
import { isActionAllowed } from '../../domain/documentActions';
import { useDocumentNavigation } from '../../hooks/useDocumentNavigation';
import { usePaymentActions } from '../../hooks/usePaymentActions';
import { useReminder } from '../../hooks/useReminder';
import { useStatusActions } from '../../hooks/useStatusActions';
import { DetailNotice } from './DetailNotice';
import { PaymentList } from './PaymentList';
import { PaymentSheet } from './PaymentSheet';
import { StatusButtons } from './StatusButtons';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';
import { WorkSummary } from './WorkSummary';

export function DocumentDetail({ details }: { details: DocumentDetails }): ReactElement {
  const { document, item, payments } = details;
  const today = useToday();
  const { showMenu } = useMenu();
  const documentNavigation = useDocumentNavigation(details);
  const statusActions = useStatusActions(details);
  const paymentActions = usePaymentActions(details);
  const sendReminder = useReminder(document.id);
  const title = `${getDocumentTitle(document)} ${document.number}`;
  const linkedItem = details.sourceQuote ?? details.convertedInvoice;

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
      <DetailNotice item={item} />
      <SummaryCard details={details} />
      {!item.deleted && (
        <View className="flex-row flex-wrap gap-2">
          <ActionTile icon={Eye} label="Preview" onPress={documentNavigation.openPreview} />
          {(isOverdue(item, today) || isAwaitingAnswer(item)) && (
            <ActionTile icon={Bell} label="Remind" onPress={sendReminder} />
          )}
          <ActionTile icon={Pencil} label="Edit" onPress={documentNavigation.openEditor} />
          <ActionTile icon={Copy} label="Duplicate" onPress={documentNavigation.openDuplicate} />
        </View>
      )}
      <Timeline details={details} />
      <WorkSummary document={document} />
      {payments.length > 0 && <PaymentList details={details} />}
      {linkedItem && (
        <ListGroup className="mt-2">
          <ListRow
            leading={<IconTile icon={Link} />}
            title={`${getDocumentTitle(linkedItem)} ${linkedItem.number}`}
            subtitle={
              item.type === 'invoice' ? 'This invoice was made from it' : 'Made from this one'
            }
            hasChevron
            onPress={() => documentNavigation.openDocument(linkedItem.id)}
          />
        </ListGroup>
      )}
      {paymentActions.request && (
        <PaymentSheet
          item={item}
          request={paymentActions.request}
          onClose={paymentActions.closeRequest}
        />
      )}
    </Screen>
  );
}
