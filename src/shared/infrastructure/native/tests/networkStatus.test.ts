import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from '../networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the reachability probe is disabled', () => {
  createNetworkStatus();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', async (isConnected, expectedIsOnline) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetworkStatus().isOnline()).toBe(expectedIsOnline);
});

test('a subscriber is told of a lost connection', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
