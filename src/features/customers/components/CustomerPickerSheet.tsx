import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import type { Customer } from '../../../shared/domain/entities/customer';
import {
  Button,
  EmptyState,
  QueryView,
  SearchField,
  Sheet,
  SheetList,
  useFormChange,
} from '../../../shared/ui';
import { createCustomer, type CustomerFormValues } from '../domain/customerForm';
import { useCustomerForm } from '../hooks/useCustomerForm';
import { useCustomerSearch } from '../hooks/useCustomerSearch';
import { CustomerFields } from './CustomerFields';
import { CustomerRow } from './CustomerRow';

interface CustomerPickerSheetProps {
  /** With these the sheet opens on the new-customer form. */
  draftFields?: CustomerFormValues;
  /** Receives the new-customer form's text, and `undefined` when that form is closed. */
  onFieldsChange: (fields: CustomerFormValues | undefined) => void;
  onSelect: (customer: Customer) => void;
  onClose: () => void;
}

function NewCustomerSheet({
  customer,
  draftFields,
  onFieldsChange,
  onSelect,
  onClose,
}: CustomerPickerSheetProps & { customer: Customer }): ReactElement {
  const { control, subscribe, saveCustomer } = useCustomerForm(customer);
  useFormChange(subscribe, onFieldsChange);
  return (
    <Sheet
      title="New customer"
      hasUnsavedChanges={draftFields !== undefined}
      onClose={onClose}
      footer={<Button label="Add customer" onPress={() => saveCustomer(onSelect)} />}
    >
      <CustomerFields control={control} />
    </Sheet>
  );
}

/** Picks a customer, or adds one whose name starts as the search text. */
export function CustomerPickerSheet(props: CustomerPickerSheetProps): ReactElement {
  const { draftFields, onFieldsChange, onSelect, onClose } = props;
  const [query, setQuery] = useState('');
  const [newCustomer, setNewCustomer] = useState(
    () => draftFields && { ...createCustomer(), ...draftFields },
  );
  const { customersQuery, matches } = useCustomerSearch(query, false);

  function closeNewCustomer(): void {
    setNewCustomer(undefined);
    onFieldsChange(undefined);
  }

  return (
    <>
      <SheetList
        title="Choose a customer"
        onClose={onClose}
        header={<SearchField label="Search customers" value={query} onChange={setQuery} />}
        items={matches}
        getKey={customer => customer.id}
        renderItem={customer => (
          <CustomerRow customer={customer} onPress={() => onSelect(customer)} />
        )}
        emptyState={
          <QueryView query={customersQuery}>
            {() =>
              query.trim() === '' ? (
                <EmptyState
                  icon={Users}
                  title="No customers yet"
                  message="Add the first one below."
                />
              ) : (
                <EmptyState
                  icon={Search}
                  title="No matches"
                  message="Add them as a new customer below."
                />
              )
            }
          </QueryView>
        }
        footer={
          <Button
            label="New customer"
            icon={UserPlus}
            onPress={() => setNewCustomer(createCustomer(query.trim()))}
          />
        }
      />
      {newCustomer && (
        <NewCustomerSheet {...props} customer={newCustomer} onClose={closeNewCustomer} />
      )}
    </>
  );
}
