import {
  FIRST_CODE,
  type GoverningData,
} from '../../../src/utils/governingData';
import { packLexicon } from '../../../src/utils/lexicon';
import { foldWidthAndCase } from '../../../src/utils/normalize';
import { readOtherLaws, type Topic } from './otherLaws';

const pack = (value: number): string => String.fromCharCode(FIRST_CODE + value);

/** The title and all words that are enough alone make one topic, with the same words on both sides. */
function mergeLoneWords(title: string, topics: Topic[]): Topic[] {
  const isLone = ([first, second]: Topic): boolean =>
    first.join() === second.join();
  const words = [foldWidthAndCase(title), ...topics.filter(isLone).flat(2)];
  return [[words, words], ...topics.filter(topic => !isLone(topic))];
}

export function buildGoverning(contentDir: string): GoverningData {
  const { topicsByTitle, unrelated } = readOtherLaws(contentDir);
  const topics = [...topicsByTitle].flatMap(([title, written], law) =>
    mergeLoneWords(title, written).map(sides => ({ law, sides })),
  );
  const sidesOfWord = new Map(unrelated.map(word => [word, '']));
  topics
    .flatMap(({ sides }) => sides)
    .forEach((words, side) => {
      for (const word of new Set(words)) {
        sidesOfWord.set(word, (sidesOfWord.get(word) ?? '') + pack(side));
      }
    });
  return {
    titles: [...topicsByTitle.keys()],
    lawOfTopic: topics.map(({ law }) => pack(law)).join(''),
    words: packLexicon(sidesOfWord),
  };
}
