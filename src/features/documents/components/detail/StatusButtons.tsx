import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import { Button } from '../../../../shared/ui';
import { isActionAllowed } from '../../domain/documentActions';
import { useDocumentNavigation } from '../../hooks/useDocumentNavigation';
import { useHasJustChanged } from '../../hooks/useHasJustChanged';
import type { PaymentActions } from '../../hooks/usePaymentActions';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useUndeleteDocument } from '../../hooks/useUndeleteDocument';

type ButtonProps = ComponentProps<typeof Button>;

interface StatusButtonsProps {
  details: DocumentDetails;
  paymentActions: PaymentActions;
}

/** The next steps from the document's status. The last button is the primary one. */
export function StatusButtons({ details, paymentActions }: StatusButtonsProps): ReactElement {
  const { item, convertedInvoice } = details;
  const { openDocument, openPreview } = useDocumentNavigation(details);
  const statusActions = useStatusActions(details);
  const undeleteDocument = useUndeleteDocument();
  const hasJustChanged = useHasJustChanged(item.deleted ? 'deleted' : item.status);

  function listButtons(): (ButtonProps | false | null)[] {
    if (item.deleted) {
      return [{ label: 'Bring back', onPress: () => undeleteDocument(item) }];
    }
    switch (item.status) {
      case 'draft':
        return [
          { label: 'Mark sent', onPress: statusActions.markSent },
          { label: 'Send', icon: Send, onPress: openPreview },
        ];
      case 'sent':
        return item.type === 'quote'
          ? [
              { label: 'Declined', onPress: statusActions.markDeclined },
              { label: 'Accepted', icon: Check, onPress: statusActions.markAccepted },
            ]
          : [
              { label: 'Add payment', onPress: paymentActions.addPayment },
              { label: 'Mark paid', icon: Check, onPress: paymentActions.markPaid },
            ];
      case 'accepted':
        return [
          isActionAllowed('recordPayment', item) && {
            label: 'Add deposit',
            onPress: paymentActions.addPayment,
          },
          { label: 'Convert to invoice', onPress: paymentActions.startConversion },
        ];
      case 'declined':
        return [
          { label: 'Undo declined', variant: 'secondary', onPress: statusActions.undoAnswer },
        ];
      case 'converted':
        return [
          convertedInvoice && {
            label: 'Open invoice',
            onPress: () => openDocument(convertedInvoice.id),
          },
        ];
      case 'paid':
        return [
          isActionAllowed('undoPaid', item) && {
            label: 'Undo paid',
            onPress: statusActions.undoPaid,
          },
          { label: 'Send receipt', onPress: openPreview },
        ];
    }
  }

  const buttons = listButtons().flatMap(button => button || []);
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          variant={index === buttons.length - 1 ? 'primary' : 'secondary'}
          className="grow"
          {...button}
        />
      ))}
      {/* Absorbs a double tap, whose second half would press the next status's button. */}
      {hasJustChanged && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
