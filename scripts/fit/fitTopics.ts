import { distinctGrams } from '../../src/services/search/grams';
import { askedIn } from '../../src/services/search/question';
import { gramStrength } from '../../src/services/search/topicModel';
import type { Statutes } from '../../src/utils/statute/entities';
import type { TopicWeights } from '../content/searchIndex/topicWeights';
import { classesOf } from '../content/topics';
import type { Example } from './examples';
import { round } from './numbers';
import { type Random, shuffled } from './random';
import {
  learn,
  type Lesson,
  prune,
  type Row,
  rowFor,
  rowsFor,
} from './topicRows';

const EPOCHS = 8;
const FIRST_STEP = 1.5;
/** An example counts by its topic's rarity, to this power. */
const RARITY_POWER = 0.3;
/** A keyword is learnt as if among so many grams, or it would count for too little in a sentence. */
const WORDING_LENGTH = 30;
const SECOND_TOPIC_SHARE = 0.3;
const MIN_ANSWER_SHARE = 0.02;
const IMPORTANCE: Record<Example['kind'], number> = {
  real: 1,
  wording: 2,
  question: 1,
  situation: 0.5,
  name: 0.5,
};

/** For each article, the topics that list it; else those that lie mostly under its heading; else none. */
function topicsByArticle({
  articles,
  meta: { topics },
}: Statutes): Map<string, number[]> {
  const headingOf = new Map(
    articles.map(({ id, tocNodeId }) => [id, tocNodeId]),
  );
  const placesOf = (holds: (ids: string[]) => boolean): number[] =>
    topics.flatMap(({ articleIds }, at) => (holds(articleIds) ? at : []));
  return new Map(
    articles.map(({ id, tocNodeId }) => {
      const listing = placesOf(ids => ids.includes(id));
      const near = placesOf(
        ids =>
          ids.filter(other => headingOf.get(other) === tocNodeId).length >
          ids.length / 2,
      );
      return [
        id,
        [listing, near].find(found => found.length > 0) ?? [topics.length],
      ];
    }),
  );
}

/** Of the real questions on a topic, the share that each article answers. Its listed articles start with one question each. */
function answerShares(
  title: string,
  articleIds: readonly string[],
  examples: readonly Example[],
): Map<string, number> {
  const asked = examples.filter(
    ({ kind, titles }) => kind === 'real' && titles[0] === title,
  );
  const counts = new Map(articleIds.map(id => [id, 1]));
  for (const id of asked.flatMap(({ answers = [] }) => answers)) {
    counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return new Map(
    [...counts]
      .map(([id, count]) => [id, round(count / (asked.length + 4), 3)] as const)
      .filter(
        ([id, share]) =>
          articleIds.includes(id) ||
          (share >= MIN_ANSWER_SHARE && (counts.get(id) ?? 0) > 1),
      ),
  );
}

export function fitTopics(
  statutes: Statutes,
  examples: readonly Example[],
  random: Random,
): TopicWeights[] {
  const { topics } = statutes.meta;
  const titles = classesOf(topics);
  const byArticle = topicsByArticle(statutes);
  const read = examples
    .map(({ kind, text, titles: labels, answers = [] }) => ({
      grams: distinctGrams(askedIn(text)).map(gram => gram.text),
      topics:
        labels.length > 0
          ? labels.map(title => titles.indexOf(title))
          : [...new Set(answers.flatMap(id => byArticle.get(id) ?? []))],
      shares:
        labels.length > 0
          ? labels.map((_, at) =>
              at ? SECOND_TOPIC_SHARE : 1 - SECOND_TOPIC_SHARE,
            )
          : undefined,
      kind,
    }))
    .filter(({ grams, topics: its }) => grams.length > 0 && its.length > 0);

  const rowByGram = rowsFor(read);
  const counts = titles.map(
    (_, at) => read.filter(lesson => lesson.topics[0] === at).length,
  );
  const meanCount = read.length / titles.length;
  const lessons = read.map(({ grams, topics: its, shares, kind }): Lesson => ({
    rows: grams.map(gram => rowByGram.get(gram) as Row),
    topics: its,
    shares,
    strength: gramStrength(
      Math.max(grams.length, kind === 'wording' ? WORDING_LENGTH : 0),
    ),
    importance:
      IMPORTANCE[kind] *
      (meanCount / (counts[its[0] as number] as number)) ** RARITY_POWER,
  }));

  const biases = rowFor(titles.keys(), 1);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    // The later passes make up for the weights that were dropped.
    if (epoch === EPOCHS / 2) prune([...rowByGram.values()]);
    const step = FIRST_STEP * (1 - epoch / EPOCHS);
    shuffled(lessons, random).forEach(lesson => learn(lesson, biases, step));
  }

  const fitted = titles.map((title, at) => ({
    title,
    bias: round(biases.weights[at] as number, 2),
    answers: answerShares(title, topics[at]?.articleIds ?? [], examples),
    grams: new Map<string, number>(),
  }));
  rowByGram.forEach(({ rarity, topics: its, weights }, gram) =>
    its.forEach((topic, at) => {
      const weight = round(rarity * (weights[at] as number), 1);
      if (weight > 0) fitted[topic]?.grams.set(gram, weight);
    }),
  );
  return fitted;
}
