import type { RelatedHit, SearchResult } from '../../utils/search/searchTypes';
import type { Topic } from '../../utils/statute/entities';
import type { LikelyTopic } from './topicEvidence';
import { type Ranking, REMOTE } from './ranker';

const MAX_BEST = 3;
const MAX_LIKELY = 5;
const MAX_RANKED = 12;
/** Nobody would reach rows that follow so many text matches. */
const ENOUGH_MATCHES = 10;
const MAX_NEAR_TOPICS = 3;

type RankedGroups = Pick<
  SearchResult,
  'topic' | 'best' | 'related' | 'more' | 'nearTopics' | 'elsewhere'
>;

/** The topic that is likely and lists these rows, the first ones above all. */
function topicOver(
  hits: RelatedHit[],
  topics: LikelyTopic[],
): Topic | undefined {
  const fits = topics.map(({ topic, chance }) =>
    hits.reduce(
      (sum, { article }, place) =>
        topic.articleIds.includes(article.id) ? sum + chance / 2 ** place : sum,
      0,
    ),
  );
  return topics[fits.indexOf(Math.max(REMOTE, ...fits))]?.topic;
}

/**
 * The groups around the text matches. `matches` is in statute order, so that
 * switching the order moves nothing above the switch.
 */
export function rankedGroups(
  ranking: Ranking,
  matches: readonly number[],
  isOffered: (position: number) => boolean,
): RankedGroups {
  const { topics, isTitle, elsewhere, hitAt } = ranking;
  const likely = ranking.likely
    .filter(isOffered)
    .slice(0, isTitle ? undefined : MAX_LIKELY);
  const leaders = isTitle ? likely : likely.slice(0, MAX_BEST);
  const rows = [...new Set(matches.slice(0, leaders.length).concat(likely))];
  const isBuried =
    matches.length > 0 &&
    (isTitle || leaders.some((at, place) => at !== rows[place]));
  const best = isBuried ? leaders : [];
  const isNew = (at: number): boolean =>
    matches.length < ENOUGH_MATCHES &&
    !best.includes(at) &&
    !matches.includes(at);
  const hits = {
    best: best.map(hitAt),
    related: likely.filter(isNew).map(hitAt),
    more: ranking.possible
      .filter(at => isOffered(at) && isNew(at) && !likely.includes(at))
      .slice(0, MAX_RANKED - likely.length)
      .map(hitAt),
  };
  const topic = topicOver(isBuried ? hits.best : hits.related, topics);
  const hasAnswer = likely.length + matches.length > 0;
  const nearTopics =
    hasAnswer || isTitle
      ? []
      : topics.slice(0, MAX_NEAR_TOPICS).map(near => near.topic);
  return { ...hits, topic, nearTopics, elsewhere };
}
