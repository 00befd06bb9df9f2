import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Customer } from '../../../../shared/domain/entities/customer';
import { useLiveRecords } from '../../../../shared/infrastructure/query/storeQueries';
import { FieldAnchor, Avatar, FieldError, IconTile, ListRow } from '../../../../shared/ui';
import { CustomerPickerSheet } from '../../../customers';
import { resolveServiceAddress } from '../../domain/editor/dependentFields';
import type { EditorForm } from '../../hooks/editor/useEditorState';

interface CustomerRowProps {
  form: EditorForm;
  error: string | undefined;
}

export function CustomerRow({ form, error }: CustomerRowProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'customerId' });
  const { data: customers } = useLiveRecords('customers');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const customer = useMemo(
    () => customers?.find(({ id }) => id === field.value) ?? null,
    [customers, field.value],
  );
  const isLoading = field.value !== null && customers === undefined;

  function selectCustomer(nextCustomer: Customer): void {
    const address = resolveServiceAddress(form.getValues('serviceAddress'), customer, nextCustomer);
    form.setValue('serviceAddress', address);
    field.onChange(nextCustomer.id);
    setIsPickerOpen(false);
  }

  return (
    <FieldAnchor ref={field.ref}>
      {customer || isLoading ? (
        <ListRow
          title={customer?.name ?? ''}
          subtitle={customer?.phone || customer?.email}
          accessibilityLabel={`Customer, ${customer?.name ?? ''}`}
          leading={<Avatar name={customer?.name ?? ''} />}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <ListRow
          title="Choose customer"
          titleTone="primary"
          leading={<IconTile icon={UserPlus} />}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {error ? (
        <View className="px-4 pb-2.5">
          <FieldError message={error} />
        </View>
      ) : null}
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={selectCustomer} onClose={() => setIsPickerOpen(false)} />
      )}
    </FieldAnchor>
  );
}
