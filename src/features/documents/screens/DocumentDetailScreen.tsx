import type { ReactElement } from 'react';
import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import { UnreadableRecordError } from '../../../shared/domain/errors';
import { useDocumentDetails } from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { DocumentDetail } from '../components/detail/DocumentDetail';
import { UnreadableDocument } from '../components/detail/UnreadableDocument';
import { useFocusedValue } from '../hooks/useFocusedValue';

/** While another screen covers this one, a write renders only this component. */
function FocusedDocumentDetail({ details }: { details: DocumentDetails }): ReactElement {
  return <DocumentDetail details={useFocusedValue(details)} />;
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  const { documentId } = route.params;
  const query = useDocumentDetails(documentId);
  if (query.error instanceof UnreadableRecordError) {
    return <UnreadableDocument documentId={documentId} message={query.error.userMessage} />;
  }
  return (
    <QueryScreen query={query}>
      {details => <FocusedDocumentDetail details={details} />}
    </QueryScreen>
  );
}
