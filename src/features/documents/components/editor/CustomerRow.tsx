import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useLiveRecords } from '../../../../shared/infrastructure/query/storeQueries';
import { FieldAnchor, Avatar, FieldError, IconTile, ListRow } from '../../../../shared/ui';
import type { EditorForm } from '../../hooks/editor/useEditorState';

interface CustomerRowProps {
  form: EditorForm;
  error: string | undefined;
  onPress: () => void;
}

export function CustomerRow({ form, error, onPress }: CustomerRowProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'customerId' });
  const { data: customers } = useLiveRecords('customers');
  const customer = useMemo(
    () => customers?.find(({ id }) => id === field.value) ?? null,
    [customers, field.value],
  );
  const isLoading = field.value !== null && customers === undefined;

  return (
    <FieldAnchor ref={field.ref}>
      {customer || isLoading ? (
        <ListRow
          title={customer?.name ?? ''}
          subtitle={customer?.phone || customer?.email}
          accessibilityLabel={`Customer, ${customer?.name ?? ''}`}
          leading={<Avatar name={customer?.name ?? ''} />}
          hasChevron
          onPress={onPress}
        />
      ) : (
        <ListRow
          title="Choose customer"
          titleTone="primary"
          leading={<IconTile icon={UserPlus} />}
          hasChevron
          onPress={onPress}
        />
      )}
      {error ? (
        <View className="px-4 pb-2.5">
          <FieldError message={error} />
        </View>
      ) : null}
    </FieldAnchor>
  );
}
