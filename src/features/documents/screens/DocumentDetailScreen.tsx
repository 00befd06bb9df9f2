import type { ReactElement } from 'react';
import { useDocumentDetails } from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { DocumentDetail } from '../components/detail/DocumentDetail';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  return (
    <QueryScreen query={useDocumentDetails(route.params.documentId)}>
      {details => <DocumentDetail details={details} />}
    </QueryScreen>
  );
}
