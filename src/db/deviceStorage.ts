import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME, type KeyValueStorage } from './storage';

const database = createAsyncStorage(DATABASE_NAME);

// A phone runs one copy of the app, so there is no other writer to exclude or hear from.
export const deviceStorage: KeyValueStorage = {
  getMany: keys => database.getMany(keys),
  setMany: entries => database.setMany(entries),
  exclusively: task => task(),
  onChange: () => () => {},
};
