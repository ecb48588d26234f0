// AsyncStorage's own database, opened directly: AsyncStorage cannot reopen a dropped connection.
import { openDB, unwrap, type IDBPDatabase } from 'idb';
import { inTime } from '../utils/deadline';
import { DATABASE_NAME, type KeyValueStorage } from './storage';

const TABLE = 'entries';
/** What browsers call the errors of a connection that they have dropped. */
const DISCONNECTED = ['InvalidStateError', 'UnknownError', 'AbortError'];

let connection: Promise<IDBPDatabase> | undefined;

function forget(dropped: Promise<IDBPDatabase>): void {
  if (connection === dropped) connection = undefined;
}

function connect(): Promise<IDBPDatabase> {
  if (!globalThis.indexedDB) {
    throw new DOMException('There is no IndexedDB', 'NotSupportedError');
  }
  const opening: Promise<IDBPDatabase> = openDB(DATABASE_NAME, 1, {
    upgrade: database => database.createObjectStore(TABLE),
    blocking: async () => (await opening).close(),
  });
  // A retry must not wait for an opening that failed or hangs.
  inTime(opening).catch(() => forget(opening));
  return opening;
}

async function connected<T>(
  task: (database: IDBPDatabase) => Promise<T>,
): Promise<T> {
  const used = (connection ??= connect());
  try {
    return await task(await used);
  } catch (error) {
    if (!DISCONNECTED.includes((error as Error).name)) throw error;
    forget(used);
    return task(await (connection ??= connect()));
  }
}

async function read(
  table: { get(key: string): Promise<unknown> },
  keys: string[],
): ReturnType<KeyValueStorage['getMany']> {
  const values = await Promise.all(keys.map(key => table.get(key)));
  return Object.fromEntries(keys.map((key, at) => [key, values[at] ?? null]));
}

/** Without it, a tab learns of another's change at its own next write to that key. */
function joinOtherTabs(): BroadcastChannel | undefined {
  try {
    return new BroadcastChannel(DATABASE_NAME);
  } catch {
    return undefined;
  }
}

const otherTabs = joinOtherTabs();

export const deviceStorage: KeyValueStorage = {
  getMany: keys =>
    connected(async database => {
      const { store, done } = database.transaction(TABLE);
      const [found] = await Promise.all([read(store, keys), done]);
      return found;
    }),

  update: (keys, change) =>
    connected(async database => {
      const transaction = database.transaction(TABLE, 'readwrite');
      const { store, done } = transaction;
      const write = async (): Promise<string[]> => {
        const entries = Object.entries(change(await read(store, keys)));
        try {
          // A put that fails later aborts the transaction itself, and `done` tells.
          for (const [key, value] of entries) unwrap(store).put(value, key);
        } catch (error) {
          // One that throws would leave those before it to be committed.
          transaction.abort();
          throw error;
        }
        return entries.map(([key]) => key);
      };
      const [written] = await Promise.all([write(), done]);
      if (written.length > 0) otherTabs?.postMessage(written);
    }),

  onChange(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void =>
      listener(data);
    otherTabs?.addEventListener('message', onMessage);
    return () => otherTabs?.removeEventListener('message', onMessage);
  },
};
