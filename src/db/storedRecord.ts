import type { RecordKey } from '../utils/records';
import { checksum } from './checksum';
import { legibleObjects, textOf, unwrap, wrap, type Fields } from './envelope';
import type { Entries, Found } from './storage';

export interface RecordFormat<T> {
  key: RecordKey;
  empty: T;
  /** The first turns format 1 into format 2, and so on. Each may be given damaged data. */
  migrations: ((data: unknown) => unknown)[];
  /** Article ids mean something only in one edition of the statutes, so it is saved beside them. */
  namesArticles?: boolean;
  /** What is legible in `data`, and whether that is all of it. */
  salvage(data: unknown): { value: T; intact: boolean };
}

/** What one key held when it was last read or written. */
export interface StoredRecord<T> {
  format: RecordFormat<T>;
  held: unknown;
  value: T;
  /** Format 1 names none. */
  edition?: string;
  condition: 'sound' | 'damaged' | 'newer';
}

function versionOf({ migrations }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

function legibleEnvelope(raw: string, isList: boolean): Fields {
  const objects = legibleObjects(raw);
  const data = isList ? objects : Object.assign({}, ...objects);
  return { ...objects[0], data };
}

export function decodeRecord<T>(
  format: RecordFormat<T>,
  found: Found,
): StoredRecord<T> {
  const held = found[format.key] ?? null;
  const blank = { format, held, value: format.empty };
  if (held === null) return { ...blank, condition: 'sound' };

  const raw = textOf(held);
  const parsed = unwrap(raw);
  const isWhole = raw === held && 'data' in parsed;
  const { v, edition, data } = isWhole
    ? parsed
    : legibleEnvelope(raw, Array.isArray(format.empty));
  const version = Number.isInteger(v) ? Math.max(Number(v), 1) : 1;
  if (version > versionOf(format)) return { ...blank, condition: 'newer' };

  const { value, intact } = format.salvage(
    format.migrations
      .slice(version - 1)
      .reduce((older, migrate) => migrate(older), data),
  );
  return {
    format,
    held,
    value,
    edition: typeof edition === 'string' ? edition : undefined,
    condition: isWhole && v === version && intact ? 'sound' : 'damaged',
  };
}

export function isOfOtherEdition(
  record: StoredRecord<unknown>,
  edition: string,
): boolean {
  return record.edition !== undefined && record.edition !== edition;
}

/**
 * The entries that replace a record, to be saved in one transaction.
 * Every write goes through here, so nothing unreadable is overwritten without a backup.
 */
export function replacementOf<T>(
  { format, held, condition }: StoredRecord<T>,
  value: T,
  edition?: string,
): Entries {
  const { key, namesArticles } = format;
  if (condition === 'newer') {
    throw new Error(`${key} was saved by a newer version`);
  }
  const entries: Entries = {
    [key]: wrap(value, versionOf(format), namesArticles ? edition : undefined),
  };
  if (condition === 'damaged') {
    const raw = textOf(held);
    entries[`backup/${key}/${checksum([raw])}`] = raw;
  }
  return entries;
}
