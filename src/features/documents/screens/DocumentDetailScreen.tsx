import type { ReactElement } from 'react';
import { UnreadableRecordError } from '../../../shared/domain/errors';
import { useDocumentDetails } from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { DocumentDetail } from '../components/detail/DocumentDetail';
import { UnreadableDocument } from '../components/detail/UnreadableDocument';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  const { documentId } = route.params;
  const query = useDocumentDetails(documentId);
  if (query.error instanceof UnreadableRecordError) {
    return <UnreadableDocument documentId={documentId} message={query.error.userMessage} />;
  }
  return <QueryScreen query={query}>{details => <DocumentDetail details={details} />}</QueryScreen>;
}
