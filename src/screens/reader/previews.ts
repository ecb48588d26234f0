import type { Article, ArticleTarget } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { citedMarks, citingMarks } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import type { StackParams } from '../navigation/routes';

interface Passage {
  article: Article;
  marks: Mark[];
  /** Opens the article with the same marks. */
  page: StackParams['Reader'];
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
  const passages = targets.flatMap(page => {
    const article = library.article(page.articleId);
    return article
      ? { article, marks: citedMarks(article.text, page.parts), page }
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
  const marks = citingMarks(article, cited.id);
  const page = { articleId: article.id, citedId: cited.id };
  return { title: ui.reader.citedText, passages: [{ article, marks, page }] };
}
