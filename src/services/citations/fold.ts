import type { ContentMeta } from '../../utils/statute/entities';
import { foldWidthAndCase, simplify } from '../../utils/normalize';
import { CHINESE_NUMERAL_CHARS, parseNumeral } from '../../utils/numerals';

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** NFKC would run the ① of 1079① into the number. */
const CIRCLED = /[①-⑳]/g;
const SPACED_NUMERAL = new RegExp(
  `第(?:\\s*[${CHINESE_NUMERAL_CHARS}]){2,7}`,
  'g',
);
/** Taiwan's laws have these very titles, which are only nicknames of ours. */
const TAIWAN_TITLE =
  /(^|[^\u4e00-\u9fff]|[依據按照])(《?(?:民法|消費者保護法)》?\s*第[^條条]{1,9}條)/g;

/** PDFs and line breaks split numerals: 第一千 零七十七条. */
function joinNumeral(spaced: string): string {
  const joined = spaced.replace(/\s/g, '');
  const isOneNumber = /[十百千]/.test(joined) && parseNumeral(joined.slice(1));
  return isOneNumber ? joined : spaced;
}

/** Typed or pasted text as the grammar reads it: half-width, lower-case and simplified, with its punctuation. */
export function foldQuery(
  typed: string,
  variants: ContentMeta['variants'],
): string {
  const visible = typed.replace(INVISIBLE, '').replace(CIRCLED, '($&)');
  const folded = foldWidthAndCase(visible).replace(TAIWAN_TITLE, '$1台湾$2');
  return simplify(folded, variants).replace(SPACED_NUMERAL, joinNumeral);
}
