import { z } from 'zod';
import { UserFacingError } from '../../domain/errors';
import type { Dependencies } from '../dependencies';
import type { LocalState } from '../store/LocalState';
import { hasErrorCode, SIGNED_OUT_MESSAGE } from './ApiError';
import { sendRequest, type ApiCall, type ApiServices } from './sendRequest';

const sessionSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** The token was refused or lost. The painter is signed out, and is asked to sign in again. */
  isExpired: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;

/** The account that the token in the keychain belongs to. */
export const SESSION_STATE: LocalState<Session | null> = {
  id: 'session',
  schema: sessionSchema.nullable(),
  defaultValue: null,
};

export type SessionDependencies = ApiServices & Pick<Dependencies, 'store' | 'tokenStorage'>;

/** Read once per operation, so that a change of account cannot redirect one that is running. */
export interface Credentials {
  userId: string;
  token: string;
}

/** Does nothing if a later sign-in has replaced `token`. */
function expireSession(
  { store, tokenStorage }: SessionDependencies,
  token: string | null,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const session = await store.getState(SESSION_STATE);
    if (session && (await tokenStorage.getToken()) === token) {
      await tokenStorage.clearToken();
      transaction.setState(SESSION_STATE, { ...session, isExpired: true });
    }
  });
}

export async function getCredentials(dependencies: SessionDependencies): Promise<Credentials> {
  const { store, tokenStorage } = dependencies;
  const [session, token] = await store.runTransaction(() =>
    Promise.all([store.getState(SESSION_STATE), tokenStorage.getToken()]),
  );
  if (!session || session.isExpired || token === null) {
    await expireSession(dependencies, token);
    throw new UserFacingError('getCredentials: no valid session and token', SIGNED_OUT_MESSAGE);
  }
  return { userId: session.userId, token };
}

/** A 401 expires the session. */
export async function sendAuthorizedRequest<Data>(
  dependencies: SessionDependencies,
  { token }: Credentials,
  call: ApiCall<Data>,
): Promise<Data> {
  try {
    return await sendRequest(dependencies, call, token);
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) {
      await expireSession(dependencies, token);
    }
    throw error;
  }
}
