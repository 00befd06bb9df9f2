import { useState, type ReactElement } from 'react';
import { SESSION_STATE } from '../../../shared/infrastructure/api/session';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import type { ScreenProps } from '../../../shared/ui/routes';
import type { CodeRequest } from '../application/requestCode';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

/** Returns to the previous screen after signing in. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { data: expiredSession } = useLocalState(SESSION_STATE);
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(true);

  function showCodeStep(nextRequest: CodeRequest): void {
    setRequest(nextRequest);
    setIsEditingEmail(false);
  }

  if (isEditingEmail || !request) {
    const defaultEmail = request?.email ?? expiredSession?.email ?? '';
    return (
      <EmailStep key={defaultEmail} defaultEmail={defaultEmail} onCodeRequested={showCodeStep} />
    );
  }
  return (
    // The key empties the field when a new code replaces the one typed there.
    <CodeStep
      key={request.resendTimeMs}
      request={request}
      onCodeRequested={showCodeStep}
      onChangeEmail={() => setIsEditingEmail(true)}
      onSignedIn={navigation.goBack}
    />
  );
}
