import { join } from 'node:path';
import type { Article, Reference } from '../../../src/utils/statute/entities';
import { articleIdOf, type Library } from '../../../src/utils/statute/library';
import { overlaps } from '../../../src/utils/statute/marks';
import {
  readContentLines,
  type ContentLine,
} from '../searchIndex/contentLines';

const FORMAT = 'article id | words | provisions';

function articleAt(library: Library, id: string, line: ContentLine): Article {
  return library.article(id) ?? line.fail(`no article has the id "${id}"`);
}

/** The ids that `civil-code-420` or `civil-code-420..424` stands for. */
function idsIn(library: Library, entry: string, line: ContentLine): string[] {
  const [firstId = '', last] = entry.split('..');
  const { lawId, number } = articleAt(library, firstId, line);
  const length = Number(last ?? number) - number + 1;
  if (!(length > 0)) line.fail(`"${entry}" is no range`);
  return Array.from(
    { length },
    (_, at) => articleAt(library, articleIdOf(lawId, number + at), line).id,
  );
}

/** The references of each article that borrows, by its id. A borrowing replaces the links within its words. */
export function readBorrowings(
  aidsDir: string,
  library: Library,
): Map<string, Reference[]> {
  const referencesById = new Map<string, Reference[]>();
  const file = join(aidsDir, 'borrowings.txt');
  for (const line of readContentLines(file, FORMAT)) {
    const [id = '', words = ''] = line.columns.map(column => column.join('；'));
    const { text, references = [] } = articleAt(library, id, line);
    const start = text.indexOf(words);
    if (start < 0 || start !== text.lastIndexOf(words)) {
      line.fail(`"${words}" must stand exactly once in ${id}`);
    }
    const borrowing: Reference = {
      start,
      end: start + words.length,
      targets: (line.columns[2] ?? [])
        .flatMap(entry => idsIn(library, entry, line))
        .filter(articleId => articleId !== id)
        .map(articleId => ({ articleId, parts: [] })),
      isBorrowed: true,
    };
    referencesById.set(
      id,
      (referencesById.get(id) ?? references)
        .filter(other => !overlaps(other, borrowing))
        .concat(borrowing)
        .sort((a, b) => a.start - b.start),
    );
  }
  return referencesById;
}
