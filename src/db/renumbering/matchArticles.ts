import { characterPairs } from '../../utils/text/characterPairs';
import type { Article } from '../../utils/statute/entities';

export type Wording = Pick<Article, 'number' | 'text'>;

/** The share of their character pairs that two texts must have in common to be one rule. */
const ALIKE_ELSEWHERE = 0.5;
const ALIKE_IN_PLACE = 0.3;

const pairsOf = ({ text }: Wording): Set<string> =>
  new Set(characterPairs(text));

/** Finds the candidate most like an article, if any is like it enough. */
function likestOf(
  candidates: readonly Wording[],
): (article: Wording) => Wording | undefined {
  const holders = new Map<string, { candidate: Wording; size: number }[]>();
  for (const candidate of candidates) {
    const pairs = pairsOf(candidate);
    const holder = { candidate, size: pairs.size };
    for (const pair of pairs) {
      if (!holders.get(pair)?.push(holder)) holders.set(pair, [holder]);
    }
  }

  return article => {
    const pairs = pairsOf(article);
    const likeness = new Map<Wording, number>();
    for (const pair of pairs) {
      for (const { candidate, size } of holders.get(pair) ?? []) {
        const share = 2 / (size + pairs.size);
        likeness.set(candidate, (likeness.get(candidate) ?? 0) + share);
      }
    }
    const distance = ({ number }: Wording): number =>
      Math.abs(number - article.number);
    const [best] = [...likeness]
      .filter(
        ([it, share]) =>
          share >= (distance(it) === 0 ? ALIKE_IN_PLACE : ALIKE_ELSEWHERE),
      )
      .sort((a, b) => b[1] - a[1] || distance(a[0]) - distance(b[0]));
    return best?.[0];
  };
}

/** Pairs articles of the same text. Where a law repeats a text, the article before tells them apart. */
function sameTexts(
  before: readonly Wording[],
  after: readonly Wording[],
): Map<Wording, Wording> {
  const same = new Map<Wording, Wording>();
  const taken = new Set<Wording>();
  for (const back of [1, 0]) {
    const keyed = (articles: readonly Wording[]): [string, Wording][] =>
      articles.map((it, at) => [`${articles[at - back]?.text} ${it.text}`, it]);
    const free = new Map(keyed(after).filter(([, it]) => !taken.has(it)));
    for (const [key, old] of keyed(before)) {
      const article = free.get(key);
      if (!article || same.has(old) || taken.has(article)) continue;
      same.set(old, article);
      taken.add(article);
    }
  }
  return same;
}

/**
 * For two editions of one law, finds what an old article became: the one of the same text, or else
 * its amended form. Each must be the other's likest, so a repealed article never takes its sibling's place.
 */
export function matchArticles(
  before: readonly Wording[],
  after: readonly Wording[],
): (old: Wording) => Wording | undefined {
  const same = sameTexts(before, after);
  const taken = new Set(same.values());
  const likestNew = likestOf(after.filter(article => !taken.has(article)));
  const likestOld = likestOf(before.filter(old => !same.has(old)));

  function amended(old: Wording): Wording | undefined {
    const candidate = likestNew(old);
    return candidate && likestOld(candidate) === old ? candidate : undefined;
  }

  return old => same.get(old) ?? amended(old);
}
