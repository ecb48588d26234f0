import type { GoverningData } from '../../../src/utils/governingData';
import { packLexicon } from '../../../src/utils/lexicon';
import { packNumber } from '../../../src/utils/packedNumbers';
import { readOtherLaws } from './otherLaws';

export function buildGoverning(contentDir: string): GoverningData {
  const { topicsByTitle, unrelated, meetDemands } = readOtherLaws(contentDir);
  // A law's lone words make one topic, with all of them on both sides.
  const topics = [...topicsByTitle.values()].flatMap(({ words, pairs }, law) =>
    [[words, words], ...pairs].map(sides => ({ law, sides })),
  );
  const sidesOfWord = new Map(unrelated.map(word => [word, '']));
  topics
    .flatMap(({ sides }) => sides)
    .forEach((words, side) => {
      for (const word of new Set(words)) {
        sidesOfWord.set(word, (sidesOfWord.get(word) ?? '') + packNumber(side));
      }
    });
  const titles = [...topicsByTitle.keys()];
  return {
    titles,
    meetDemands: titles.flatMap((title, law) =>
      meetDemands.some(start => title.startsWith(start)) ? [law] : [],
    ),
    lawOfTopic: topics.map(({ law }) => packNumber(law)).join(''),
    words: packLexicon(sidesOfWord),
  };
}
