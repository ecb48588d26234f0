import type { ContentMeta } from '../utils/statute/entities';
import { foldWidthAndCase, simplify } from '../utils/text/normalize';
import { replaceEach, searchFor } from './citations/scan';

const UNSEEN =
  '\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\ufeff';
const INVISIBLE = searchFor('.', UNSEEN);
// NFKC would run these into the number before them. 1079① and 第②项 are pinpoints; any other is a footnote's mark.
const RAISED_NUMBER = searchFor(
  /[①-⑳]+|[⁰¹²³⁴-⁹]+/,
  '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳⁰¹²³⁴⁵⁶⁷⁸⁹',
);
const CIRCLED_PINPOINT = /^[\d０-９第][①-⑳]|[①-⑳][款项項]$/;
/** Taiwan's laws have these very titles, which are only nicknames of ours. */
const TAIWAN_TITLE =
  /(^|[^\u4e00-\u9fff]|[依據按照])(《?(?:民法|消費者保護法)》?\s?第[^條条]{1,9}條)/g;

function bracketed({ 0: number, index, input }: RegExpExecArray): string {
  const around = input.substring(index - 1, index + number.length + 1);
  return CIRCLED_PINPOINT.test(around)
    ? number.replace(/./g, '($&)')
    : `[${number}]`;
}

/** Typed or pasted text as citations and text search read it: half-width, lower-case and simplified, with its punctuation. */
export function foldQuery(
  typed: string,
  variants: ContentMeta['variants'],
): string {
  const visible = replaceEach(typed, INVISIBLE, () => '');
  const folded = foldWidthAndCase(
    replaceEach(visible, RAISED_NUMBER, bracketed),
  );
  return simplify(
    folded.includes('條') ? folded.replace(TAIWAN_TITLE, '$1台湾$2') : folded,
    variants,
  );
}
