import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { Button, EmptyState, IconTile, Screen, useAction } from '../../../../shared/ui';

interface UnreadableDocumentProps {
  documentId: string;
  message: string;
}

export function UnreadableDocument({ documentId, message }: UnreadableDocumentProps): ReactElement {
  const navigation = useNavigation();
  const { store } = useDependencies();
  const runAction = useAction();

  async function removeFromList(): Promise<void> {
    const isRemoved = await runAction(
      () => store.deleteUnreadableDocument(documentId),
      'Removed from the list',
    );
    if (isRemoved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <EmptyState
        illustration={<IconTile icon={FileX} tone="destructive" size="large" />}
        title="This document is damaged"
        message={message}
        actions={
          <>
            <Button label="Go to backup" onPress={() => navigation.navigate('Account')} />
            <Button label="Remove from list" variant="ghostDestructive" onPress={removeFromList} />
          </>
        }
      />
    </Screen>
  );
}
