import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import type { TermsClause } from '../../../shared/domain/entities/clause';
import { formatCount } from '../../../shared/domain/text';
import { useLiveRecords } from '../../../shared/infrastructure/query/storeQueries';
import { Button, EmptyState, Icon, ListRow, QueryView, SheetList } from '../../../shared/ui';
import { groupClausesByTopic } from '../domain/topics';

interface ClausePickerSheetProps {
  selectedClauseIds: string[];
  /** Receives every selected clause, in library order. */
  onConfirm: (clauses: TermsClause[]) => void;
  onClose: () => void;
}

export function ClausePickerSheet({
  selectedClauseIds,
  onConfirm,
  onClose,
}: ClausePickerSheetProps): ReactElement {
  const clausesQuery = useLiveRecords('clauses');
  const [selectedIds, setSelectedIds] = useState(selectedClauseIds);
  const clauses = groupClausesByTopic(clausesQuery.data ?? []).flatMap(group => group.clauses);
  const selectedClauses = clauses.filter(clause => selectedIds.includes(clause.id));
  const hasUnsavedChanges = clauses.some(
    ({ id }) => selectedIds.includes(id) !== selectedClauseIds.includes(id),
  );

  function toggleClause(clauseId: string): void {
    setSelectedIds(ids =>
      ids.includes(clauseId) ? ids.filter(id => id !== clauseId) : [...ids, clauseId],
    );
  }

  return (
    <SheetList
      title="Choose terms"
      subtitle={`${formatCount(selectedClauses.length, 'clause')} chosen`}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      items={clauses}
      getKey={clause => clause.id}
      renderItem={clause => {
        const isChecked = selectedIds.includes(clause.id);
        return (
          <ListRow
            role="checkbox"
            isChecked={isChecked}
            title={clause.title}
            subtitle={clause.body}
            accessibilityLabel={clause.title}
            leading={
              <Icon
                icon={isChecked ? CircleCheck : Circle}
                tone={isChecked ? 'primary' : 'muted'}
                size={24}
              />
            }
            onPress={() => toggleClause(clause.id)}
          />
        );
      }}
      emptyState={
        <QueryView query={clausesQuery}>
          {() => (
            <EmptyState
              icon={ScrollText}
              title="No terms yet"
              message="Write clauses or restore the defaults in the Terms tab."
            />
          )}
        </QueryView>
      }
      footer={
        <Button
          label="Done"
          isDisabled={!clausesQuery.data}
          onPress={() => onConfirm(selectedClauses)}
        />
      }
    />
  );
}
