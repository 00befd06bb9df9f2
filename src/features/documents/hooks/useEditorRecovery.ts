import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { formatCount } from '../../../shared/domain/text';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import { useDialog, useToast } from '../../../shared/ui';
import type { UnsavedEdit } from '../domain/editor/unsavedEdit';
import { listUnsavedEdits, writeUnsavedEdit } from '../infrastructure/unsavedEdits';
import { useEditConfirmation } from './useEditConfirmation';

async function describeEdit(store: RecordStore, edit: UnsavedEdit): Promise<string> {
  const { fields, lists } = edit.values;
  const item = (await store.getDocumentIndex()).findItem(edit.documentId);
  const customer = await store.findRecord('customers', fields.customerId ?? '');
  const subject = [
    item ? `${edit.kind} ${item.number}` : `a new ${edit.kind}`,
    customer && `for ${customer.name}`,
    lists.lineItems.length > 0 && `with ${formatCount(lists.lineItems.length, 'line')}`,
  ];
  return `You were working on ${subject.filter(Boolean).join(' ')} when the app closed.`;
}

/** Offers unsaved editor content once per launch. Only Discard removes it. */
export function useEditorRecovery(): void {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { choose } = useDialog();
  const confirmEdit = useEditConfirmation();
  const { showError } = useToast();

  async function offerUnsavedEdits(): Promise<void> {
    const { store } = dependencies;
    for (const edit of await listUnsavedEdits(dependencies)) {
      const choice = await choose({
        title: 'Pick up where you left off?',
        message: await describeEdit(store, edit),
        options: [
          { value: 'continue', label: 'Continue editing' },
          { value: 'discard', label: 'Discard', isDestructive: true },
        ],
        cancelLabel: 'Not now',
      });
      const item = (await store.getDocumentIndex()).findItem(edit.documentId);
      if (choice === 'continue' && (!item || (await confirmEdit(item)))) {
        navigation.navigate('DocumentEditor', { mode: 'recover' });
      }
      if (choice !== 'discard') {
        return;
      }
      await writeUnsavedEdit(store, edit.documentId, null);
    }
  }

  const handleLaunch = useEffectEvent(() => {
    offerUnsavedEdits().catch(error =>
      showError(error, "Your unsaved changes are kept. You'll be asked again next time."),
    );
  });

  useEffect(() => handleLaunch(), []);
}
