import type { Article, ArticleTarget } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { citedMarks, citingMarks } from '../../utils/statute/marks';
import type { Mark } from '../../utils/statute/marks';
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
  /** The article being read. */
  from: Article;
}

export function citedPreview(
  library: Library,
  targets: ArticleTarget[],
  from: Article,
  title: string = ui.reader.citedText,
): Preview {
  const passages = targets.flatMap(page => {
    const article = library.article(page.articleId);
    return article
      ? { article, marks: citedMarks(article.text, page.parts), page }
      : [];
  });
  return { title, passages, from };
}

/** With the words marked in which it cites the article being read. */
export function companionPreview(article: Article, from: Article): Preview {
  const marks = citingMarks(article, from.id);
  const page = { articleId: article.id, citedId: from.id };
  const passages = [{ article, marks, page }];
  return { title: ui.reader.citedText, passages, from };
}
