import type { ReactElement } from 'react';
import type { Customer } from '../../../shared/domain/entities/customer';
import { Avatar, ListRow } from '../../../shared/ui';
import { describeCustomer } from '../domain/customerSearch';

export function CustomerRow({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={describeCustomer(customer)}
      hasChevron
      onPress={onPress}
    />
  );
}
