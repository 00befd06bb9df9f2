import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { AppFile, FileService, TokenStorage } from '../../domain/services';

const service = 'com.brushbook.session';

/** The iOS keychain outlives an uninstall. This file does not, so it identifies a stale token. */
const SESSION_MARKER: AppFile = { directory: 'documents', name: 'session.marker' };

export function createTokenStorage(files: FileService): TokenStorage {
  async function clearToken(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    async getToken() {
      if (!(await files.hasFile(SESSION_MARKER))) {
        await clearToken();
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await files.writeFile(SESSION_MARKER, '', 'utf8');
      const result = await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`setToken: the keychain refused the write to service "${service}"`);
      }
    },

    clearToken,
  };
}
