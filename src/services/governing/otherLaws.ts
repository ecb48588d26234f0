import {
  DECISIVE,
  DEMANDS,
  FIRST_OTHER_LAW,
  type GoverningData,
  OUR_LAWS,
} from '../../utils/governingData';
import { type LexiconMatch, wordsIn } from '../../utils/lexicon';
import { numberAt, packNumber } from '../../utils/packedNumbers';
import type { Span } from '../../utils/statute/entities';

const MAX_NAMED = 2;
/** Below this share of a query, a topic is an aside in a longer story. */
const MIN_SHARE_OF_QUERY = 0.06;
/** In characters: enough to outweigh a word or two of setting, such as 无人机 in 无人机撞人谁赔. */
const DEMAND_WEIGHT = 5;
/** These do not bind the next character: 被扣分 holds 扣分 as much as 被扣. */
const STANDS_ALONE = '被不没未会能要的';

interface OtherLaws {
  /** At most two, likeliest first; none unless the query is mainly theirs. */
  titles: string[];
  /** The query's words that are topics of those laws. */
  words: string[];
}

/** A word of the query that speaks for a law. */
interface Claim extends Span {
  law: number;
}

/** Of two-character words that overlap, drops the second: 转让行为 holds 转让, and no 让行. */
function withoutAccidents(
  matches: LexiconMatch[],
  query: string,
): LexiconMatch[] {
  let takenTo = 0;
  return matches.filter(({ start, end }) => {
    if (end - start !== 2) return true;
    if (start < takenTo) return false;
    if (!STANDS_ALONE.includes(query.charAt(start))) takenTo = end;
    return true;
  });
}

/** The words of topics that have both sides, but for those inside a longer one, as 保险 is in 工伤保险. */
function claimsOf(matches: LexiconMatch[], lawOfTopic: string): Claim[] {
  const present = [...new Set(matches.map(match => match.value))].join('');
  const claims: Claim[] = [];
  let reach = 0;
  matches.forEach(({ start, end, value }) => {
    if (end <= reach) return;
    let previous = -1;
    for (let at = 0; at < value.length; at++) {
      const side = numberAt(value, at);
      const law = numberAt(lawOfTopic, side >> 1);
      if (law !== previous && present.includes(packNumber(side ^ 1))) {
        claims.push({ start, end, law });
        previous = law;
        reach = end;
      }
    }
  });
  return claims;
}

function coveredLength(claims: Claim[] = []): number {
  let length = 0;
  let reach = 0;
  claims.forEach(({ start, end }) => {
    length += end - Math.max(start, reach);
    reach = end;
  });
  return length;
}

/** The other laws whose claims cover most. */
function leaders(claimsByLaw: Map<number, Claim[]>): number[] {
  return [...claimsByLaw]
    .filter(([law]) => law >= FIRST_OTHER_LAW)
    .map(([law, claims]) => ({ law, length: coveredLength(claims) }))
    .sort((a, b) => b.length - a.length || a.law - b.law)
    .slice(0, MAX_NAMED)
    .map(({ law }) => law);
}

/** The laws that the app does not hold, when their topics cover more of a folded query than ours do. */
export function findOtherLaws(data: GoverningData, query: string): OtherLaws {
  const matches = withoutAccidents(wordsIn(data.words, query), query);
  const claims = claimsOf(matches, data.lawOfTopic);
  const claimsByLaw = new Map<number, Claim[]>();
  claims.forEach(claim => {
    if (!claimsByLaw.has(claim.law)) claimsByLaw.set(claim.law, []);
    claimsByLaw.get(claim.law)?.push(claim);
  });
  const named = leaders(claimsByLaw);
  const theirs = claims.filter(claim => named.includes(claim.law));
  const isOnlySetting =
    claimsByLaw.has(DEMANDS) &&
    !named.some(law => data.meetDemands.includes(law));
  const ours =
    coveredLength(claimsByLaw.get(OUR_LAWS)) +
    (isOnlySetting ? DEMAND_WEIGHT : 0);
  const bar = Math.max(
    claimsByLaw.has(DECISIVE) ? 0 : ours,
    query.length * MIN_SHARE_OF_QUERY,
  );
  if (coveredLength(theirs) <= bar) return { titles: [], words: [] };
  return {
    titles: named.map(law => data.titles[law] ?? ''),
    words: [
      ...new Set(theirs.map(({ start, end }) => query.slice(start, end))),
    ],
  };
}
