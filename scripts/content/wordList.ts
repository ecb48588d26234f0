import { packLexicon, type Lexicon } from '../../src/utils/text/lexicon';
import type { EarlierTexts } from '../../src/utils/statute/earlierLaws';
import type { Statutes } from '../../src/utils/statute/entities';

const PHRASE = /[\u4e00-\u9fa5]+/g;
/** Characters that are words by themselves. */
const FREE =
  /[的之其该本各此在向对与和或及并而但且等由自从至为以将被把按依经因于就不未无非有是应可须得时后前内外中上下起第条款项个一二两三四五六七八九十百千万]/;
/** The segmenter cuts these from their words, as in 抵押|权|人 and 股东|会. */
const ENDING = /^[人权会金费期物书者性额地品证员长方]$/;

/** One word's ending and the next word, as in 当事|人因. */
const isStraddling = (word: string): boolean =>
  word.length === 2 && ENDING.test(word.charAt(0)) && FREE.test(word.charAt(1));

const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });

function wordsOf(phrase: string): string[] {
  const words: string[] = [];
  for (const { segment } of segmenter.segment(phrase)) {
    const last = words[words.length - 1] ?? '';
    // It also leaves words that it does not know, such as 注销, in single characters.
    const isHalf = (last + segment).length === 2 && !FREE.test(last + segment);
    const isEnding = last.length > 1 && ENDING.test(segment);
    if (last && (isHalf || isEnding)) words[words.length - 1] += segment;
    else words.push(segment);
  }
  return words;
}

/** The words of the earlier laws and of those that replaced them. Hermes has no segmenter. */
export function buildWordList(
  { meta, articles }: Statutes,
  earlierTexts: EarlierTexts,
): Lexicon {
  const replacing = new Set(meta.earlierLaws.map(law => law.replacedBy));
  const words = [
    ...Object.values(earlierTexts).flat(),
    ...articles
      .filter(({ lawId }) => replacing.has(lawId))
      .map(({ text }) => text),
  ]
    .flatMap(text => text.match(PHRASE) ?? [])
    .flatMap(wordsOf)
    .filter(word => word.length > 1 && !isStraddling(word));
  return packLexicon(new Map(words.map(word => [word, ''])));
}
