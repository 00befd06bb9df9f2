import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../domain/services';

const DATABASE_NAME = 'brushbook';

/** The library's default export is its legacy store, whose `setMany` is not atomic on iOS. */
export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
