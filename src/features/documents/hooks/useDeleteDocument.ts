import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { formatMoney } from '../../../shared/domain/money';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useDialog } from '../../../shared/ui';
import { deleteDocument } from '../application/deleteDocument';

function describeDeletion(item: DocumentListItem, locale: string): string {
  const amountPaid = formatMoney(item.amountPaid, item.currency, locale);
  const hasQuote = item.sourceQuoteId !== null;
  return [
    item.amountPaid > 0 && `${amountPaid} was paid on it, and still counts as collected.`,
    hasQuote &&
      `Its quote goes back to accepted${item.amountPaid > 0 ? ' and keeps that money' : ''}.`,
    'You can bring it back from Recently deleted in Settings.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that asks, deletes, and resolves true when the document was deleted. */
export function useDeleteDocument(): (item: DocumentListItem) => Promise<boolean> {
  const dependencies = useDependencies();
  const { confirm } = useDialog();
  const runAction = useAction();
  return async item => {
    const isConfirmed = await confirm({
      title: `Delete ${item.number}?`,
      message: describeDeletion(item, dependencies.locale),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      runAction(() => deleteDocument(dependencies, item.id), `${item.number} deleted`)
    );
  };
}
