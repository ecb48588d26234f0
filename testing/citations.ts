import {
  CitationReader,
  foldQuery,
  type CitationReading,
} from '../src/services/citations';
import { library } from './statutes';

export const reader = new CitationReader(library);

const holders = new Map<string, number[]>();

/** A plain scan, where the app has its index. */
function findText(phrase: string): number[] {
  const found =
    holders.get(phrase) ??
    library.articles.flatMap(({ searchText }, at) =>
      searchText.includes(phrase) ? at : [],
    );
  holders.set(phrase, found);
  return found;
}

export function read(
  typed: string,
  lawFilter: string | null = null,
): CitationReading {
  return reader.read(
    foldQuery(typed, library.meta.variants),
    lawFilter,
    findText,
  );
}

const LAW_IDS = new Map([
  ['民', 'civil-code'],
  ['个', 'personal-information'],
  ['劳', 'labor-contract'],
  ['消', 'consumer-rights'],
  ['公', 'company'],
]);

export const lines = (text: string): string[] => text.trim().split(/\n\s*/);

/** Tests lines of `text → hits`, where 民 个 劳 消 公 stand for the five laws and ⏎ for a line break. */
export function itFinds(kind: string, table: string): void {
  test.each(lines(table))(`${kind}: %s`, line => {
    const [text = '', hits = ''] = line.replace(/⏎/g, '\n').split(' →');
    const { direct, isCitation } = read(text);
    expect(direct.map(hit => hit.articleId)).toEqual(
      (hits.match(/\S+/g) ?? []).map(
        hit => `${LAW_IDS.get(hit.charAt(0))}-${hit.slice(1)}`,
      ),
    );
    expect(isCitation).toBe(true);
  });
}
