// Compares the words beside a number with the text that we hold.
import type { Article } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { lettersOf, type Page } from './page';

/** A caption, then 规定 or the like, before the quoted words. */
const INTRODUCTION =
  /^(?:[(【][^()【】]{0,24}[)】])?(?:[^,;:。“]{0,6}?(?:规定|指出|关于)了?)?[,:“"「『‘]*/;

const LONGEST = 120;
const IN_MARKS = /^[^”」』]*/;
const SENTENCE = /^.{0,14}[^。”」』]{0,46}/;
const NEXT_CITATION = /^(?:、|,?《).*|。第.*/;

/** What the text after a number gives as its wording: all that stands in quotation marks, else a sentence or two short ones. */
export function quotationAt(page: Page, at: number): string {
  const after = page.text.slice(at, at + LONGEST);
  const [introduction = ''] = INTRODUCTION.exec(after) ?? [];
  const words = after.slice(introduction.length);
  const extent = /[“「『]/.test(introduction) ? IN_MARKS : SENTENCE;
  return lettersOf(extent.exec(words)?.[0].replace(NEXT_CITATION, '') ?? '');
}

/** The share of the words, cut into overlapping pieces, that a text holds. */
export function shareIn(text: string, words: string, size = 3): number {
  const pieces = words.length - size + 1;
  if (pieces <= 0 || text === '') return 0;
  let found = 0;
  for (let at = 0; at < pieces; at += 1)
    if (text.includes(words.slice(at, at + size))) found += 1;
  return found / pieces;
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
