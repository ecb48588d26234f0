export type Entries = Record<string, string>;

/** What keys hold: a string, or null for no value. Anything else is damage. */
export type Found = Record<string, unknown>;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Found>;
  /**
   * One transaction: reads the keys, and saves all the entries that `change` gives, or none.
   * Transactions run in the order in which they were asked for.
   */
  update(keys: string[], change: (found: Found) => Entries): Promise<void>;
  /** Reports the keys that another tab wrote. Returns a function that stops the reports. */
  onChange(listener: (keys: string[]) => void): () => void;
}

export type ReadableStorage = Pick<KeyValueStorage, 'getMany'>;

export const DATABASE_NAME = 'law-reader';

/** Where nobody else writes, taking turns makes a read and a write one transaction. */
export function soleWriterOf(
  database: ReadableStorage & { setMany(entries: Entries): Promise<void> },
): KeyValueStorage {
  let last: Promise<unknown> = Promise.resolve();
  return {
    getMany: keys => database.getMany(keys),
    update(keys, change) {
      const transaction = last.then(async () => {
        const entries = change(await database.getMany(keys));
        if (Object.keys(entries).length > 0) await database.setMany(entries);
      });
      last = transaction.catch(() => {});
      return transaction;
    },
    onChange: () => () => {},
  };
}
