import {
  getCredentials,
  sendAuthorizedRequest,
  type SessionDependencies,
} from '../../../shared/infrastructure/api/session';
import { clearSession } from './clearSession';

/** Deletes the user and the backup on the server. The phone's records stay. */
export async function deleteAccount(dependencies: SessionDependencies): Promise<void> {
  const credentials = await getCredentials(dependencies);
  await sendAuthorizedRequest(dependencies, credentials, client => client.DELETE('/account'));
  await clearSession(dependencies);
}
