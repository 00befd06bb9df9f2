import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { STATUS_LABELS } from '../../../../shared/domain/documentStatus';
import { Button, EmptyState } from '../../../../shared/ui';
import type { DocumentFilter } from '../../domain/filterDocuments';

export function NoResults({
  filter,
  onClear,
}: {
  filter: DocumentFilter;
  onClear: () => void;
}): ReactElement {
  const actions = <Button label="Show all documents" variant="secondary" onPress={onClear} />;
  const status = filter.status === null ? '' : `${STATUS_LABELS[filter.status].toLowerCase()} `;
  const category = `${status}${filter.type ?? 'document'}s`;

  if (filter.query.trim() !== '') {
    return (
      <EmptyState
        icon={Search}
        title="No matches"
        message={`No ${category} have that customer or number.`}
        actions={actions}
      />
    );
  }
  if (filter.status === 'overdue') {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing overdue"
        message="No invoice is past its due date."
        actions={actions}
      />
    );
  }
  return <EmptyState icon={Search} title={`No ${category}`} actions={actions} />;
}
