// Compares the words beside a number with the text that we hold.
import type { Article } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { lettersOf } from './page';
import { shareIn } from './quotation';
import { earlierLaw, heldLaw, type Source } from './source';

/** The positions in `library.articles` of the articles whose `searchText` holds a phrase. */
export type FindText = (phrase: string) => number[];

const SHORTEST_MISCITED = 16;
const PROBE_LENGTH = 6;
/** A phrase that more articles hold tells none apart. */
const MAX_HOLDERS = 8;

/** The share of a quotation that an article holds. */
export const likeness = (quotation: string, article: Article): number =>
  shareIn(article.searchText, quotation, 3, 3);

/** Of some articles, the one that holds most of a quotation, if it holds enough. */
export function authorOf(
  quotation: string,
  articles: Article[],
  enough = 0.8,
): Article | undefined {
  const shares = articles.map(it => likeness(quotation, it));
  return articles[shares.indexOf(Math.max(enough, ...shares))];
}

/** The article that a long quotation is from, if not the cited one. Less likeness will do under the same number. */
export function trueAuthorOf(
  { quotation, source }: { quotation: string; source: Source },
  number: number,
  library: Library,
  find: FindText,
): Article | undefined {
  if (quotation.length < SHORTEST_MISCITED) return undefined;
  const numbered = library.laws.flatMap(
    law => library.articleByNumber(law.id, number) ?? [],
  );
  const namesake = authorOf(quotation, numbered, 2 / 3);
  // An earlier law's wording lives on in ours, and its card says where.
  const isCarried =
    earlierLaw(source)?.successors[number - 1]?.includes(number);
  if (source.law !== heldLaw(source)) return isCarried ? undefined : namesake;
  if (namesake && authorOf(quotation, [namesake])) return namesake;
  const last = quotation.length - PROBE_LENGTH;
  const candidates = [0, last >> 1, last]
    .map(at => find(quotation.slice(at, at + PROBE_LENGTH)))
    .flatMap(holders => (holders.length <= MAX_HOLDERS ? holders : []))
    .flatMap(at => library.articles[at] ?? []);
  return authorOf(quotation, candidates) ?? namesake;
}

/** Whether an article's caption, headings and text speak of a topic. 家暴 is short for 家庭暴力. */
export function isAbout(
  library: Library,
  article: Article,
  topic: string,
): boolean {
  const headings = library.pathTo(article.tocNodeId).map(({ name }) => name);
  const subject = [article.caption, article.searchText, ...headings].join();
  const words = lettersOf(topic);
  const [, ...followers] = subject.split(words.charAt(0));
  const isShortened = followers.some(
    text => shareIn(text.slice(0, 2 * words.length), words.slice(1), 1) === 1,
  );
  return isShortened || shareIn(subject, words, 2) >= 0.5;
}
