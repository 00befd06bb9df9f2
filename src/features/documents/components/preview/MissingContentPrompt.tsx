import { StackActions, useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { getDocumentTitle, type DocumentListItem } from '../../../../shared/domain/documentStatus';
import { Button, EmptyState, Screen } from '../../../../shared/ui';
import type { DocumentEditorParams } from '../../../../shared/ui/routes';

interface MissingContentPromptProps {
  item: DocumentListItem;
  messages: string[];
}

export function MissingContentPrompt({ item, messages }: MissingContentPromptProps): ReactElement {
  const navigation = useNavigation();
  const editorParams: DocumentEditorParams = { mode: 'edit', documentId: item.id };
  return (
    <Screen title="Preview">
      <EmptyState
        icon={FilePen}
        title="Not ready to preview"
        message={messages.join('\n')}
        actions={
          <Button
            label={`Edit ${getDocumentTitle(item).toLowerCase()}`}
            onPress={() =>
              navigation.dispatch(StackActions.replace('DocumentEditor', editorParams))
            }
          />
        }
      />
    </Screen>
  );
}
