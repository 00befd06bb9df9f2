import { sendRequest } from '../../../shared/infrastructure/api/sendRequest';
import {
  SESSION_STATE,
  type SessionDependencies,
} from '../../../shared/infrastructure/api/session';

export async function signIn(
  dependencies: SessionDependencies,
  email: string,
  code: string,
): Promise<void> {
  const { store, tokenStorage } = dependencies;
  const { token, userId } = await sendRequest(dependencies, client =>
    client.POST('/auth/verify', { body: { email, code } }),
  );
  // An interruption between the writes must not pair one account's id with another's token.
  await store.setState(SESSION_STATE, null);
  await tokenStorage.setToken(token);
  await store.setState(SESSION_STATE, { userId, email, isExpired: false });
}
