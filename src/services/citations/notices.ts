// What is said about citations that give no article, or not quite the cited one.
import type { UnheldDocument } from '../../utils/search/documentTypes';
import type { DirectHit, SearchNotice } from '../../utils/search/searchTypes';
import type { Library } from '../../utils/statute/library';
import { citationWording as wording } from '../../utils/wording/citations';
import { lengthOf } from './editions';
import { lawIdOf } from './hits';
import type { Miss, Resolved } from './resolve';

/** Misses of one cause and document, with their numbers as written. */
type Group = Miss & { numbers: string[] };
type Filter = (lawId: string) => boolean;

const PINPOINTS = /条[第(][^条]*$/;
const CLEAR_FILTER = { kind: 'clearFilter' } as const;

const isUnheld = ({ reason, citation: { source } }: Miss): boolean =>
  reason === 'noText' && !source.law && source.kind !== 'unnamed';

function grouped({ page }: Resolved, misses: Miss[]): Group[] {
  const groups = new Map<string, { miss: Miss; numbers: Set<string> }>();
  for (const miss of misses) {
    const { reason, citation, start, end } = miss;
    const key = `${reason} ${citation.source.name} ${lengthOf(citation.edition)}`;
    const group = groups.get(key) ?? { miss, numbers: new Set() };
    const written = page.after(start, end).replace(PINPOINTS, '条');
    if (citation.form !== 'name') group.numbers.add(written);
    groups.set(key, group);
  }
  return [...groups.values()].map(it => ({
    ...it.miss,
    numbers: [...it.numbers],
  }));
}

export function unheldIn(resolved: Resolved): UnheldDocument[] {
  return grouped(resolved, resolved.misses.filter(isUnheld)).map(
    ({ citation, numbers }) => ({ name: citation.source.name, numbers }),
  );
}

export function unheldNotice(resolved: Resolved): SearchNotice[] {
  const unheld = unheldIn(resolved);
  return unheld[0] ? [{ message: wording.notHeld(unheld) }] : [];
}

/** Among hits, the notice of absent numbers says which they are. */
function missNotice(
  { reason, citation: { source, edition }, numbers }: Group,
  library: Library,
  isAmongHits: boolean,
): SearchNotice {
  const { law, name = '', isRepealed, earlier } = source;
  if (reason === 'cutOff') return { message: wording.cutOff(numbers) };
  if (reason === 'deleted') return { message: wording.deleted(name, edition) };
  if (reason === 'absent' && edition.earlier) {
    const count = lengthOf(edition);
    return { message: wording.neverHad(name, edition, count, numbers) };
  }
  if (reason === 'absent') {
    const cited = numbers.map(number => name.slice(1, -1) + number);
    return { message: wording.noSuchArticles(isAmongHits ? cited : []) };
  }
  if (!law) return { message: wording.unknownLaw(numbers) };
  const by = library.articleByNumber(law.id, law.repealingArticleNo ?? 0);
  if (!isRepealed || !by)
    return { message: wording.otherVersion(law, numbers) };
  const message = wording.repealed(name, law, by.label, earlier);
  return { message, action: { kind: 'openArticle', articleId: by.id } };
}

function filterNotices(
  { citations, places }: Resolved,
  shows: Filter,
  library: Library,
): SearchNotice[] {
  const named = citations.map(
    ({ edition }) => edition.today?.id ?? edition.earlier?.replacedBy,
  );
  const laws = library.laws.filter(
    ({ id }) => !shows(id) && named.includes(id),
  );
  if (laws[0])
    return [{ message: wording.hiddenByFilter(laws), action: CLEAR_FILTER }];
  const shown = new Set(
    places.filter(it => shows(lawIdOf(it))).map(it => it.start),
  );
  return places.every(it => shown.has(it.start))
    ? []
    : [{ message: wording.noSuchArticle, action: CLEAR_FILTER }];
}

/** All but that of the documents that we do not hold. */
export function noticesOn(
  resolved: Resolved,
  hits: DirectHit[],
  shows: Filter,
  library: Library,
): SearchNotice[] {
  const { misses, headings } = resolved;
  const ofHits = hits.flatMap(({ notice }) => notice ?? []);
  const lacksHeading = headings.some(
    ({ citation, nodes }) =>
      !nodes.some(node => citation.source.law || shows(node.lawId)),
  );
  const notices = [
    ...filterNotices(resolved, shows, library),
    ...(lacksHeading ? [{ message: wording.noSuchHeading }] : []),
    ...(ofHits[0] ? [{ message: wording.together(ofHits) }] : []),
    ...grouped(
      resolved,
      misses.filter(miss => !isUnheld(miss)),
    ).map(group => missNotice(group, library, hits.length > 0)),
  ];
  return notices.filter(
    (it, at) =>
      notices.findIndex(({ message }) => message === it.message) === at,
  );
}
