// Two measures, from 0 to 1, of what a gram is worth apart from its rarity.
import { unitsOf } from '../../../src/services/search/grams';

/** Every gram starts as if it had been used so often, and been confirmed in this share of the uses. */
const PRIOR_USES = 3;
const PRIOR_SHARE = 0.4;
const RELIABILITY_POWER = 0.4;
const DEPENDENCE_COST = 0.7;

/** How often one article has a gram: in its situations, and in all its fields. */
export interface GramUse {
  inSituations: number;
  inAll: number;
}

/**
 * Situations are written as queries are. When one has 押金, the same article mostly has it again;
 * when one has 朋友 or a chance pair of characters, it does not, and neither says much in a query.
 */
export function reliability(uses: readonly GramUse[]): number {
  let used = PRIOR_USES;
  let confirmed = PRIOR_USES * PRIOR_SHARE;
  for (const { inSituations, inAll } of uses) {
    used += inSituations;
    if (inAll > 1) confirmed += inSituations;
  }
  return (confirmed / used) ** RELIABILITY_POWER;
}

/** The share that the commonest neighbour has, counted so that a single use proves nothing. */
function commonestShare(neighbours: readonly string[]): number {
  const counts = new Map<string, number>();
  for (const unit of neighbours.filter(Boolean)) {
    counts.set(unit, (counts.get(unit) ?? 0) + 1);
  }
  return (Math.max(1, ...counts.values()) - 1) / (neighbours.length + 1);
}

/**
 * By a gram's text, lower when it always has the same neighbours.
 * Otherwise the many grams of one long term, such as 建设用地使用权, would outvote the rest of a query.
 */
export function independence(phrases: readonly string[]): Map<string, number> {
  const sidesByGram = new Map<string, { before: string[]; after: string[] }>();
  for (const units of phrases.map(unitsOf)) {
    for (const width of [1, 2]) {
      for (let at = 0; at + width <= units.length; at++) {
        const text = units.slice(at, at + width).join('');
        const sides = sidesByGram.get(text) ?? { before: [], after: [] };
        sides.before.push(units[at - 1] ?? '');
        sides.after.push(units[at + width] ?? '');
        sidesByGram.set(text, sides);
      }
    }
  }
  return new Map(
    [...sidesByGram].map(([text, { before, after }]) => {
      const dependence = commonestShare(before) + commonestShare(after);
      return [text, 1 / (1 + DEPENDENCE_COST * dependence)];
    }),
  );
}
