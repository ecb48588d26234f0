import type { Article } from '../../../src/utils/statute/entities';

/** The terms that each article defines, by its id: those linked to it, and the one in a caption such as 要约的定义. */
export function definedTerms(
  articles: readonly Article[],
): Map<string, Set<string>> {
  const termsById = new Map(
    articles.map(({ id, caption }) => [
      id,
      new Set(caption.match(/^.+(?=的定义)/)),
    ]),
  );
  for (const { text, terms = [] } of articles) {
    for (const { start, end, definition } of terms) {
      termsById.get(definition.articleId)?.add(text.slice(start, end));
    }
  }
  return termsById;
}
