import { inTime } from '../utils/deadline';
import {
  soleWriterOf,
  type KeyValueStorage,
  type ReadableStorage,
} from './storage';

/** Reads what it can from a storage and never writes to it: changes last until the app closes. */
export function untouched(storage: ReadableStorage): KeyValueStorage {
  const changed = new Map<string, string>();
  let isHanging = false;

  async function read(key: string): Promise<unknown> {
    if (isHanging) return null;
    const value = storage.getMany([key]).then(
      found => found[key],
      () => null,
    );
    return inTime(value).catch(() => {
      isHanging = true;
      return null;
    });
  }

  return soleWriterOf({
    getMany: async keys =>
      Object.fromEntries(
        await Promise.all(
          keys.map(async key => [key, changed.get(key) ?? (await read(key))]),
        ),
      ),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, raw]) => changed.set(key, raw)),
  });
}
