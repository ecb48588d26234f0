import { splitParts } from '../../../src/utils/statute/articleParts';
import type {
  Article,
  Span,
  TermUse,
} from '../../../src/utils/statute/entities';
import type { Library } from '../../../src/utils/statute/library';
import { overlaps } from '../../../src/utils/statute/marks';
import type { Definition, Glossary } from './definitions';
import { scopesOf } from './scopes';

const NUMERAL = '[零一二两三四五六七八九十百千万半]+';
// The unit tells 超过一年 from 超过一定比例.
const QUANTITY = `${NUMERAL}(?:分之${NUMERAL}|周岁|个月|小时|[个人名种代次年日元倍数])`;
const ENDS_IN_QUANTITY = new RegExp(`${QUANTITY}$`);
const STARTS_WITH_QUANTITY = new RegExp(`^${QUANTITY}`);

function hasItsNumber(
  { numberSide }: Definition,
  text: string,
  { start, end }: Span,
): boolean {
  if (numberSide === null) return true;
  return numberSide === 'before'
    ? ENDS_IN_QUANTITY.test(text.slice(0, start))
    : STARTS_WITH_QUANTITY.test(text.slice(end));
}

/** The defining article links only a term that serves it alone, and never in the defining words. */
function needsLink(
  { target, scopeId }: Definition,
  { id, text }: Article,
  { start }: Span,
): boolean {
  if (target.articleId !== id) return true;
  const part = splitParts(text).findIndex(({ end }) => start < end);
  return scopeId === id && !target.parts.includes(part);
}

/** Where the words stand, in text order. Of two that overlap, the earlier wins, then the longer. */
function findWords(text: string, words: string[]): Span[] {
  const found: Span[] = [];
  for (const word of words) {
    let start = text.indexOf(word);
    while (start >= 0) {
      found.push({ start, end: start + word.length });
      start = text.indexOf(word, start + 1);
    }
  }
  found.sort((a, b) => a.start - b.start || b.end - a.end);
  let reached = 0;
  return found.filter(({ start, end }) => {
    const isClear = start >= reached;
    reached = Math.max(reached, end);
    return isClear;
  });
}

/** Links each term's first use to the narrowest definition that reaches the article. */
export function linkTerms(
  library: Library,
  { definitions, longerWords }: Glossary,
  article: Article,
): TermUse[] {
  const { text, references = [] } = article;
  // A word of a law's title is its subject, and would be marked on every page.
  const { shortTitle } = library.lawOf(article);
  const inReach = scopesOf(library, article)
    .flatMap(scope => definitions.filter(({ scopeId }) => scopeId === scope.id))
    .filter(({ term }) => !shortTitle.includes(term));
  // A term out of reach still hides the shorter terms inside it.
  const words = [...definitions.map(({ term }) => term), ...longerWords];
  const uses = new Map<string, TermUse>();
  for (const span of findWords(text, words)) {
    const word = text.slice(span.start, span.end);
    const definition = inReach.find(({ term }) => term === word);
    if (!definition || uses.has(word)) continue;
    if (
      !references.some(reference => overlaps(reference, span)) &&
      hasItsNumber(definition, text, span) &&
      needsLink(definition, article, span)
    ) {
      uses.set(word, { ...span, definition: definition.target });
    }
  }
  return [...uses.values()];
}
