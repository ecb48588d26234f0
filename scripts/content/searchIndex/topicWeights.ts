import { join } from 'node:path';
import { unitsOf } from '../../../src/services/search/grams';
import type { Posting } from '../../../src/services/search/packing';
import type { TopicModelData } from '../../../src/utils/search/searchIndexData';
import type { Statutes } from '../../../src/utils/statute/entities';
import { checkTitle, classesOf, listed } from '../topics';
import { readContentLines } from './contentLines';
import { packRows, type PostingTable } from './packRows';

export const TOPIC_WEIGHTS_FILE = 'topic-weights.txt';
export const TOPIC_WEIGHTS_FORMAT = 'title | bias | answers | grams';

/** What the fit found for one topic, or for having none. */
export interface TopicWeights {
  title: string;
  bias: number;
  /** By article id, the share of the topic's questions that the article answers. */
  answers: Map<string, number>;
  /** By gram, how much it speaks for the topic; always above zero. */
  grams: Map<string, number>;
}

export function formatTopicWeights(weights: TopicWeights): string {
  const column = (values: Map<string, number>): string =>
    Array.from(values, entry => entry.join(' ')).join('；') || '-';
  const { title, bias, answers, grams } = weights;
  return [title, bias, column(answers), column(grams)].join(' | ');
}

export function readTopicWeights(
  contentDir: string,
  { meta, articles }: Statutes,
): TopicWeights[] {
  const known = new Set(articles.map(article => article.id));
  const file = join(contentDir, TOPIC_WEIGHTS_FILE);
  return readContentLines(file, TOPIC_WEIGHTS_FORMAT).map(
    ({ columns: [name = [], bias = [], answers = [], grams = []], fail }) => {
      const stale = (problem: string): never =>
        fail(`${problem}; see "Fitting" in docs/search.md`);
      const numberIn = (text?: string): number =>
        Number.isFinite(Number(text)) ? Number(text) : stale('not a number');
      const values = (entries: string[]): Map<string, number> =>
        new Map(
          listed(entries)
            .map(entry => entry.split(' '))
            .map(([key = '', value]) => [key, numberIn(value)]),
        );
      const shares = values(answers);
      const gone = [...shares.keys()].find(id => !known.has(id));
      if (gone) stale(`no article has the id "${gone}"`);
      return {
        title: checkTitle(name.join('；'), meta.topics, stale),
        bias: numberIn(bias.join()),
        answers: shares,
        grams: values(grams),
      };
    },
  );
}

/** A topic that was added after the fit has no weights, and only its title finds it. */
export function packTopicModel(
  { meta, articles }: Statutes,
  weights: readonly TopicWeights[],
): TopicModelData {
  const fitted = classesOf(meta.topics).map(title =>
    weights.find(row => row.title === title),
  );
  const heaviest = Math.max(
    0,
    ...weights.map(({ grams }) => Math.max(...grams.values())),
  );
  const table: PostingTable = new Map();
  const listsOf = (unit: string): Map<string, Posting[]> => {
    const lists = table.get(unit) ?? new Map([['', []]]);
    table.set(unit, lists);
    return lists;
  };
  fitted.forEach((row, position) =>
    row?.grams.forEach((weight, gram) => {
      const [first = '', second = ''] = unitsOf(gram);
      // A pair's second unit needs an id too.
      if (second) listsOf(second);
      const postings = listsOf(first).get(second) ?? [];
      postings.push({ position, weight: weight / heaviest, inText: false });
      listsOf(first).set(second, postings);
    }),
  );
  const positions = new Map(articles.map(({ id }, at) => [id, at]));
  const lowest = Math.min(0, ...weights.map(row => row.bias));
  return {
    ...packRows(table, fitted.length),
    heaviest,
    biases: fitted.map(row => row?.bias ?? lowest),
    answers: fitted.map(row =>
      Array.from(row?.answers ?? [], ([id, share]) => [
        positions.get(id) ?? 0,
        share,
      ]),
    ),
  };
}
