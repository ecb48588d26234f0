import { foldWidthAndCase } from '../utils/text/normalize';
import type { RecentSearch } from '../utils/records';

const LONGEST = 50;
/** Typed, dictated, or in the groups in which phone and identity numbers are written. */
const PERSONAL_NUMBER =
  /[\d〇零一幺二三四五六七八九]{7}|(?:1[3-9]\d|0\d{2,3}|[48]00)\W{1,3}\d{3,4}\W{1,3}\d{4}|\d{6}\W\d{4}\W\d{4}/;

/** A long search, or one with a phone or identity number, may tell who someone is. */
export function isStorable(query: string): boolean {
  const isShort = query.length <= 2 * LONGEST && [...query].length <= LONGEST;
  return isShort && !PERSONAL_NUMBER.test(foldWidthAndCase(query));
}

/** Release 2.0.0 stored more. The record opens whole, and such searches go when it is next written. */
export const storableAmong = (rows: RecentSearch[]): RecentSearch[] =>
  rows.filter(row => isStorable(row.query));
