import type { LikelyTopic } from './topicEvidence';
import type { Chances, RelevanceModel } from './relevance';
import { Tally } from './tally';

const MAX_NAMED = 2;

/** The other laws that are likely to govern. The surer it is that our best article answers, the likelier they must be. */
export function lawsToName(
  topics: readonly LikelyTopic[],
  best: Chances | undefined,
  { nameFrom, nameAgainst }: Pick<RelevanceModel, 'nameFrom' | 'nameAgainst'>,
): string[] {
  const chances = new Tally<string>();
  topics.forEach(({ topic, chance }) =>
    topic.otherLaws.forEach(law => chances.add(law, chance)),
  );
  const laws = Array.from(chances.sums.keys());
  const likeliest = laws
    .slice()
    .sort((a, b) => chances.of(b) - chances.of(a))
    .slice(0, MAX_NAMED);
  const bar = Math.max(
    nameFrom,
    nameAgainst * (best?.answers ?? 0),
    chances.of(likeliest[0] ?? '') / 2,
  );
  // In the subject index's order, which puts a law before what details it.
  return laws.filter(law => likeliest.includes(law) && chances.of(law) > bar);
}
