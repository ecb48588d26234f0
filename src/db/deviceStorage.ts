import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME, soleWriterOf, type KeyValueStorage } from './storage';

// A phone runs one copy of the app.
export const deviceStorage: KeyValueStorage = soleWriterOf(
  createAsyncStorage(DATABASE_NAME),
);
