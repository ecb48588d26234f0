import { join } from 'node:path';
import type { Article } from '../../../src/utils/statute/entities';
import { readArticleLines } from '../articleLines';

const FORMAT = 'article id | caption';
const MAX_LENGTH = 16;

/** Captions by article id. An article may have none. */
export function readCaptions(
  aidsDir: string,
  articles: readonly Article[],
): Map<string, string> {
  const lines = readArticleLines(join(aidsDir, 'captions'), FORMAT, articles);
  const captions = new Map<string, string>();
  const holders = new Map<string, string>();
  for (const { article, columns, fail } of lines) {
    const caption = columns.flat().join('；');
    if ([...caption].length > MAX_LENGTH) {
      fail(`"${caption}" is longer than ${MAX_LENGTH} characters`);
    }
    const inSection = `${article.tocNodeId} ${caption}`;
    const holder = holders.get(inSection);
    if (holder) fail(`${holder} in the same section is also "${caption}"`);
    holders.set(inSection, article.id);
    captions.set(article.id, caption);
  }
  return captions;
}
