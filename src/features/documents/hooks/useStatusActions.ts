import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction } from '../../../shared/ui';
import { markSent } from '../application/markSent';
import { recordAnswer } from '../application/recordAnswer';
import { undoAnswer } from '../application/undoAnswer';
import { findLastRecordedPayment } from '../domain/createPayment';
import { useDocumentNavigation } from './useDocumentNavigation';
import { useRemovePayment } from './useRemovePayment';

type StatusActionName = 'markSent' | 'markAccepted' | 'markDeclined' | 'undoAnswer' | 'undoPaid';

/** The status changes that need no further input. */
export function useStatusActions(
  details: DocumentDetails,
): Record<StatusActionName, () => Promise<unknown>> {
  const dependencies = useDependencies();
  const runAction = useAction();
  const removePayment = useRemovePayment(details.item);
  const { requireCompleteContent } = useDocumentNavigation(details);
  const { id } = details.document;

  return {
    markSent: async () =>
      (await requireCompleteContent()) &&
      runAction(() => markSent(dependencies, id), 'Marked as sent'),
    markAccepted: () =>
      runAction(() => recordAnswer(dependencies, id, 'accepted'), 'Marked as accepted'),
    markDeclined: () =>
      runAction(() => recordAnswer(dependencies, id, 'declined'), 'Marked as declined'),
    undoAnswer: () => runAction(() => undoAnswer(dependencies, id), 'Waiting for an answer again'),
    undoPaid: async () => {
      const payment = findLastRecordedPayment(details.payments);
      return payment && removePayment(payment);
    },
  };
}
