import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import type { Business } from '../../../../shared/domain/entities/business';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { ErrorState, LoadingState, Screen } from '../../../../shared/ui';
import { createPrintedDocument } from '../../../pdf';
import { usePreviewFile } from '../../hooks/usePreviewFile';
import { PreviewActionBar } from './PreviewActionBar';

export interface PdfPreviewProps {
  details: DocumentDetails;
  business: Business;
}

export function PdfPreview({ details, business }: PdfPreviewProps): ReactElement {
  const { PdfViewer, locale } = useDependencies();
  const printed = useMemo(
    () => createPrintedDocument(details, business, locale),
    [details, business, locale],
  );
  const preview = usePreviewFile(printed);

  if (preview.status !== 'rendered') {
    return (
      <Screen title="Preview">
        {preview.status === 'rendering' ? (
          <LoadingState message="Making your PDF…" />
        ) : (
          <ErrorState
            title="The PDF couldn't be made"
            message={`${printed.number} is saved, so nothing is lost. If this keeps happening, check that your phone has free space.`}
            onRetry={preview.retry}
          />
        )}
      </Screen>
    );
  }

  // Sharing can close this screen, and Android's viewer can crash if it is unmounted mid-load.
  const actionBar = (
    <PreviewActionBar
      item={details.item}
      file={preview.file}
      subject={printed.subject}
      isDisabled={!preview.isViewerLoaded}
    />
  );
  return (
    <Screen title="Preview" body="fixed" bottomBar={actionBar}>
      <View className="flex-1 border-t border-border bg-muted">
        <PdfViewer
          key={preview.renderId}
          file={preview.file}
          onLoad={preview.onViewerLoad}
          onError={preview.onViewerError}
        />
      </View>
    </Screen>
  );
}
