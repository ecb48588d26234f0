import type { EarlierArticle } from '../../utils/statute/earlierLaws';
import type { Article, EarlierLaw } from '../../utils/statute/entities';
import { articleIdOf, type Library } from '../../utils/statute/library';

/** The principal one first. Empty for a rule that was dropped, and for a number that the law never had. */
export function successorsOf(
  library: Library,
  law: EarlierLaw,
  number: number,
): Article[] {
  return (law.successors[number - 1] ?? []).flatMap(
    successor => library.articleByNumber(law.replacedBy, successor) ?? [],
  );
}

/** The earlier articles whose rule this one carries: first those of which it is the principal successor. */
export function predecessorsOf(
  library: Library,
  article: Article,
): EarlierArticle[] {
  const principal: EarlierArticle[] = [];
  const others: EarlierArticle[] = [];
  for (const law of library.meta.earlierLaws) {
    if (law.replacedBy !== article.lawId) continue;
    law.successors.forEach((successors, index) => {
      const rank = successors.indexOf(article.number);
      if (rank < 0) return;
      const number = index + 1;
      const id = articleIdOf(law.id, number);
      (rank === 0 ? principal : others).push({ id, law, number });
    });
  }
  return [...principal, ...others];
}

/** Its law replaced others, and none of them had its rule. The article that repeals them is no rule. */
export function isNew(library: Library, article: Article): boolean {
  return (
    library.meta.earlierLaws.some(law => law.replacedBy === article.lawId) &&
    article.number !== library.lawOf(article).repealingArticleNo &&
    predecessorsOf(library, article).length === 0
  );
}
