import {
  getDocumentTitle,
  type DocumentListItem,
  type DocumentStatus,
} from '../../../shared/domain/documentStatus';
import { useDialog } from '../../../shared/ui';

const EDIT_WARNINGS: Partial<Record<DocumentStatus, string>> = {
  accepted: 'The customer has accepted it as it is. Your changes will mark it as revised.',
  converted: "It has already become an invoice. Your changes won't reach that invoice.",
  paid: 'It has been paid. If the total goes up, it will show a balance due again.',
};

/** Returns a function that resolves to whether `item` may be edited, asking if its status needs it. */
export function useEditConfirmation(): (item: DocumentListItem) => Promise<boolean> {
  const { confirm } = useDialog();
  return async item => {
    const message = EDIT_WARNINGS[item.status];
    const title = `Edit this ${getDocumentTitle(item).toLowerCase()}?`;
    return !message || confirm({ title, message, confirmLabel: 'Edit anyway' });
  };
}
