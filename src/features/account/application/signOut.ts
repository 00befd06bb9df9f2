import { sendRequest } from '../../../shared/infrastructure/api/sendRequest';
import type { SessionDependencies } from '../../../shared/infrastructure/api/session';
import { clearSession } from './clearSession';

/** Succeeds offline too: the only copy of the token is erased, and the server expires it later. */
export async function signOut(dependencies: SessionDependencies): Promise<void> {
  const token = await dependencies.tokenStorage.getToken();
  await clearSession(dependencies);
  if (token !== null) {
    await sendRequest(dependencies, client => client.POST('/auth/signout'), token).catch(
      () => undefined,
    );
  }
}
