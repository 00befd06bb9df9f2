import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../../domain/services';

/** An unknown state (`null`) counts as online, so that the request itself decides. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkStatus(): NetworkStatus {
  // Disables the default probe of a Google host. `configure` removes listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns the cached state, which iOS does not update in the background.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnlineState(state))),
  };
}
