import { lettersOf } from './page';

/** A caption, then 规定 or the like, before the quoted words. */
const INTRODUCTION =
  /^(?:[(【][^()【】]{0,24}[)】])?(?:[^,;:。]{0,6}?(?:规定|指出)了?)?[,:“"「『‘]*/;
const LONGEST_QUOTATION = 39;

/** The share of the words, cut into pieces, that a text holds. */
export function shareIn(
  text: string,
  words: string,
  size: number,
  step = 1,
): number {
  let [pieces, found] = [0, 0];
  for (let at = 0; at + size <= words.length; at += step, pieces += 1)
    if (text.includes(words.slice(at, at + size))) found += 1;
  return pieces && found / pieces;
}

/** The opening that the text after a number gives as its wording: a sentence, or two short ones. */
export function quotationIn(after: string): string {
  const words = after.replace(INTRODUCTION, '');
  const opening = words.replace(/^、.*|^(.{10,}?)[。”」』].*/, '$1');
  return lettersOf(opening.replace(/。第.*/, '')).slice(0, LONGEST_QUOTATION);
}
