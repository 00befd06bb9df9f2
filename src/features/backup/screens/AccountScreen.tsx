import { useEffect, useRef, type ReactElement } from 'react';
import { SESSION_STATE } from '../../../shared/infrastructure/api/session';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { OnboardingRestoreView } from '../components/OnboardingRestoreView';
import { SignedInView } from '../components/SignedInView';
import { SignedOutView } from '../components/SignedOutView';

export function AccountScreen({ navigation, route }: ScreenProps<'Account'>): ReactElement {
  const shouldRestore = route.params?.shouldRestore ?? false;
  const sessionQuery = useLocalState(SESSION_STATE);
  const needsSignIn = shouldRestore && sessionQuery.data === null;
  const hasOpenedSignInRef = useRef(false);

  useEffect(() => {
    if (needsSignIn && !hasOpenedSignInRef.current) {
      hasOpenedSignInRef.current = true;
      navigation.navigate('SignIn');
    }
  }, [needsSignIn, navigation]);

  return (
    <QueryScreen query={sessionQuery} title="Account and backup">
      {session => {
        if (!session || session.isExpired) {
          return <SignedOutView isExpired={session !== null} />;
        }
        return shouldRestore ? (
          <OnboardingRestoreView key={session.userId} email={session.email} />
        ) : (
          <SignedInView key={session.userId} session={session} />
        );
      }}
    </QueryScreen>
  );
}
