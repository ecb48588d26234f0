import { checksum } from './checksum';
import { parseJson, unwrap, wrap } from './envelope';
import type { Entries, KeyValueStorage } from './storage';

export interface RecordFormat<T> {
  key: string;
  empty: T;
  /** The first turns format 1 into format 2, and so on. Each may be given damaged data. */
  migrations: ((data: unknown) => unknown)[];
  /** What is valid in `data`, and whether that is all of it. */
  salvage(data: unknown): { value: T; intact: boolean };
}

/** What one key held when it was last read or written. */
export interface StoredRecord<T> {
  format: RecordFormat<T>;
  raw: string | null;
  value: T;
  condition: 'sound' | 'damaged' | 'newer';
}

const FLAT_OBJECT = /\{[^{}]*\}/g;

function versionOf({ migrations }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

export function decodeRecord<T>(
  format: RecordFormat<T>,
  raw: string | null = null,
): StoredRecord<T> {
  const blank = { format, raw, value: format.empty };
  if (raw === null) return { ...blank, condition: 'sound' };

  const { v, data } = unwrap(raw);
  if (typeof v === 'number' && v > versionOf(format)) {
    return { ...blank, condition: 'newer' };
  }
  // Rows are flat, so the whole ones can be picked out of cut-off JSON.
  const isWrapped = typeof v === 'number' && Number.isInteger(v) && v >= 1;
  const { value, intact } = format.salvage(
    isWrapped
      ? format.migrations
          .slice(v - 1)
          .reduce((older, migrate) => migrate(older), data)
      : raw.match(FLAT_OBJECT)?.map(parseJson),
  );
  const condition = isWrapped && intact ? 'sound' : 'damaged';
  return { format, raw, value, condition };
}

export async function readRecord<T>(
  storage: KeyValueStorage,
  format: RecordFormat<T>,
): Promise<StoredRecord<T>> {
  const found = await storage.getMany([format.key]);
  return decodeRecord(format, found[format.key]);
}

/**
 * The entries that replace a record, to be saved in one transaction.
 * Every write goes through here, so nothing unreadable is overwritten without a backup.
 */
export function replacementOf<T>(
  { format, raw, condition }: StoredRecord<T>,
  value: T,
): Entries {
  if (condition === 'newer') {
    throw new Error(`${format.key} was saved in a newer format`);
  }
  const entries = { [format.key]: wrap(value, versionOf(format)) };
  if (condition === 'damaged' && raw !== null) {
    entries[`backup/${format.key}/${checksum([raw])}`] = raw;
  }
  return entries;
}
