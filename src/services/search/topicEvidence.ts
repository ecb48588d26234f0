import type { TopicModelData } from '../../utils/search/searchIndexData';
import type { Article, Topic } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { highest } from './scores';
import { Tally } from './tally';

/** Further topics have next to no chance. */
const TOPICS_READ = 8;

export interface LikelyTopic {
  topic: Topic;
  chance: number;
  /** Pairs of an article's position and the share of the topic's questions that it answers. */
  answers?: number[][];
}

/** What the topics' chances say of a query, and of each article. */
interface TopicEvidence {
  /** Likeliest first, and each likelier than having no topic. */
  topics: LikelyTopic[];
  /** The chance that it is about law, but on no topic. */
  noTopic: number;
  smallTalk: number;
  /** The chance of a topic that only other laws govern. */
  elsewhere: number;
  /** By position, the chance that the article answers, going by the topic alone. */
  cited: Float64Array;
  /** The positions where that is above zero. */
  pointedTo: number[];
  /** Its sums by heading. */
  citedHeadings: Tally<string>;
  /** By id, the chance of a topic that lists the article. */
  listed: Tally<string>;
}

export function topicEvidence(
  { articles, meta }: Library,
  { answers }: TopicModelData,
  chances: Float64Array,
): TopicEvidence {
  const found: TopicEvidence = {
    topics: [],
    noTopic: chances[meta.topics.length] ?? 0,
    smallTalk: chances[meta.topics.length + 1] ?? 0,
    elsewhere: 0,
    cited: new Float64Array(articles.length),
    pointedTo: [],
    citedHeadings: new Tally(),
    listed: new Tally(),
  };
  highest(chances, TOPICS_READ).forEach(place => {
    const topic = meta.topics[place];
    const chance = chances[place] ?? 0;
    if (!topic) return;
    if (chance > found.noTopic + found.smallTalk)
      found.topics.push({ topic, chance, answers: answers[place] });
    if (topic.articleIds.length === 0) found.elsewhere += chance;
    topic.articleIds.forEach(id => found.listed.add(id, chance));
    answers[place]?.forEach(pair => {
      const at = pair[0] as number;
      const share = chance * (pair[1] as number);
      if (found.cited[at] === 0) found.pointedTo.push(at);
      (found.cited[at] as number) += share;
      found.citedHeadings.add((articles[at] as Article).tocNodeId, share);
    });
  });
  return found;
}
