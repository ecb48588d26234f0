import type { ContentMeta } from '../utils/statute/entities';
import { foldWidthAndCase, simplify } from '../utils/text/normalize';

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// NFKC would run these into the number before them. 1079① and 第②项 are pinpoints; any other is a footnote's mark.
const RAISED_NUMBER = /[①-⑳]+|[⁰¹²³⁴-⁹]+/g;
const CIRCLED_PINPOINT = /^[\d０-９第][①-⑳]|[①-⑳][款项項]$/;
/** Taiwan's laws have these very titles, which are only nicknames of ours. */
const TAIWAN_TITLE =
  /(^|[^\u4e00-\u9fff]|[依據按照])(《?(?:民法|消費者保護法)》?\s?第[^條条]{1,9}條)/g;

function bracketed(number: string, at: number, text: string): string {
  const around = text.substring(at - 1, at + number.length + 1);
  return CIRCLED_PINPOINT.test(around)
    ? number.replace(/./g, '($&)')
    : `[${number}]`;
}

/** Typed or pasted text as citations and text search read it: half-width, lower-case and simplified, with its punctuation. */
export function foldQuery(
  typed: string,
  variants: ContentMeta['variants'],
): string {
  const visible = typed
    .replace(INVISIBLE, '')
    .replace(RAISED_NUMBER, bracketed);
  const folded = foldWidthAndCase(visible).replace(TAIWAN_TITLE, '$1台湾$2');
  return simplify(folded, variants);
}
