import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Article } from '../../../src/utils/statute/entities';
import { readContentLines } from './contentLines';

export interface SearchTerms {
  names: string[];
  situations: string[];
}

const FORMAT = 'article id | usual names | everyday words and situations';

/** Search terms by article id. An article may have none. */
export function readSearchTerms(
  contentDir: string,
  articles: readonly Article[],
): Map<string, SearchTerms> {
  const dir = join(contentDir, 'search-terms');
  const known = new Set(articles.map(article => article.id));
  const termsById = new Map<string, SearchTerms>();
  const lines = readdirSync(dir)
    .filter(name => name.endsWith('.txt'))
    .sort()
    .flatMap(name => readContentLines(join(dir, name), FORMAT));
  for (const { columns, fail } of lines) {
    const [ids = [], names = [], situations = []] = columns;
    const id = ids.join('；');
    if (!known.has(id)) fail(`no article has the id "${id}"`);
    if (termsById.has(id)) fail(`${id} already has a line`);
    termsById.set(id, { names, situations });
  }
  return termsById;
}
