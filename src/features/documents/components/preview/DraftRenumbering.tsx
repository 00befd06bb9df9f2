import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import type { Document } from '../../../../shared/domain/entities/document';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { ErrorState, LoadingState, Screen, useToast } from '../../../../shared/ui';
import { renumberDuplicateDraft } from '../../application/renumberDuplicateDraft';

/** Renumbers on mount. The preview replaces it once the new number is stored. */
export function DraftRenumbering({ document }: { document: Document }): ReactElement {
  const dependencies = useDependencies();
  const { showToast } = useToast();
  const { mutate, isError } = useMutation({
    mutationFn: () => renumberDuplicateDraft(dependencies, document.id),
    onSuccess: number => showToast(`This draft is now ${number}. Its old number was taken.`),
  });
  useEffect(() => mutate(), [mutate]);

  return (
    <Screen title="Preview">
      {isError ? (
        <ErrorState
          title="This draft needs a new number"
          message={`Another document is ${document.number} too, and a new number couldn't be saved. Check that your phone has free space.`}
          onRetry={() => mutate()}
        />
      ) : (
        <LoadingState message="Making your PDF…" />
      )}
    </Screen>
  );
}
