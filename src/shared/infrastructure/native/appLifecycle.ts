import { AppState } from 'react-native';
import type { AppLifecycle } from '../../domain/services';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // `inactive` counts as background: iOS can kill the app from the switcher in that state.
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
