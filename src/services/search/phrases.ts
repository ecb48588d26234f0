import { foldWidthAndCase, normalize } from '../../utils/text/normalize';
import { toChineseNumeral } from '../../utils/text/numerals';

const MEASURED = /\b([1-9]\d{0,2}) ?(?=[天日月年倍岁人名次个万]|周岁|小时)/g;

const spell = (digits: string): string => toChineseNumeral(Number(digits));

/** 30天 → 三十日, 两倍 → 二倍, 10% → 百分之十, 2/3 → 三分之二, 8岁 → 八周岁. */
function spellAsStatutes(folded: string): string {
  return folded
    .replace(/\b([1-9]\d?) ?%/g, (_, share) => `百分之${spell(share)}`)
    .replace(/\b([1-9])\/([1-9])\b/g, (_, a, b) => `${spell(b)}分之${spell(a)}`)
    .replace(MEASURED, (_, digits) => spell(digits))
    .replace(/两(?=[天日年倍岁]|周岁|个月)|双(?=倍)/g, '二')
    .replace(/([一二三四五六七八九十百])天/g, '$1日')
    .replace(/([一二三四五六七八九十百])岁/g, '$1周岁');
}

/** The normalized stretches between a text's punctuation, with numbers spelled one way. Ranking compares these. */
export function phrasesOf(text: string): string[] {
  return spellAsStatutes(foldWidthAndCase(text))
    .split(/(?![\u4e00-\u9fff])[^\p{L}\p{N}+]/u)
    .map(normalize)
    .filter(phrase => phrase !== '');
}
