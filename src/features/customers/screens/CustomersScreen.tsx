import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Customer } from '../../../shared/domain/entities/customer';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  GroupedList,
  IconButton,
  QueryView,
  Screen,
  SearchField,
} from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { CustomerRow } from '../components/CustomerRow';
import { useCustomerSearch } from '../hooks/useCustomerSearch';

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactElement {
  const [query, setQuery] = useState('');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const { customersQuery, matches } = useCustomerSearch(query, isArchiveShown);
  const addCustomer = (): void => navigation.navigate('CustomerEditor', {});
  const renderRow = useCallback(
    (customer: Customer) => (
      <CustomerRow
        customer={customer}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      />
    ),
    [navigation],
  );

  function renderEmptyState(hasCustomers: boolean): ReactElement {
    if (query.trim() !== '') {
      return (
        <EmptyState
          icon={Search}
          title="No matches"
          message="Try part of a name, street or phone number."
        />
      );
    }
    if (isArchiveShown) {
      return (
        <EmptyState
          icon={Users}
          title="Nobody is archived"
          message="Archive a customer from their page to keep this list short."
        />
      );
    }
    return (
      <EmptyState
        icon={Users}
        title={hasCustomers ? 'No active customers' : 'No customers yet'}
        message="Add one here, or while you write a quote."
        actions={<Button label="Add a customer" onPress={addCustomer} />}
      />
    );
  }

  return (
    <Screen
      title="Customers"
      body={customersQuery.data ? 'fixed' : 'scroll'}
      actions={
        <IconButton icon={Plus} label="New customer" variant="primary" onPress={addCustomer} />
      }
    >
      <QueryView query={customersQuery}>
        {customers => (
          <GroupedList
            items={matches}
            getGroup={() => 'customers'}
            renderRow={renderRow}
            header={
              customers.length === 0 ? undefined : (
                <View className="gap-3 pt-0.5">
                  <SearchField label="Search customers" value={query} onChange={setQuery} />
                  <ChipRow label="Filter customers">
                    <Chip
                      label="Active"
                      isSelected={!isArchiveShown}
                      onPress={() => setIsArchiveShown(false)}
                    />
                    <Chip
                      label="Archived"
                      isSelected={isArchiveShown}
                      onPress={() => setIsArchiveShown(true)}
                    />
                  </ChipRow>
                </View>
              )
            }
            emptyState={renderEmptyState(customers.length > 0)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
