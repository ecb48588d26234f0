// Compares the words beside a number with the text that we hold.
import type { Article } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { lettersOf } from './page';

/** The positions in `library.articles` of the articles whose `searchText` holds a phrase. */
export type FindText = (phrase: string) => number[];

/** A caption, then 规定 or the like, before the quoted words. */
const INTRODUCTION =
  /^(?:[(【][^()【】]{0,24}[)】])?(?:[^,;:。]{0,6}?(?:规定|指出)了?)?[,:“"「『‘]*/;
/** Fewer characters than these could be from any article. */
const SHORTEST_OWN = 8;
const SHORTEST_MISCITED = 16;
const CLOSE = 0.8;
const PROBE_LENGTH = 6;
const MAX_HOLDERS = 8;

/** The share of the words, cut into pieces of one size, that a text holds. */
function shareIn(
  text: string,
  words: string,
  size: number,
  step = size,
): number {
  let pieces = 0;
  let found = 0;
  for (let at = 0; at + size <= words.length; at += step) {
    pieces += 1;
    if (text.includes(words.slice(at, at + size))) found += 1;
  }
  return pieces && found / pieces;
}

/** The first sentence that the text after a number gives as its wording. */
export function quotationIn(after: string): string {
  return lettersOf(after.replace(INTRODUCTION, '').replace(/[。”」』].*/, ''));
}

export function likeness({ searchText }: Article, quotation: string): number {
  return shareIn(searchText, quotation, 3);
}

/** Of some articles, the one whose own words these are. */
export function authorOf(
  quotation: string,
  articles: Article[],
): Article | undefined {
  if (quotation.length < SHORTEST_OWN) return undefined;
  const shares = articles.map(article => likeness(article, quotation));
  return articles[shares.indexOf(Math.max(CLOSE, ...shares))];
}

/** The article that a quotation is from, where it is plainly not from the cited one. */
export function trueAuthorOf(
  quotation: string,
  cited: Article | undefined,
  { articles }: Library,
  findText: FindText,
): Article | undefined {
  const citedShare = cited ? likeness(cited, quotation) : 0;
  if (quotation.length < SHORTEST_MISCITED || citedShare >= CLOSE)
    return undefined;
  const last = quotation.length - PROBE_LENGTH;
  const candidates = [0, last >> 1, last]
    .map(at => findText(quotation.slice(at, at + PROBE_LENGTH)))
    .flatMap(holders => (holders.length <= MAX_HOLDERS ? holders : []));
  return authorOf(
    quotation,
    [...new Set(candidates)].flatMap(at => articles[at] ?? []),
  );
}

/** Whether an article's caption, headings or text speak of a topic. */
export function isAbout(
  library: Library,
  article: Article,
  topic: string,
): boolean {
  const headings = library.pathTo(article.tocNodeId).map(({ name }) => name);
  const subject = [article.caption, article.searchText, ...headings].join();
  return shareIn(subject, lettersOf(topic), 2, 1) >= 0.5;
}
