import { Linking } from 'react-native';
import type { LinkOpener } from '../../domain/services';

/** `openURL` rejects when no app handles the URL. Unlike `canOpenURL`, it needs no declared schemes. */
export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
