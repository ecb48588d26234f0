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
  /** Given where the passages are not of the law being read. */
  lawTitle?: string;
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
  { term, definition, usedIn }: Extract<Link, { kind: 'term' }>,
): Preview {
  const { passages } = citedPreview(library, [definition]);
  const foreign = passages.find(
    ({ article }) => article.lawId !== usedIn.lawId,
  );
  return {
    title: ui.reader.definitionOf(term),
    passages,
    isHere: definition.articleId === usedIn.id,
    lawTitle: foreign && library.lawOf(foreign.article).shortTitle,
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
