import { join } from 'node:path';
import type { Article } from '../../src/utils/statute/entities';
import { sha256 } from './files';
import { readContentLines } from './searchIndex/contentLines';

type ArticleText = Pick<Article, 'id' | 'text'>;

export const CONFIRMED_FILE = 'confirmed-texts.txt';

/** The line that confirms everything written about an article for its present text. */
export function confirmationOf({ id, text }: ArticleText): string {
  return `${id} | ${sha256(text).slice(0, 8)}`;
}

/** Throws when an article's text is no longer the one that its authored lines were written for. */
export function checkConfirmedTexts(
  articles: readonly ArticleText[],
  aidsDir: string,
): void {
  const file = join(aidsDir, CONFIRMED_FILE);
  const confirmed = new Map(
    readContentLines(file, 'article id | digest').map(({ columns }) => [
      String(columns[0]),
      columns.join(' | '),
    ]),
  );
  const changed = articles
    .filter(({ id }) => confirmed.has(id))
    .filter(article => confirmed.get(article.id) !== confirmationOf(article));
  if (changed.length === 0) return;
  throw new Error(
    [
      `The text of these articles has changed. For each, check every line in ${aidsDir} that gives its id or number:`,
      'search terms, caption, definitions, successors and the ranking tables.',
      `Then confirm them by replacing its line in ${file} with:`,
      ...changed.map(confirmationOf),
    ].join('\n'),
  );
}
