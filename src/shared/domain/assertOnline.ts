import { OFFLINE_MESSAGE, UserFacingError } from './errors';
import type { NetworkStatus } from './services';

export async function assertOnline(network: NetworkStatus): Promise<void> {
  if (!(await network.isOnline())) {
    throw new UserFacingError('assertOnline: network.isOnline() resolved false', OFFLINE_MESSAGE);
  }
}
