import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Article } from '../../src/utils/statute/entities';
import { readContentLines, type ContentLine } from './searchIndex/contentLines';

/** A line about one article. Its `columns` are those after the id. */
export interface ArticleLine extends ContentLine {
  article: Article;
}

/** Reads a folder's .txt files, whose lines start with an article's id. No article may have two. */
export function readArticleLines(
  dir: string,
  format: string,
  articles: readonly Article[],
): ArticleLine[] {
  const articlesById = new Map(articles.map(article => [article.id, article]));
  const seen = new Set<string>();
  return readdirSync(dir)
    .filter(name => name.endsWith('.txt'))
    .sort()
    .flatMap(name => readContentLines(join(dir, name), format))
    .map(({ columns: [ids = [], ...columns], fail }) => {
      const id = ids.join('；');
      const article =
        articlesById.get(id) ?? fail(`no article has the id "${id}"`);
      if (seen.has(id)) fail(`${id} already has a line`);
      seen.add(id);
      return { article, columns, fail };
    });
}
