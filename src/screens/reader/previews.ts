import type { Article, ArticleTarget } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { citedMarks } from '../../utils/statute/marks';
import type { Mark } from '../../utils/statute/marks';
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
}

export function citedPreview(library: Library, targets: ArticleTarget[], title: string = ui.reader.citedText): Preview {
  const passages = targets.flatMap(({ articleId, parts }) => {
    const article = library.article(articleId);
    return article ? { article, parts, marks: citedMarks(article.text, parts) } : [];
  });
  return { title, passages };
}

export function citingPreview(article: Article, cited: Article): Preview {
  const marks = (article.references ?? [])
    .filter(reference => 'targets' in reference && reference.targets.some(({ articleId }) => articleId === cited.id))
    .map(({ start, end }): Mark => ({ kind: 'citing', start, end }));
  return { title: ui.reader.citedText, passages: [{ article, parts: [], marks }] };
}
