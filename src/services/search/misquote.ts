import type { Article } from '../../utils/statute/entities';
import { highest } from './scores';

/** Anything shorter is a phrase, and no sentence. */
const MIN_LENGTH = 12;
/** So many characters in a row are seldom shared by chance. */
const RUN = 4;
/** The share of the query that must lie in such runs. */
const MIN_SHARE = 0.75;
const COMPARED = 6;

/** How many of the words' runs a text holds, or 0 when they cover too little of them. */
function sharedRuns(words: string, text: string): number {
  let runs = 0;
  let missed = 0;
  let coveredTo = 0;
  for (let at = 0; at < words.length; at++) {
    if (at + RUN <= words.length && text.includes(words.slice(at, at + RUN))) {
      runs += 1;
      coveredTo = at + RUN;
    }
    if (at >= coveredTo && ++missed > words.length * (1 - MIN_SHARE)) return 0;
  }
  return runs;
}

/**
 * The position of the article that a normalized query repeats, but for a few words.
 * `sharedPairs` says which articles are worth comparing.
 */
export function findQuoted(
  words: string,
  articles: readonly Article[],
  sharedPairs: Float64Array,
): number | undefined {
  if (words.length < MIN_LENGTH) return undefined;
  const positions = highest(sharedPairs, COMPARED);
  const runs = positions.map(at =>
    sharedRuns(words, articles[at]?.searchText ?? ''),
  );
  const most = Math.max(1, ...runs);
  return positions[runs.indexOf(most)];
}
