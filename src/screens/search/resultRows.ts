import { counted } from '../../utils/text/format';
import type {
  DirectHit,
  EarlierHit,
  RelatedHit,
  RelatedWord,
  SearchNotice,
  SearchResult,
} from '../../utils/search/searchTypes';
import type {
  Article,
  Law,
  TocNode,
  Topic,
} from '../../utils/statute/entities';
import { articleIdOf } from '../../utils/statute/library';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { ui } from '../../utils/wording/ui';

/** What can be opened. */
export type Entry =
  | {
      kind: 'direct';
      hit: DirectHit;
      article: { id: string };
      warning?: string;
    }
  | { kind: 'earlier'; hit: EarlierHit }
  | { kind: 'law'; law: Law }
  | { kind: 'heading'; node: TocNode; terms: string[] }
  | ({ kind: 'article' } & RelatedHit)
  | { kind: 'shownAbove'; article: Article };

/** What is said about the query or its answer. */
export type Remark = { message: string } & (
  | { kind: 'elsewhere'; title: string }
  | { kind: 'notice'; action?: SearchNotice['action'] }
  | { kind: 'relatedWord'; word: string }
  | { kind: 'note' }
);

/** What stands around the ranked articles. */
export type Frame =
  | { kind: 'topic'; title: string; articleIds: string[] }
  | { kind: 'nearTopics'; topics: Topic[] }
  | { kind: 'more'; isOpen: boolean };

export type ResultRow = { key: string } & (
  | Entry
  | Frame
  | Remark
  | { kind: 'group'; title: string; control?: 'order' | 'together' }
  | { kind: 'nothing'; isExplained: boolean }
);

const words = ui.search;

/** No screen shows more rows at once. */
const SCREENFUL = 12;

export function countOf(result: SearchResult): number {
  const { direct, earlier, best, laws, contents, articles, related } = result;
  const unlisted = best.filter(({ article }) => !articles.includes(article));
  return [direct, earlier, unlisted, laws, contents, articles, related].reduce(
    (sum, rows) => sum + rows.length,
    0,
  );
}

const note = (message: string): Remark => ({ kind: 'note', message });

function elsewhereCard(result: SearchResult): Remark[] {
  const names = result.elsewhere;
  if (names.length === 0) return [];
  const hasRows = countOf(result) > 0;
  const title = words.elsewhere(names, hasRows);
  const message = words.notHeld(hasRows);
  return [{ kind: 'elsewhere', title, message }];
}

function relatedWordRemark({ typed, word }: RelatedWord): Remark {
  return { kind: 'relatedWord', message: words.relatedWord(typed, word), word };
}

/** All that stands above the first group. */
export function remarksOn(result: SearchResult): Remark[] {
  const { searchedInstead, within, notices, relatedWords } = result;
  const titles = within.map(node => node.title);
  return [
    ...(searchedInstead ? [note(words.searchedInstead(searchedInstead))] : []),
    ...elsewhereCard(result),
    ...notices.map((notice): Remark => ({ kind: 'notice', ...notice })),
    ...relatedWords.map(relatedWordRemark),
    ...(titles.length > 0 ? [note(words.within(titles))] : []),
  ];
}

const keyed = (name: string, rows: (Entry | Frame | Remark)[]): ResultRow[] =>
  rows.map((row, index) => ({ ...row, key: `${name} ${index}` }));

function group(
  name: string,
  count: number,
  rows: (Entry | Remark)[],
  controlForSeveral?: 'order' | 'together',
): ResultRow[] {
  if (count === 0) return [];
  const control = count > 1 ? controlForSeveral : undefined;
  return [
    { kind: 'group', key: name, title: counted(name, count), control },
    ...keyed(name, rows),
  ];
}

/** A query that was refused, or whose notice leads on, needs no "nothing found" as well. */
function miss(result: SearchResult): ResultRow[] {
  const { isRefused, notices } = result;
  const leadsOn = notices.some(({ action }) => action);
  return countOf(result) === 0 && !isRefused && !leadsOn
    ? [{ kind: 'nothing', key: 'nothing', isExplained: notices.length > 0 }]
    : [];
}

/** Among several hits, the card that says a number may have meant another rule can be far below. */
function directEntries({ direct, earlier }: SearchResult): Entry[] {
  const warnings = new Map(
    earlier
      .filter(({ isAssumed }) => isAssumed && direct.length > 1)
      .map(({ law, number }) => [
        articleIdOf(law.replacedBy, number),
        earlierWords.mayMeanEarlier(law),
      ]),
  );
  return direct.map(hit => ({
    kind: 'direct',
    hit,
    article: { id: hit.articleId },
    warning: warnings.get(hit.articleId),
  }));
}

/** The cards that bear on a direct hit come first, next to it. */
function earlierCards({ earlier }: SearchResult): (Entry | Remark)[] {
  const cards = [true, false]
    .flatMap(isAssumed => earlier.filter(hit => hit.isAssumed === isAssumed))
    .map((hit): Entry => ({ kind: 'earlier', hit }));
  const usesTable = earlier.some(
    ({ law, number }) => number <= law.articleCount,
  );
  return usesTable ? [...cards, note(earlierWords.caveat)] : cards;
}

const articleEntry = (hit: RelatedHit): Entry => ({ kind: 'article', ...hit });

/** The topic heads the first ranked group, in place of its name. */
function rankedGroup(
  name: string,
  hits: RelatedHit[],
  topic?: Topic,
): ResultRow[] {
  const rows = hits.map(articleEntry);
  if (!topic || hits.length === 0) return group(name, hits.length, rows);
  const articleIds = hits.map(hit => hit.article.id);
  return [
    { kind: 'topic', key: name, title: topic.title, articleIds },
    ...keyed(name, rows),
  ];
}

/** A match that shows just above keeps its place, as one line. */
function textMatches(
  { direct, best, articles, terms }: SearchResult,
  count: number,
): Entry[] {
  const above = direct
    .map(hit => hit.articleId)
    .concat(best.map(hit => hit.article.id));
  return articles
    .slice(0, count)
    .map((article, at) =>
      at < SCREENFUL && above.includes(article.id)
        ? { kind: 'shownAbove', article }
        : articleEntry({ article, terms }),
    );
}

function lessLikely(
  { related, more, nearTopics }: SearchResult,
  isOpen: boolean,
): ResultRow[] {
  const rows: (Frame | Entry | Remark)[] = [];
  if (nearTopics.length > 0)
    rows.push({ kind: 'nearTopics', topics: nearTopics });
  if (more.length > 0) rows.push({ kind: 'more', isOpen });
  if (isOpen) rows.push(...more.map(articleEntry));
  if (isOpen || related.length > 0) rows.push(note(words.relatedCaveat));
  return keyed('more', rows);
}

/** A result as the rows of one list, with `shownCount` of its articles paged in. */
export function resultRows(
  result: SearchResult,
  shownCount: number,
  isMoreOpen: boolean,
): ResultRow[] {
  const { direct, topic, best, laws, contents, articles, related, terms } =
    result;
  return [
    ...keyed('remark', remarksOn(result)),
    ...group(words.direct, direct.length, directEntries(result), 'together'),
    ...keyed('earlier', earlierCards(result)),
    ...rankedGroup(words.best, best, topic),
    ...group(
      words.laws,
      laws.length,
      laws.map(law => ({ kind: 'law', law })),
    ),
    ...group(
      words.contents,
      contents.length,
      contents.map(node => ({ kind: 'heading', node, terms })),
    ),
    ...group(
      words.articles,
      articles.length,
      [
        ...textMatches(result, shownCount),
        ...(shownCount < articles.length
          ? [note(words.shown(shownCount, articles.length))]
          : []),
      ],
      'order',
    ),
    ...rankedGroup(words.related, related, best.length > 0 ? undefined : topic),
    ...miss(result),
    ...lessLikely(result, isMoreOpen),
  ];
}
