import type { Article, ArticleTarget } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { citedMarks } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';

interface Passage {
  article: Article;
  /** What stays marked when the article is opened. */
  parts: number[];
  marks: Mark[];
}

export interface Preview {
  title: string;
  passages: Passage[];
  /** It shows the article being read, so there is nothing to open. */
  isHere?: boolean;
}

export function citedPreview(
  library: Library,
  targets: ArticleTarget[],
): Preview {
  const passages = targets.flatMap(({ articleId, parts }) => {
    const article = library.article(articleId);
    return article
      ? { article, parts, marks: citedMarks(article.text, parts) }
      : [];
  });
  return { title: ui.reader.citedText, passages };
}

export function definitionPreview(
  library: Library,
  { term, definition, isDefinedHere }: Extract<Link, { kind: 'term' }>,
): Preview {
  return {
    ...citedPreview(library, [definition]),
    title: ui.reader.definitionOf(term),
    isHere: isDefinedHere,
  };
}

export function citingPreview(article: Article, cited: Article): Preview {
  const marks = (article.references ?? [])
    .filter(
      reference =>
        'targets' in reference &&
        reference.targets.some(({ articleId }) => articleId === cited.id),
    )
    .map(({ start, end }): Mark => ({ kind: 'citing', start, end }));
  return {
    title: ui.reader.citedText,
    passages: [{ article, parts: [], marks }],
  };
}
