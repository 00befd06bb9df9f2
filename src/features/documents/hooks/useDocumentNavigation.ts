import { useNavigation } from '@react-navigation/native';
import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import { getDocumentTitle } from '../../../shared/domain/documentStatus';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useDialog } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { useDocumentAllowance } from '../../subscription';
import { duplicateDocument } from '../application/duplicateDocument';
import { findMissingContent } from '../domain/contentRules';
import { useDeleteDocument } from './useDeleteDocument';
import { useEditConfirmation } from './useEditConfirmation';

interface DocumentNavigation {
  openDocument: (documentId: string) => void;
  openPreview: () => Promise<void>;
  openShoppingList: () => void;
  openEditor: () => Promise<void>;
  /** Resolves true if the document has a customer and a line; otherwise offers the editor. */
  requireCompleteContent: () => Promise<boolean>;
  openDuplicate: () => Promise<void>;
  deleteAndLeave: () => Promise<void>;
}

/** The detail screen's actions that lead to another screen. */
export function useDocumentNavigation({ document, item }: DocumentDetails): DocumentNavigation {
  const navigation = useNavigation<ScreenProps<'DocumentDetail'>['navigation']>();
  const dependencies = useDependencies();
  const { confirm } = useDialog();
  const runAction = useAction();
  const requestAllowance = useDocumentAllowance();
  const deleteDocument = useDeleteDocument();
  const confirmEdit = useEditConfirmation();
  const documentId = document.id;
  const noun = getDocumentTitle(document).toLowerCase();

  // `replace` and `goBack` act on the top screen, which is another one if Back preceded a write's end.
  function openDocument(id: string): void {
    if (navigation.isFocused()) {
      navigation.replace('DocumentDetail', { documentId: id });
    }
  }

  async function openEditor(): Promise<void> {
    if (await confirmEdit(item)) {
      navigation.navigate('DocumentEditor', { mode: 'edit', documentId });
    }
  }

  async function requireCompleteContent(): Promise<boolean> {
    const [message] = Object.values(findMissingContent(document));
    if (
      message &&
      (await confirm({ title: `This ${noun} isn't ready`, message, confirmLabel: `Edit ${noun}` }))
    ) {
      await openEditor();
    }
    return !message;
  }

  async function openDuplicate(): Promise<void> {
    // The second tap of a double tap can arrive after the copy is saved, while this screen leaves.
    if (!navigation.isFocused() || !(await requestAllowance())) {
      return;
    }
    await runAction(async () => {
      const copyId = await duplicateDocument(dependencies, documentId);
      navigation.push('DocumentDetail', { documentId: copyId });
      navigation.push('DocumentEditor', { mode: 'edit', documentId: copyId });
    }, 'Copy saved as a draft');
  }

  return {
    openDocument,
    openPreview: async () => {
      if (await requireCompleteContent()) {
        navigation.navigate('DocumentPreview', { documentId });
      }
    },
    openShoppingList: () => navigation.navigate('ShoppingList', { documentId }),
    openEditor,
    requireCompleteContent,
    openDuplicate,
    deleteAndLeave: async () => {
      if ((await deleteDocument(item)) && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
