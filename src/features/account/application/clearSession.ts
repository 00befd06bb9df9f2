import {
  SESSION_STATE,
  type SessionDependencies,
} from '../../../shared/infrastructure/api/session';

export async function clearSession({ store, tokenStorage }: SessionDependencies): Promise<void> {
  await store.setState(SESSION_STATE, null);
  await tokenStorage.clearToken();
}
