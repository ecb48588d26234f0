import type { Lexicon } from '../text/lexicon';
import type { SpellingData } from './spellingData';
import type { EarlierTexts } from '../statute/earlierLaws';

/** For each gram, a list of positions with a weight each. */
export interface PackedGrams {
  /** Every indexed ideograph and Latin word, commonest first, joined by spaces. */
  units: string;
  /** Per unit, the posting lists of the grams that start with it. See services/search/packing.ts. */
  rows: string[];
  /** Every position is below it. */
  size: number;
}

/** What text matching and BM25 read. Positions are those of the library's articles. */
export interface ArticleIndexData extends PackedGrams {
  /** From a caption, a defined term or a keyword to the packed positions of the articles that go by it. */
  names: Lexicon;
  /** From an everyday word to its statutory words, joined by spaces. */
  everydayWords: Lexicon;
}

/** Positions are those of the subject index's topics, and then one for no topic and one for small talk. */
export interface TopicModelData extends PackedGrams {
  /** The weight that a packed weight of 1 stands for. */
  heaviest: number;
  biases: number[];
  /** Per topic, pairs of an article's position and the share of the topic's questions that it answers. */
  answers: number[][][];
}

/**
 * What the build prepares for search. It is nearly all packed strings, which
 * Hermes reads in place from the bytecode, so loading it costs next to nothing.
 */
export interface SearchIndexData extends ArticleIndexData {
  topicModel: TopicModelData;
  spelling: SpellingData;
  /** The normalized articles of each earlier law that has the name of today's, by which quotations are dated. */
  earlierWording?: EarlierTexts;
}
