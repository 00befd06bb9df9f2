import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { DocumentKind } from '../../../shared/domain/entities/document';
import {
  Button,
  EmptyState,
  IconButton,
  QueryView,
  RollerIllustration,
  Screen,
  useMenu,
} from '../../../shared/ui';
import { BackupNotice } from '../../backup';
import { useDocumentAllowance } from '../../subscription';
import { FilterableDocumentList } from '../components/list/FilterableDocumentList';
import { useDocumentsWithFirstRows } from '../hooks/useDocumentsWithFirstRows';

export function DocumentsScreen(): ReactElement {
  const navigation = useNavigation();
  const { showMenu } = useMenu();
  const requestAllowance = useDocumentAllowance();
  const { listQuery, isComplete } = useDocumentsWithFirstRows();
  const hasDocuments = listQuery.data?.some(item => !item.deleted) ?? false;

  async function createDocument(kind: DocumentKind): Promise<void> {
    if (await requestAllowance()) {
      navigation.navigate('DocumentEditor', { mode: 'create', kind });
    }
  }

  function showTypeChoice(): void {
    showMenu({
      title: 'New document',
      actions: [
        {
          label: 'Quote',
          description: 'A firm price for the job',
          icon: FileText,
          onPress: () => createDocument('quote'),
        },
        {
          label: 'Estimate',
          description: 'A likely price that may change',
          icon: Calculator,
          onPress: () => createDocument('estimate'),
        },
        {
          label: 'Invoice',
          description: "A bill for work you've done",
          icon: Receipt,
          onPress: () => createDocument('invoice'),
        },
      ],
    });
  }

  function renderEmptyState(): ReactElement {
    return (
      <>
        <BackupNotice />
        <EmptyState
          illustration={<RollerIllustration />}
          title="No documents yet"
          message="Pick a preset, measure the room and send the quote from the driveway."
          actions={
            <>
              <Button label="New Quote" onPress={() => createDocument('quote')} />
              <Button
                label="New Invoice"
                variant="secondary"
                onPress={() => createDocument('invoice')}
              />
            </>
          }
        />
      </>
    );
  }

  return (
    <Screen
      header="large"
      title="Documents"
      body={hasDocuments ? 'fixed' : 'scroll'}
      actions={
        <>
          <IconButton
            icon={Users}
            label="Customers"
            onPress={() => navigation.navigate('Customers')}
          />
          <IconButton
            icon={Plus}
            label="New document"
            variant={hasDocuments ? 'primary' : 'secondary'}
            onPress={showTypeChoice}
          />
        </>
      }
    >
      <QueryView query={listQuery} errorMessage="Your documents couldn't be read just now.">
        {items =>
          hasDocuments ? (
            <FilterableDocumentList items={items} isLoading={!isComplete} />
          ) : (
            renderEmptyState()
          )
        }
      </QueryView>
    </Screen>
  );
}
