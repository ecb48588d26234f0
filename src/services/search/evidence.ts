import type {
  ArticleIndexData,
  SearchIndexData,
} from '../../utils/search/searchIndexData';
import { wordsAt } from '../../utils/text/lexicon';
import { numberAt } from '../../utils/search/packedNumbers';
import type { Article } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { scoreArticles } from './clues';
import type { GramIndex } from './gramIndex';
import { type Question, readQuestion } from './question';
import { bestFirst, highest } from './scores';
import { Tally } from './tally';
import { type LikelyTopic, topicEvidence } from './topicEvidence';
import { TopicModel } from './topicModel';

// These bound the time of a search. What shows is for the models to say.
const BY_WORDS = 16;
const BY_TOPICS = 10;

interface Candidate {
  /** The article's place in the library. */
  position: number;
  /** The relevance model's inputs after those of the query. */
  evidence: number[];
}

interface Findings {
  question: Question;
  /** BM25, by position. */
  scores: Float64Array;
  /** Likewise, how many of the query's pairs the article's own text holds. */
  quoted: Float64Array;
  /** Likeliest first, and each likelier than having no topic. */
  topics: LikelyTopic[];
  /** The relevance model's first inputs. Changing any input calls for a new fit. */
  ofQuery: number[];
  candidates: Candidate[];
}

/** A chance or a share, stretched so that 0.001 and 0.01 lie well apart. */
const stretched = (share: number): number => Math.log1p(share * 300) / 5;

/** The share of a caption's pairs of characters that a text holds. */
function shareOfPairs(caption: string, text: string): number {
  let held = 0;
  for (let at = 1; at < caption.length; at++) {
    if (text.includes(caption.slice(at - 1, at + 1))) held += 1;
  }
  return held / (caption.length || 1);
}

/** Finds the articles that a query's words or its topics point to, and what speaks for each. */
export class EvidenceFinder {
  private readonly topicModel: TopicModel;

  constructor(
    private readonly library: Library,
    private readonly grams: GramIndex,
    private readonly index: ArticleIndexData &
      Pick<SearchIndexData, 'topicModel'>,
  ) {
    this.topicModel = new TopicModel(index.topicModel);
  }

  /** The best of the articles that are wanted, such as a named law's, are candidates whatever outscores them. */
  find(
    query: string,
    lawNames: readonly string[] = [],
    isWanted?: (position: number) => boolean,
  ): Findings {
    const { articles } = this.library;
    const { everydayWords, names, topicModel } = this.index;
    const question = readQuestion(query, lawNames, this.grams, everydayWords);
    const { total, subject, quoted, rare } = scoreArticles(
      this.grams,
      question.clues,
    );
    if (question.subject.length === 0) {
      return {
        question,
        scores: total,
        quoted,
        topics: [],
        ofQuery: [],
        candidates: [],
      };
    }
    const headingOf = (at: number): string =>
      (articles[at] as Article).tocNodeId;

    const {
      topics,
      noTopic,
      smallTalk,
      elsewhere,
      cited,
      citedHeadings,
      listed,
      pointedTo,
    } = topicEvidence(
      this.library,
      topicModel,
      this.topicModel.chances(question.grams),
    );

    const byWords = highest(total, BY_WORDS);
    const byTopics = bestFirst(pointedTo, cited).slice(0, BY_TOPICS);
    const wanted = isWanted ? highest(total, BY_TOPICS, isWanted) : [];
    const best = total[byWords[0] ?? -1] ?? 0;
    const shareAt = (at: number): number => (total[at] ?? 0) / (best || 1);
    const rarest = Math.max(0, ...byWords.map(at => rare[at] ?? 0));
    const votes = new Tally<string>();
    byWords.forEach(at => votes.add(headingOf(at), shareAt(at) ** 4));

    const typed = question.clues.filter(clue => clue.isTyped);
    const typedWeight = typed.reduce((sum, clue) => sum + clue.weight, 1);
    const name = question.phrases.join('');
    const namesakes = wordsAt(names, name, 0)
      .filter(({ end }) => end === name.length)
      .flatMap(({ value }) =>
        Array.from(value, (_, at) => numberAt(value, at)),
      );
    const ofQuery = [
      Math.log1p(name.length) / 3,
      Number(namesakes.length > 0),
      Math.log1p(best) / 3,
      shareAt(byWords[1] ?? -1),
      shareAt(byWords[BY_WORDS - 1] ?? -1),
      topics[0]?.chance ?? 0,
      cited[byTopics[0] ?? -1] ?? 0,
      stretched(noTopic),
      stretched(smallTalk),
      smallTalk,
      elsewhere,
      // The share of its pairs that some article has.
      typed.filter(clue => clue.text.length > 1).length /
        (name.length - question.phrases.length + 1),
    ];
    const evidenceAt = (at: number): number[] => {
      const { id, caption, text, tocNodeId } = articles[at] as Article;
      const rival = total[byWords[at === byWords[0] ? 1 : 0] ?? -1] ?? 0;
      const holds = (word: string): boolean =>
        caption.includes(word) || text.includes(word);
      return [
        shareAt(at),
        1 / (1 + byWords.indexOf(at) || Infinity),
        (5 * (total[at] ?? 0)) / typedWeight,
        Math.log1p(subject[at] ?? 0) / 2,
        (quoted[at] ?? 0) / (name.length + 4),
        Math.log1p(rare[at] ?? 0),
        Math.tanh(((rare[at] ?? 0) - rarest) / 2),
        Math.log1p(votes.of(tocNodeId)),
        Math.tanh(((total[at] ?? 0) - rival) / 2),
        namesakes.includes(at) ? 1 + 2 / namesakes.length : 0,
        Number(question.subject.every(holds)),
        shareOfPairs(caption, name),
        cited[at] ?? 0,
        stretched(cited[at] ?? 0),
        listed.of(id),
        stretched(citedHeadings.of(tocNodeId)),
        Math.log(text.length) / 2 - 2,
      ];
    };
    const positions = new Set(
      byWords.concat(
        byTopics,
        wanted,
        bestFirst(namesakes, total).slice(0, BY_TOPICS),
      ),
    );
    return {
      question,
      scores: total,
      quoted,
      topics,
      ofQuery,
      candidates: Array.from(positions, position => ({
        position,
        evidence: evidenceAt(position),
      })),
    };
  }
}
