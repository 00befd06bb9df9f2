import type { ReactElement } from 'react';
import {
  useBusiness,
  useDocumentDetails,
  useDocumentList,
} from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { BusinessNamePrompt } from '../components/preview/BusinessNamePrompt';
import { DraftRenumbering } from '../components/preview/DraftRenumbering';
import { MissingContentPrompt } from '../components/preview/MissingContentPrompt';
import { PdfPreview, type PdfPreviewProps } from '../components/preview/PdfPreview';
import { findMissingContent } from '../domain/contentRules';
import { needsNewNumber } from '../domain/needsNewNumber';

function PreviewContent({ details, business }: PdfPreviewProps): ReactElement {
  const listQuery = useDocumentList();
  const missingContentMessages = Object.values(findMissingContent(details.document));
  if (missingContentMessages.length > 0) {
    return <MissingContentPrompt item={details.item} messages={missingContentMessages} />;
  }
  if (business.name === '') {
    return <BusinessNamePrompt />;
  }
  return (
    <QueryScreen title="Preview" query={listQuery}>
      {items =>
        needsNewNumber(details.document, items) ? (
          <DraftRenumbering document={details.document} />
        ) : (
          <PdfPreview details={details} business={business} />
        )
      }
    </QueryScreen>
  );
}

export function DocumentPreviewScreen({ route }: ScreenProps<'DocumentPreview'>): ReactElement {
  const detailsQuery = useDocumentDetails(route.params.documentId);
  const businessQuery = useBusiness();
  return (
    <QueryScreen title="Preview" query={detailsQuery}>
      {details => (
        <QueryScreen title="Preview" query={businessQuery}>
          {business => <PreviewContent details={details} business={business} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
