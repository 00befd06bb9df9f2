import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import {
  getDocumentTitle,
  isAwaitingAnswer,
  isOverdue,
} from '../../../../shared/domain/documentStatus';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { ActionTile, IconTile, ListGroup, ListRow } from '../../../../shared/ui';
import { useDocumentNavigation } from '../../hooks/useDocumentNavigation';
import { useReminder } from '../../hooks/useReminder';
import { DetailNotice } from './DetailNotice';
import { PaymentList } from './PaymentList';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';
import { WorkSummary } from './WorkSummary';

function DetailBodyContent({ details }: { details: DocumentDetails }): ReactElement {
  const { document, item, payments } = details;
  const today = useToday();
  const { openDocument, openDuplicate, openEditor, openPreview } = useDocumentNavigation(details);
  const sendReminder = useReminder(document.id);
  const linkedItem = details.sourceQuote ?? details.convertedInvoice;

  return (
    <>
      <DetailNotice item={item} />
      <SummaryCard details={details} />
      {!item.deleted && (
        <View className="flex-row flex-wrap gap-2">
          <ActionTile icon={Eye} label="Preview" onPress={openPreview} />
          {(isOverdue(item, today) || isAwaitingAnswer(item)) && (
            <ActionTile icon={Bell} label="Remind" onPress={sendReminder} />
          )}
          <ActionTile icon={Pencil} label="Edit" onPress={openEditor} />
          <ActionTile icon={Copy} label="Duplicate" onPress={openDuplicate} />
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
            onPress={() => openDocument(linkedItem.id)}
          />
        </ListGroup>
      )}
    </>
  );
}

/** Memoized, so that opening or closing the payment sheet does not render it. */
export const DetailBody = memo(DetailBodyContent);
