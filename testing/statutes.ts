import earlierAsset from '../src/db/generated/earlier-texts.json';
import asset from '../src/db/generated/statutes.json';
import type { EarlierTexts } from '../src/utils/statute/earlierLaws';
import type { Statutes } from '../src/utils/statute/entities';
import { Library } from '../src/utils/statute/library';

export const statutes = asset as Statutes;
export const library = new Library(statutes);
export const earlierTexts: EarlierTexts = earlierAsset;

const SKIP_REASON =
  'needs the real statute text, and the sample stands in for it (see docs/content.md)';

/** A suite that holds only for the real laws. Jest runs a skipped suite's body, but not its tests. */
export function describeRealText(name: string, suite: () => void): void {
  if (statutes.meta.isSample) describe.skip(`${name}: ${SKIP_REASON}`, suite);
  else describe(name, suite);
}

/** A suite that needs the real earlier laws' wording too, which only CI insists on. */
export function describeEarlierText(name: string, suite: () => void): void {
  if (Object.keys(earlierTexts).length > 0) describeRealText(name, suite);
  else describe.skip(`${name}: needs the earlier laws' text`, suite);
}
