import {
  packList,
  pairKey,
  type Posting,
} from '../../../src/services/search/packing';
import type { PackedGrams } from '../../../src/utils/search/searchIndexData';

/** Posting lists by first unit, then by second unit (empty for the unit alone). */
export type PostingTable = Map<string, Map<string, Posting[]>>;

export function packRows(table: PostingTable, size: number): PackedGrams {
  // The commonest units get the shortest ids, and their pairs are found first.
  const count = (unit: string): number => table.get(unit)?.get('')?.length ?? 0;
  const units = [...table.keys()].sort((a, b) => count(b) - count(a));
  const ids = new Map(units.map((unit, id) => [unit, id]));
  const idOf = (unit: string): number => ids.get(unit) ?? -1;
  const rows = units.map(first =>
    [...(table.get(first) ?? [])]
      .sort(([a], [b]) => idOf(a) - idOf(b))
      .map(
        ([second, postings]) =>
          (second && pairKey(idOf(second))) + packList(postings),
      )
      .join(''),
  );
  return { units: units.join(' '), rows, size };
}
