// The last step: what dated citations come to in the library.
import type { EarlierCitation } from '../../utils/statute/earlierLaws';
import type { Article, Span, TocNode } from '../../utils/statute/entities';
import { articleIdOf, type Library } from '../../utils/statute/library';
import type { Dated } from './dating';
import { lengthOf, shownNumber, type Edition } from './editions';
import type { Cited, Pinpoint } from './grammar';
import { resolvePath, toPaths } from './locate';
import type { Page } from './page';
import { Ranges } from './ranges';
import { highestNumber } from './shelf';
import { lawsOf } from './source';

/** Some words of a citation. */
interface Words extends Span {
  citation: Dated;
}

/** Today's article, an earlier one, or today's beside the earlier one that may be meant. */
export interface Place extends Words {
  id: string;
  article?: Article;
  earlier?: EarlierCitation;
  pinpoints: Pinpoint[];
}

/** It spans the heading's name too, if that follows. */
interface Heading extends Words {
  nodes: TocNode[];
}

export interface Miss extends Words {
  reason: 'noText' | 'absent' | 'deleted' | 'cutOff';
}

export interface Resolved {
  page: Page;
  citations: Dated[];
  /** Each article once, where it is first cited, with the parts cited anywhere. */
  places: Place[];
  headings: Heading[];
  misses: Miss[];
}

type Finding = Place | Heading | Miss;

const isToday = ({ source, edition }: Dated): boolean =>
  !!edition.today || source.kind === 'any';

function earlierArticle(
  edition: Edition,
  number: number,
  isAssumed: boolean,
): EarlierCitation | undefined {
  const { earlier: law, versionLabel, deleted, reworded } = edition;
  if (!law || number > lengthOf(edition)) return undefined;
  const mayDiffer = !!deleted || !!reworded?.includes(number);
  const citedAs = { versionLabel, number, mayDiffer };
  return { law, number: shownNumber(edition, number), citedAs, isAssumed };
}

function findNumber(
  words: Words,
  number: number,
  pinpoints: Pinpoint[],
  library: Library,
): Finding[] {
  const { source, edition, otherwise } = words.citation;
  if (number === edition.deleted) return [{ ...words, reason: 'deleted' }];
  const earlier = earlierArticle(otherwise ?? edition, number, !!otherwise);
  const place = { ...words, earlier, pinpoints };
  if (earlier && !otherwise)
    return [{ ...place, id: articleIdOf(earlier.law.id, earlier.number) }];
  if (edition.reworded?.includes(number))
    return [{ ...words, reason: 'noText' }];
  return lawsOf(source, library.laws)
    .flatMap(({ id }) => library.articleByNumber(id, number) ?? [])
    .map(article => ({ ...place, id: article.id, article }));
}

function findArticles(
  citation: Dated,
  cited: Cited,
  library: Library,
  ranges: Ranges,
): Finding[] {
  const { source, edition, otherwise } = citation;
  const { start, end, first, last, pinpoints } = cited;
  const words = { citation, start, end };
  const length =
    source.kind === 'any' ? highestNumber(library) : lengthOf(edition);
  if (cited.isCutOff) return [{ ...words, reason: 'cutOff' }];
  if (length === 0) return [{ ...words, reason: 'noText' }];
  if (cited.isInserted || last === 0 || first > length)
    return [{ ...words, reason: 'absent' }];
  const final =
    last <= length ? findNumber(words, last, pinpoints, library) : [];
  if (first === last) return final;
  const text = `${source.name} ${source.among} ${edition.adoptedOn} ${!otherwise}`;
  return ranges
    .unseen(text, { first, last: last - 1 }, length)
    .flatMap(number => findNumber(words, number, [], library))
    .concat(final);
}

function findHeadings(
  citation: Dated,
  page: Page,
  library: Library,
): Finding[] {
  const { source, headings } = citation;
  const lawIds = lawsOf(source, library.laws).map(law => law.id);
  return toPaths(headings).map(path => {
    const { start, end, steps } = path;
    if (!isToday(citation)) return { citation, start, end, reason: 'noText' };
    const scope = steps[0]?.unit === 'part' ? undefined : source.part;
    const nodes = resolvePath(library, path, scope).filter(node =>
      lawIds.includes(node.lawId),
    );
    // 第一节 夫妻关系 is the section of that name.
    const named = nodes.filter(node => page.hasWord(node.name, end));
    return named[0]
      ? { citation, start, end: end + named[0].name.length, nodes: named }
      : { citation, start, end, nodes };
  });
}

/** Without a number, only a law's name earns a notice: 《三体》 does not. */
function findName(citation: Dated): Finding[] {
  const { start, end, source, edition } = citation;
  const { name = '', part } = source;
  if (edition.today)
    return part ? [{ citation, start, end, nodes: [part] }] : [];
  const isLaw = /法|条例|解释|纪要/.test(name);
  return isLaw ? [{ citation, start, end, reason: 'noText' }] : [];
}

function merged(places: Place[]): Place[] {
  const byId = new Map<string, Place>();
  for (const place of places) {
    const { id, pinpoints } = place;
    const first = byId.get(id);
    if (first) for (const it of pinpoints) first.pinpoints.push(it);
    else byId.set(id, { ...place, pinpoints: [...pinpoints] });
  }
  // An earlier article that is cited outright needs no "it may be meant" as well.
  return [...byId.values()].map(place => {
    const { law, number, isAssumed } = place.earlier ?? {};
    const isCited = law && number && byId.has(articleIdOf(law.id, number));
    return isAssumed && isCited ? { ...place, earlier: undefined } : place;
  });
}

export function resolve(
  citations: Dated[],
  page: Page,
  library: Library,
): Resolved {
  const ranges = new Ranges();
  const findings = citations.flatMap(citation => {
    if (citation.form === 'name') return findName(citation);
    if (citation.headings[0]) return findHeadings(citation, page, library);
    return citation.articles.flatMap(cited =>
      findArticles(citation, cited, library, ranges),
    );
  });
  return {
    page,
    citations,
    places: merged(findings.filter(it => 'id' in it)),
    headings: findings.filter(it => 'nodes' in it),
    misses: findings.filter(it => 'reason' in it),
  };
}
