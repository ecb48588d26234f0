import { join } from 'node:path';
import type { Library } from '../../../src/utils/statute/library';
import { readContentLines } from '../searchIndex/contentLines';

/** Each article's twins by its id, in the file's order. */
export function readTwins(
  aidsDir: string,
  library: Library,
): Map<string, string[]> {
  const twinsById = new Map<string, string[]>();
  const lines = readContentLines(join(aidsDir, 'twins.txt'), 'article ids');
  for (const { columns, fail } of lines) {
    const ids = new Set(columns.flat());
    if (ids.size < 2) fail('a line needs two articles or more');
    for (const id of ids) {
      if (!library.article(id)) fail(`no article has the id "${id}"`);
      const twins = new Set([...(twinsById.get(id) ?? []), ...ids]);
      twins.delete(id);
      twinsById.set(id, [...twins]);
    }
  }
  return twinsById;
}
