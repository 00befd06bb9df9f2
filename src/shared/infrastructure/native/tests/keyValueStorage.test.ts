import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '../keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

test('the storage opens the database that installed apps already use', () => {
  createKeyValueStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('brushbook');
});
