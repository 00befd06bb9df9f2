import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import { Keyboard } from 'react-native';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { useMenu, useToast, useUnsavedChangesGuard, type MenuAction } from '../../../../shared/ui';
import type { ScreenProps } from '../../../../shared/ui/routes';
import { useDeleteDocument } from '../useDeleteDocument';
import type { EditorState } from './useEditorState';

interface EditorCommandOptions {
  documentId: string;
  title: string;
  state: EditorState;
  savedItem: DocumentListItem | null;
  saveEdit: (options: { mustBeComplete: boolean }) => Promise<boolean>;
}

interface EditorCommands {
  saveAndClose: () => Promise<void>;
  saveAndPreview: () => Promise<void>;
  showEditorMenu: () => void;
}

/** The actions on the whole document, and the navigation that follows each. */
export function useEditorCommands(options: EditorCommandOptions): EditorCommands {
  const { documentId, title, state, savedItem, saveEdit } = options;
  const navigation = useNavigation<ScreenProps<'DocumentEditor'>['navigation']>();
  const { showMenu } = useMenu();
  const { showToast } = useToast();
  const deleteDocument = useDeleteDocument();
  const { leaveScreen } = useUnsavedChangesGuard(state.isDirty, state.clearAutosave);

  function isAboveDetailScreen(): boolean {
    const { routes, index } = navigation.getState();
    const { name, params } = routes[index - 1] ?? {};
    const hasSameId = params && 'documentId' in params && params.documentId === documentId;
    return name === 'DocumentDetail' && hasSameId === true;
  }

  function closeAfterSave(): void {
    Keyboard.dismiss();
    showToast('Saved');
    if (isAboveDetailScreen()) {
      leaveScreen();
    } else {
      leaveScreen(() => navigation.replace('DocumentDetail', { documentId }));
    }
  }

  async function saveAndClose(): Promise<void> {
    if (await saveEdit({ mustBeComplete: false })) {
      closeAfterSave();
    }
  }

  async function saveAndPreview(): Promise<void> {
    if (await saveEdit({ mustBeComplete: true })) {
      closeAfterSave();
      navigation.navigate('DocumentPreview', { documentId });
    }
  }

  async function saveAndOpenShoppingList(): Promise<void> {
    if (await saveEdit({ mustBeComplete: false })) {
      navigation.navigate('ShoppingList', { documentId });
    }
  }

  async function deleteAndClose(): Promise<void> {
    if (!savedItem) {
      navigation.goBack();
    } else if (await deleteDocument(savedItem)) {
      await state.clearAutosave();
      leaveScreen(() => navigation.pop(isAboveDetailScreen() ? 2 : 1));
    }
  }

  function showEditorMenu(): void {
    const lineActions: MenuAction[] = [
      {
        label: 'Add a room or job',
        description: 'Pick a preset and measure it',
        icon: PaintRoller,
        onPress: () => state.setSheet({ type: 'addFromPreset' }),
      },
      {
        label: 'Save as preset',
        description: 'Use these lines again on another job',
        icon: BookmarkPlus,
        onPress: () => state.setSheet({ type: 'saveAsPreset' }),
      },
      {
        label: 'Shopping list',
        description: 'Saves, then adds up the paint to buy',
        icon: ShoppingCart,
        onPress: saveAndOpenShoppingList,
      },
    ];
    showMenu({
      title,
      actions: [
        ...(state.values.lists.lineItems.length > 0 ? lineActions : []),
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteAndClose },
      ],
    });
  }

  return { saveAndClose, saveAndPreview, showEditorMenu };
}
