import { foldQuery } from '../foldQuery';
import type { Jump } from '../../utils/search/searchTypes';
import type { Library } from '../../utils/statute/library';
import { citationWording as wording } from '../../utils/wording/citations';
import { attribute, type Citation } from './attribution';
import { dated } from './dating';
import { editionMeant } from './editions';
import { find } from './find';
import { directHit } from './hits';
import { LawNames } from './lawNames';
import { resolve } from './resolve';

/** The one article of a law that the Contents screen's field asks for. */
export function jump(library: Library, typed: string, lawId: string): Jump {
  const shelf = { library, names: LawNames.of(library), earlierWording: {} };
  const law = library.law(lawId);
  const found = find(foldQuery(typed, library.meta.variants), shelf);
  const { page } = found;
  if (page.text === '') return { error: wording.jump.empty };
  if (!law) return { error: wording.noSuchArticle };
  const citations = attribute(found, shelf, true);
  const cited = citations.flatMap(({ articles }) => articles);
  if (cited.length === 0) return { error: wording.jump.noNumber };
  const isHere = ({ source }: Citation): boolean =>
    source.kind === 'any' || editionMeant(source, '').today === law;
  if (!citations.every(isHere)) return { error: wording.jump.otherLaw(law) };
  const numbers = new Set(cited.flatMap(({ first, last }) => [first, last]));
  if (numbers.size > 1) return { error: wording.jump.several };
  const source = { kind: 'law', law } as const;
  const ofThisLaw = citations.map(citation => ({ ...citation, source }));
  const [place] = resolve(
    dated(ofThisLaw, '', page, shelf),
    page,
    library,
  ).places;
  const target = place && directHit(place, library);
  return target ? { target } : { error: wording.noSuchArticle };
}
