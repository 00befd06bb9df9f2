import { useState, type ReactElement } from 'react';
import { createId } from '../../../shared/domain/createId';
import type { TermsClause } from '../../../shared/domain/entities/clause';
import { createEntityFields } from '../../../shared/domain/entities/entity';
import { useRecord } from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { ClauseForm } from '../components/ClauseForm';

function createEmptyClause(): TermsClause {
  return { ...createEntityFields(createId()), topic: 'scope', title: '', body: '', builtIn: false };
}

function NewClauseForm(): ReactElement {
  const [clause] = useState(createEmptyClause);
  return <ClauseForm clause={clause} isNew />;
}

function SavedClauseForm({ clauseId }: { clauseId: string }): ReactElement {
  return (
    <QueryScreen title="Edit clause" query={useRecord('clauses', clauseId)}>
      {clause => <ClauseForm clause={clause} isNew={false} />}
    </QueryScreen>
  );
}

export function ClauseEditorScreen({ route }: ScreenProps<'ClauseEditor'>): ReactElement {
  const { clauseId } = route.params;
  return clauseId ? <SavedClauseForm clauseId={clauseId} /> : <NewClauseForm />;
}
