import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useDocumentDetails } from '../../../shared/infrastructure/query/storeQueries';
import { Button, EmptyState, QueryScreen, Screen, Text, useToast } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { ShoppingEntries } from '../components/ShoppingEntries';
import { createShoppingList, formatShoppingList } from '../domain/shoppingList';

const TITLE = 'Shopping list';

interface ShoppingListViewProps {
  details: DocumentDetails;
  onBack: () => void;
}

function ShoppingListView({ details, onBack }: ShoppingListViewProps): ReactElement {
  const { exporter, locale } = useDependencies();
  const { showError } = useToast();
  const list = createShoppingList(details.document);
  const jobName = [details.document.number, details.customer?.name].filter(Boolean).join(' · ');

  async function shareList(): Promise<void> {
    const subject = `${TITLE}: ${jobName}`;
    try {
      await exporter.share({ subject, message: formatShoppingList(list, subject, locale) });
    } catch (error) {
      showError(error, "The list couldn't be shared. Please try again.");
    }
  }

  if (list.paints.length === 0 && list.supplies.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={PaintBucket}
          title="Nothing to buy yet"
          message={`Add paint or materials lines to ${details.document.number} and they add up here.`}
          actions={<Button label="Go back" variant="secondary" onPress={onBack} />}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      bottomBar={<Button label="Share list" icon={Share} onPress={shareList} />}
    >
      <Text tone="muted" className="px-1">
        {jobName}
      </Text>
      <ShoppingEntries title="Paint" entries={list.paints} />
      <ShoppingEntries title="Supplies" entries={list.supplies} />
      <Text variant="secondary" className="px-1">
        Lines with the same product, color and sheen are added up, then rounded up to cans.
      </Text>
    </Screen>
  );
}

export function ShoppingListScreen({
  route,
  navigation,
}: ScreenProps<'ShoppingList'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useDocumentDetails(route.params.documentId)}>
      {details => <ShoppingListView details={details} onBack={navigation.goBack} />}
    </QueryScreen>
  );
}
