import type { ReactElement } from 'react';
import { useBusiness, useDocumentDetails } from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { BusinessNamePrompt } from '../components/preview/BusinessNamePrompt';
import { MissingContentPrompt } from '../components/preview/MissingContentPrompt';
import { PdfPreview, type PdfPreviewProps } from '../components/preview/PdfPreview';
import { findMissingContent } from '../domain/contentRules';

function PreviewContent({ details, business }: PdfPreviewProps): ReactElement {
  const missingContentMessages = Object.values(findMissingContent(details.document));
  if (missingContentMessages.length > 0) {
    return <MissingContentPrompt item={details.item} messages={missingContentMessages} />;
  }
  if (business.name === '') {
    return <BusinessNamePrompt />;
  }
  return <PdfPreview details={details} business={business} />;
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
