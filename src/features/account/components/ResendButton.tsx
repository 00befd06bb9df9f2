import type { ReactElement } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, Text, useToast } from '../../../shared/ui';
import { requestCode, type CodeRequest } from '../application/requestCode';
import { SEND_FAILURE_MESSAGE } from '../domain/signInForms';
import { useSecondsUntil } from '../hooks/useSecondsUntil';

interface ResendButtonProps {
  request: CodeRequest;
  onCodeRequested: (request: CodeRequest) => void;
}

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function ResendButton({ request, onCodeRequested }: ResendButtonProps): ReactElement {
  const dependencies = useDependencies();
  const { showToast, showError } = useToast();
  const secondCount = useSecondsUntil(request.resendTimeMs);

  async function resendCode(): Promise<void> {
    try {
      const nextRequest = await requestCode(dependencies, request.email);
      onCodeRequested(nextRequest);
      if (!nextRequest.isRateLimited) {
        showToast('New code sent');
      }
    } catch (error) {
      showError(error, SEND_FAILURE_MESSAGE);
    }
  }

  if (secondCount > 0) {
    return (
      <Text variant="callout" tone="muted" isTabular className="py-3 text-center">
        {`Send a new code in ${formatCountdown(secondCount)}`}
      </Text>
    );
  }
  return <Button label="Send a new code" variant="ghost" size="compact" onPress={resendCode} />;
}
