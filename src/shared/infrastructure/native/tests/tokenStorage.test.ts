import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTokenStorage } from '../tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

function createInstallation() {
  const fileNames = new Set();
  return createTokenStorage({
    hasFile: async file => fileNames.has(file.name),
    writeFile: async file => fileNames.add(file.name),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  let credentials = false;
  jest.mocked(getGenericPassword).mockImplementation(async () => credentials);
  jest.mocked(resetGenericPassword).mockImplementation(async () => (credentials = false));
  jest
    .mocked(setGenericPassword)
    .mockImplementation(async (username, password) => (credentials = { username, password }));
});

test('a stored token is read back', async () => {
  const tokenStorage = createInstallation();
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('a cleared token reads as null', async () => {
  const tokenStorage = createInstallation();
  await tokenStorage.setToken('token-1');
  await tokenStorage.clearToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('the token is restricted to this device', async () => {
  await createInstallation().setToken('token-1');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service: 'com.brushbook.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test("a new installation removes the previous installation's token", async () => {
  await createInstallation().setToken('token-1');

  expect(await createInstallation().getToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});

test('setToken rejects when the keychain refuses the write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(createInstallation().setToken('token-1')).rejects.toThrow('refused the write');
});
