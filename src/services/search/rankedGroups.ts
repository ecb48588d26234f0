import type { SearchResult } from '../../utils/searchTypes';
import type { Ranking } from './ranker';

const MAX_BEST = 3;
/** A leader scores this share of the first article's score, */
const MIN_SHARE_OF_FIRST = 0.7;
/** and this many times the score of the article in the place below. */
const MIN_LEAD_OVER_PACK = 1.1;
const PACK_PLACE = 10;
/** So many first rows are at the top of any screen. */
const TOP_ROWS = 2;

const MAX_RELATED = 20;
/** With this many text matches, related articles would only be noise. */
const ENOUGH_MATCHES = 10;

function clearLeaders(ranked: number[], scores: Float64Array): number[] {
  const scoreIn = (place: number): number => scores[ranked[place] ?? -1] ?? 0;
  const bar = Math.max(
    scoreIn(0) * MIN_SHARE_OF_FIRST,
    scoreIn(PACK_PLACE) * MIN_LEAD_OVER_PACK,
  );
  return ranked
    .slice(0, PACK_PLACE)
    .filter((_, place) => scoreIn(place) >= bar);
}

/**
 * The groups around the text matches. `ranked` holds the candidates that may be shown, and
 * `matches` is in statute order, so that switching the order moves nothing above the switch.
 */
export function rankedGroups(
  ranked: number[],
  matches: readonly number[],
  { scores, canLead, explain }: Ranking,
): Pick<SearchResult, 'best' | 'related'> {
  const further =
    matches.length < ENOUGH_MATCHES
      ? ranked.filter(at => !matches.includes(at)).slice(0, MAX_RELATED)
      : [];
  const leaders = clearLeaders(ranked, scores)
    .filter(canLead)
    .slice(0, MAX_BEST);
  const rows = matches.concat(further);
  const isBuried = (at: number, place: number): boolean =>
    !rows.slice(0, Math.max(TOP_ROWS, place + 1)).includes(at);
  const areBuried = matches.length >= TOP_ROWS && leaders.some(isBuried);
  const best = areBuried ? leaders : [];
  return {
    best: best.flatMap(explain),
    related: further.filter(at => !best.includes(at)).flatMap(explain),
  };
}
