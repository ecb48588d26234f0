import { distinctGrams } from '../../src/services/search/grams';
import { askedIn } from '../../src/services/search/question';
import { Tally } from '../../src/services/search/tally';
import { gramStrength, softmax } from '../../src/services/search/topicModel';
import type { Statutes } from '../../src/utils/statute/entities';
import type { TopicWeights } from '../content/searchIndex/topicWeights';
import { NO_TOPIC } from '../content/topics';
import type { Example } from './examples';
import { type Random, shuffled } from './random';

const EPOCHS = 4;
const FIRST_STEP = 2.4;
/** AdaGrad's starting sum: the larger, the less a gram's first uses count. */
const CAUTION = 0.02;
const BIAS_SCALE = 0.01;
/** It bounds the index's size. */
const MAX_WEIGHTS = 175_000;
/** An example counts by its topic's rarity, to this power. */
const RARITY_POWER = 0.3;
const MIN_LIFT = 1.5;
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

/** One gram's weights, for the topics that it may speak for. */
interface Row {
  /** Scales the weights, so that a rare gram learns faster than a common one. */
  rarity: number;
  topics: Int16Array;
  weights: Float32Array;
  squares: Float32Array;
}

const rowFor = (topics: Iterable<number>, rarity: number): Row => {
  const held = Int16Array.from(topics);
  return {
    rarity,
    topics: held,
    weights: new Float32Array(held.length),
    squares: new Float32Array(held.length),
  };
};

interface Lesson {
  rows: Row[];
  strength: number;
  topics: number[];
  /** Absent when any one of the topics would do. */
  shares?: number[];
  importance: number;
}

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

const round = (value: number, digits: number): number =>
  Number(value.toFixed(digits));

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

/** A gram may speak for a topic only if that topic uses it clearly more than all do, which keeps its list short. */
function rowsFor(
  read: readonly { grams: string[]; topics: number[] }[],
): Map<string, Row> {
  const usesByGram = new Map<string, Tally<number>>();
  const lengths = new Tally<number>();
  for (const { grams, topics } of read) {
    topics.forEach(topic => lengths.add(topic, grams.length));
    for (const gram of grams) {
      const uses = usesByGram.get(gram) ?? new Tally();
      topics.forEach(topic => uses.add(topic, 1));
      usesByGram.set(gram, uses);
    }
  }
  const totalLength = sum([...lengths.sums.values()]);
  return new Map(
    Array.from(usesByGram, ([gram, uses]) => {
      const count = sum([...uses.sums.values()]);
      const bar = (MIN_LIFT * count) / totalLength;
      const topics = [...uses.sums.keys()].filter(
        topic => uses.of(topic) / lengths.of(topic) > bar,
      );
      return [gram, rowFor(topics, Math.log1p(read.length / (count + 3)) / 6)];
    }),
  );
}

/** One step of AdaGrad, which goes no lower than `floor`. */
function descend(
  { rarity, topics, weights, squares }: Row,
  errors: Float64Array,
  scale: number,
  step: number,
  floor: number,
): void {
  for (let at = 0; at < topics.length; at++) {
    const slope = (errors[topics[at] as number] as number) * scale * rarity;
    if (Math.abs(slope) < 1e-4) continue;
    (squares[at] as number) += slope * slope;
    weights[at] = Math.max(
      floor,
      (weights[at] as number) -
        (step * slope) / Math.sqrt(CAUTION + (squares[at] as number)),
    );
  }
}

/** Lowers the cross-entropy. Grams' weights stay at or above zero, as the index's packing needs. */
function learn(
  { rows, strength, topics: its, shares, importance }: Lesson,
  biases: Row,
  step: number,
): void {
  const errors = new Float64Array(biases.weights);
  for (const { rarity, topics, weights } of rows) {
    for (let at = 0; at < topics.length; at++) {
      (errors[topics[at] as number] as number) +=
        strength * rarity * (weights[at] as number);
    }
  }
  softmax(errors);
  const wanted = shares ?? its.map(topic => errors[topic] as number);
  const total = sum(wanted);
  its.forEach(
    (topic, at) =>
      ((errors[topic] as number) -= (wanted[at] as number) / total),
  );
  for (const row of rows) descend(row, errors, strength * importance, step, 0);
  descend(biases, errors, BIAS_SCALE * importance, step, -Infinity);
}

/** Keeps the weights that are both heavy and often at work. */
function prune(rows: readonly Row[]): void {
  const worthsOf = ({ weights, squares }: Row): number[] =>
    Array.from(
      weights,
      (weight, at) => weight * (squares[at] as number) ** 0.25,
    );
  const bar =
    new Float64Array(rows.flatMap(worthsOf)).sort().at(-MAX_WEIGHTS) ?? 0;
  for (const row of rows) {
    const worths = worthsOf(row);
    const isKept = (_: number, at: number): boolean =>
      (worths[at] as number) > bar;
    row.topics = row.topics.filter(isKept);
    row.weights = row.weights.filter(isKept);
    row.squares = row.squares.filter(isKept);
  }
}

export function fitTopics(
  statutes: Statutes,
  examples: readonly Example[],
  random: Random,
): TopicWeights[] {
  const { topics } = statutes.meta;
  const titles = [...topics.map(topic => topic.title), NO_TOPIC];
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
