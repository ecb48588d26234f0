// The topic model's weights while they are learnt: a softmax over grams, by AdaGrad.
import { Tally } from '../../src/services/search/tally';
import { softmax } from '../../src/services/search/topicModel';
import { sum } from './numbers';

/** AdaGrad's starting sum: the larger, the less a gram's first uses count. */
const CAUTION = 0.02;
const BIAS_SCALE = 0.01;
/** It bounds the index's size. */
const MAX_WEIGHTS = 175_000;
const MIN_LIFT = 1.5;

/** One gram's weights, for the topics that it may speak for. */
export interface Row {
  /** Scales the weights, so that a rare gram learns faster than a common one. */
  rarity: number;
  topics: Int16Array;
  weights: Float32Array;
  squares: Float32Array;
}

export const rowFor = (topics: Iterable<number>, rarity: number): Row => {
  const held = Int16Array.from(topics);
  return {
    rarity,
    topics: held,
    weights: new Float32Array(held.length),
    squares: new Float32Array(held.length),
  };
};

export interface Lesson {
  rows: Row[];
  strength: number;
  topics: number[];
  /** Absent when any one of the topics would do. */
  shares?: number[];
  importance: number;
}

/** A gram may speak for a topic only if that topic uses it clearly more than all do, which keeps its list short. */
export function rowsFor(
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
  const totalLength = sum(lengths.sums.values());
  return new Map(
    Array.from(usesByGram, ([gram, uses]) => {
      const count = sum(uses.sums.values());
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
export function learn(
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
export function prune(rows: readonly Row[]): void {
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
