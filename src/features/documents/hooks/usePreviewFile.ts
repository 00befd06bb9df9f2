import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../../../shared/domain/createId';
import type { AppFile } from '../../../shared/domain/services';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import { renderDocumentPdf, type PrintedDocument } from '../../pdf';

type PreviewFile =
  | { status: 'rendering' }
  | { status: 'failed'; retry: () => unknown }
  | {
      status: 'rendered';
      file: AppFile;
      /** The viewer's `key`. It differs between renderings, which can share a file name. */
      renderId: string;
      isViewerLoaded: boolean;
      onViewerLoad: () => void;
      onViewerError: () => void;
    };

/** Renders the PDF whenever its printed content changes, and after no other write. */
export function usePreviewFile(printed: PrintedDocument): PreviewFile {
  const dependencies = useDependencies();
  const [loadedRenderId, setLoadedRenderId] = useState<string | null>(null);
  const [failedRenderId, setFailedRenderId] = useState<string | null>(null);
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: queryKeys.external('pdf', printed),
    queryFn: async () => ({
      file: await renderDocumentPdf(dependencies, printed),
      renderId: createId(),
    }),
  });

  if (isFetching) {
    return { status: 'rendering' };
  }
  if (isError || !data || data.renderId === failedRenderId) {
    return { status: 'failed', retry: refetch };
  }
  return {
    status: 'rendered',
    ...data,
    isViewerLoaded: data.renderId === loadedRenderId,
    onViewerLoad: () => setLoadedRenderId(data.renderId),
    onViewerError: () => setFailedRenderId(data.renderId),
  };
}
