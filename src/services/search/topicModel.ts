import type { TopicModelData } from '../../utils/search/searchIndexData';
import { GramIndex } from './gramIndex';
import type { Gram } from './grams';

/** What each of so many grams counts for, so that length alone does not make the model sure. */
export function gramStrength(count: number): number {
  return Math.max(1, count) ** -0.4;
}

/** Turns scores into chances that add up to 1, in place. */
export function softmax(scores: Float64Array): Float64Array {
  const { length } = scores;
  let total = 0;
  for (let at = 0; at < length; at++) {
    total += scores[at] = Math.exp(scores[at] as number);
  }
  for (let at = 0; at < length; at++) (scores[at] as number) /= total;
  return scores;
}

/** A multinomial logistic regression over characters and their pairs. */
export class TopicModel {
  private readonly grams: GramIndex;
  private readonly biases: Float64Array;

  constructor(private readonly data: TopicModelData) {
    this.grams = new GramIndex(data);
    this.biases = new Float64Array(data.biases);
  }

  /** From a text's distinct grams, the chance of each topic, in the subject index's order, then those of no topic and of small talk. */
  chances(grams: readonly Gram[]): Float64Array {
    const factor = this.data.heaviest * gramStrength(grams.length);
    const scores = this.biases.slice();
    grams.forEach(gram => this.grams.list(gram)?.addWeightsTo(scores, factor));
    return softmax(scores);
  }
}
