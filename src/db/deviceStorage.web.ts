import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME, type KeyValueStorage } from './storage';

const database = createAsyncStorage(DATABASE_NAME);
const otherTabs = new BroadcastChannel(DATABASE_NAME);

export const deviceStorage: KeyValueStorage = {
  getMany: keys => database.getMany(keys),

  async setMany(entries) {
    await database.setMany(entries);
    otherTabs.postMessage(Object.keys(entries));
  },

  exclusively: task => navigator.locks.request(DATABASE_NAME, task),

  onChange(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void =>
      listener(data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
