export type Entries = Record<string, string>;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: every entry is saved, or none. */
  setMany(entries: Entries): Promise<void>;
  /** Runs a read followed by a write with no other tab's write between them. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
  /** Reports the keys that another tab wrote. Returns a function that stops the reports. */
  onChange(listener: (keys: string[]) => void): () => void;
}

/** The earlier Civil Code reader's store, which this app only reads. */
export type LegacyStorage = Pick<KeyValueStorage, 'getMany'>;

export const DATABASE_NAME = 'law-reader';
