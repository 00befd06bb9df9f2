import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ReactElement } from 'react';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { Customer } from '../../../shared/domain/entities/customer';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import {
  Button,
  DocumentList,
  EmptyState,
  IconButton,
  QueryScreen,
  Screen,
} from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { useDocumentAllowance } from '../../subscription';
import { CustomerHeader } from '../components/CustomerHeader';
import { useCustomerMenu } from '../hooks/useCustomerMenu';

interface CustomerDetailProps {
  customer: Customer;
  /** Deleted documents included. */
  items: DocumentListItem[];
}

function CustomerDetailContent({ customer, items }: CustomerDetailProps): ReactElement {
  const navigation = useNavigation();
  const requestAllowance = useDocumentAllowance();
  const showActions = useCustomerMenu(customer, items.length > 0);
  const liveItems = useMemo(() => items.filter(item => !item.deleted), [items]);
  const customerId = customer.id;

  async function createQuote(): Promise<void> {
    if (await requestAllowance()) {
      navigation.navigate('DocumentEditor', { mode: 'create', kind: 'quote', customerId });
    }
  }

  return (
    <Screen
      title="Customer"
      body="fixed"
      actions={<IconButton icon={Ellipsis} label="More actions" onPress={showActions} />}
      bottomBar={<Button label="New quote" icon={Plus} onPress={createQuote} />}
    >
      <DocumentList
        isCustomerShown={false}
        items={liveItems}
        header={
          <CustomerHeader
            customer={customer}
            items={liveItems}
            onEdit={() => navigation.navigate('CustomerEditor', { customerId })}
          />
        }
        emptyState={
          <EmptyState
            icon={FileText}
            title="No documents yet"
            message="Their quotes and invoices will show here."
          />
        }
      />
    </Screen>
  );
}

const CustomerDetail = memo(CustomerDetailContent);

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const { store } = useDependencies();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: queryKeys.documentView('customer', customerId),
    queryFn: async () => ({
      customer: await store.getRecord('customers', customerId),
      items: (await store.getDocumentIndex()).listCustomerItems(customerId),
    }),
    // A write renders nothing while another screen covers this one.
    notifyOnChangeProps: isFocused ? undefined : [],
  });
  return (
    <QueryScreen title="Customer" query={query}>
      {data => <CustomerDetail {...data} />}
    </QueryScreen>
  );
}
