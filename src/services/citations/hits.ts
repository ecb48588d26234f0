// A resolved place as search gives it.
import type { DirectHit, EarlierHit } from '../../utils/search/searchTypes';
import type { Library } from '../../utils/statute/library';
import { citationWording as wording } from '../../utils/wording/citations';
import { successorsOf } from '../earlier';
import { resolvePinpoints } from './locate';
import type { Place } from './resolve';

export interface Hits {
  place: Place;
  hit?: DirectHit;
  earlier?: EarlierHit;
}

/** The law under whose filter it shows. */
export const lawIdOf = ({ article, earlier }: Place): string =>
  article?.lawId ?? earlier?.law.replacedBy ?? '';

export function directHit(
  { article, pinpoints }: Place,
  library: Library,
): DirectHit | undefined {
  if (!article) return undefined;
  const { parts, missing } = resolvePinpoints(article, pinpoints);
  const hit = { articleId: article.id, parts };
  if (missing.length === 0) return hit;
  const law = library.lawOf(article);
  return { ...hit, notice: wording.noSuchPart(law, article.label, missing) };
}

function earlierHit(
  { earlier }: Place,
  library: Library,
): EarlierHit | undefined {
  if (!earlier) return undefined;
  const successors = successorsOf(library, earlier.law, earlier.number);
  return { ...earlier, successors };
}

export const hitsAt = (place: Place, library: Library): Hits => ({
  place,
  hit: directHit(place, library),
  earlier: earlierHit(place, library),
});
