import { useState, type ReactElement } from 'react';
import { SESSION_STATE } from '../../../shared/infrastructure/api/session';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { Button, QueryScreen, Screen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import type { CodeRequest } from '../application/requestCode';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { useCodeForm } from '../hooks/useCodeForm';
import { useEmailForm } from '../hooks/useEmailForm';

interface SignInStepsProps {
  defaultEmail: string;
  onSignedIn: () => void;
}

// Both steps share one `Screen`. The keyboard stays open between them, and Android reports no
// keyboard event to a `KeyboardAvoidingView` that mounts while it is open.
function SignInSteps({ defaultEmail, onSignedIn }: SignInStepsProps): ReactElement {
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const codeForm = useCodeForm(request?.email ?? '', onSignedIn);
  const emailForm = useEmailForm(defaultEmail, showCodeStep);
  const { submitForm, isPending } = request ? codeForm : emailForm;

  function showCodeStep(nextRequest: CodeRequest): void {
    codeForm.clearCode();
    setRequest(nextRequest);
  }

  return (
    <Screen
      onBack={request ? () => setRequest(null) : undefined}
      bottomBar={
        <Button
          label={request ? 'Sign in' : 'Send code'}
          onPress={submitForm}
          isLoading={isPending}
        />
      }
    >
      {request ? (
        <CodeStep form={codeForm} request={request} onCodeRequested={showCodeStep} />
      ) : (
        <EmailStep form={emailForm} />
      )}
    </Screen>
  );
}

/** Suggests the address of an expired session, and returns to the previous screen on success. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  return (
    <QueryScreen query={useLocalState(SESSION_STATE)}>
      {session => (
        <SignInSteps defaultEmail={session?.email ?? ''} onSignedIn={navigation.goBack} />
      )}
    </QueryScreen>
  );
}
