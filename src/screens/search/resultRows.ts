import { counted } from '../../utils/format';
import type {
  DirectHit,
  EarlierHit,
  RelatedHit,
  RelatedWord,
  SearchNotice,
  SearchResult,
} from '../../utils/searchTypes';
import type { Law, TocNode } from '../../utils/statute/entities';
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
  | ({ kind: 'article' } & RelatedHit);

/** What is said about the query or its answer. */
export type Remark = { message: string } & (
  | { kind: 'elsewhere'; title: string }
  | { kind: 'notice'; action?: SearchNotice['action'] }
  | { kind: 'relatedWord'; word: string }
  | { kind: 'note' }
);

export type ResultRow = { key: string } & (
  | Entry
  | Remark
  | { kind: 'group'; title: string; control?: 'order' | 'together' }
  | { kind: 'nothing'; isExplained: boolean }
);

const words = ui.search;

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
  const title = words.elsewhere(names);
  const message = words.notHeld(countOf(result) > 0);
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

const keyed = (name: string, rows: (Entry | Remark)[]): ResultRow[] =>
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

/** A result as the rows of one list, with `shownCount` of its articles paged in. */
export function resultRows(
  result: SearchResult,
  shownCount: number,
): ResultRow[] {
  const { direct, best, laws, contents, articles, related, terms } = result;
  return [
    ...keyed('remark', remarksOn(result)),
    ...group(words.direct, direct.length, directEntries(result), 'together'),
    ...keyed('earlier', earlierCards(result)),
    ...group(words.best, best.length, best.map(articleEntry)),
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
        ...articles
          .slice(0, shownCount)
          .map(article => articleEntry({ article, terms })),
        ...(shownCount < articles.length
          ? [note(words.shown(shownCount, articles.length))]
          : []),
      ],
      'order',
    ),
    ...group(words.related, related.length, [
      note(words.relatedCaveat),
      ...related.map(articleEntry),
    ]),
    ...miss(result),
  ];
}
