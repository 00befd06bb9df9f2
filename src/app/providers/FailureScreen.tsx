import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { getUserMessage } from '../../shared/domain/errors';
import { ErrorState, Screen, UiProvider } from '../../shared/ui';

/** Retry mounts the app again from storage, where the editor also keeps its unsaved content. */
export function FailureScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <UiProvider>
      <Screen header="none">
        <ErrorState
          title="Brushbook had to stop"
          message={getUserMessage(error, 'Everything you saved is still on this phone.')}
          onRetry={() => resetErrorBoundary()}
        />
      </Screen>
    </UiProvider>
  );
}
