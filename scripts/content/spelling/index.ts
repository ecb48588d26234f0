import { packLexicon } from '../../../src/utils/text/lexicon';
import { packNumber } from '../../../src/utils/search/packedNumbers';
import {
  COUNTERS,
  type KnownWord,
  packWords,
  type SpellingData,
} from '../../../src/utils/search/spellingData';
import type { Statutes } from '../../../src/utils/statute/entities';
import { findCorrectPairs } from './homophones';
import { addTo, countWords } from './knownWords';
import { readLookAlikes } from './lookAlikes';
import { IDEOGRAPHS, soundsOf, usualSound } from './sounds';
import { gatherVocabulary } from './vocabulary';

/** A law's name counts as a word used this often, so gsf is 公司法 before it is 关税法. */
const OUR_LAW_COUNT = 200;
const OTHER_LAW_COUNT = 20;
/** Queries use these far more than the texts do. */
const ASKING_WORD_BONUS = 40;
const COUNTER_BONUS = 400;

const initialsOf = (name: string): string =>
  [...name].map(char => usualSound(char).charAt(0)).join('');

function wordsBySound(
  counts: ReadonlyMap<string, number>,
  names: ReadonlySet<string>,
  lawNames: ReadonlySet<string>,
): Map<string, string> {
  const total = [...counts.values()].reduce((sum, count) => sum + count);
  const bySound = new Map<string, KnownWord[]>();
  for (const [word, count] of counts) {
    const isLaw = lawNames.has(word);
    const known = {
      word,
      cost: Math.log(total / count),
      isName: isLaw || names.has(word),
    };
    for (const sound of soundsOf(word).concat(isLaw ? initialsOf(word) : [])) {
      bySound.set(sound, [...(bySound.get(sound) ?? []), known]);
    }
  }
  return new Map(
    [...bySound]
      .filter(([sound]) => sound.length > 1)
      .map(([sound, words]) => [sound, packWords(words)]),
  );
}

export function buildSpelling(
  statutes: Statutes,
  contentDir: string,
): SpellingData {
  const { ourLaws, otherLaws, names, prose, askingWords } = gatherVocabulary(
    statutes,
    contentDir,
  );
  const counts = countWords(names, prose);
  askingWords.forEach(word => addTo(counts, word, ASKING_WORD_BONUS));
  COUNTERS.forEach(word => addTo(counts, word, COUNTER_BONUS));
  otherLaws.forEach(name => counts.set(name, OTHER_LAW_COUNT));
  ourLaws.forEach(name => counts.set(name, OUR_LAW_COUNT));
  const lawNames = new Set([...ourLaws, ...otherLaws]);
  const sounds = IDEOGRAPHS.map(usualSound);
  const syllables = [...new Set(sounds)];
  return {
    syllables,
    syllableOfIdeograph: sounds
      .map(sound => packNumber(syllables.indexOf(sound)))
      .join(''),
    words: packLexicon(wordsBySound(counts, new Set(names), lawNames)),
    ...findCorrectPairs(new Set(counts.keys()), names, prose),
    lookAlikes: packLexicon(readLookAlikes(contentDir)),
  };
}
