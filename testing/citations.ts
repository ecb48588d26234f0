import index from '../src/db/generated/search-index.json';
import {
  CitationReader,
  foldQuery,
  type CitationReading,
} from '../src/services/citations';
import type { SearchIndexData } from '../src/utils/search/searchIndexData';
import { library } from './statutes';

export const reader = new CitationReader(
  library,
  (index as SearchIndexData).earlierWording,
);

export function read(
  typed: string,
  lawId: string | null = null,
  asOf?: string,
): CitationReading {
  return reader.read(foldQuery(typed, library.meta.variants), { lawId, asOf });
}

const LAW_IDS = new Map([
  ['民', 'civil-code'],
  ['个', 'personal-information'],
  ['劳', 'labor-contract'],
  ['消', 'consumer-rights'],
  ['公', 'company'],
]);

export const lines = (text: string): string[] => text.trim().split(/\n\s*/);

const fullWidth = (text: string): string =>
  text.replace(/[!-~]/g, char =>
    String.fromCharCode(char.charCodeAt(0) + 0xfee0),
  );

function traditional(text: string): string {
  const { traditional: from, simplified: to } = library.meta.variants;
  return [...text].map(char => from[to.indexOf(char)] ?? char).join('');
}

/** A text with ⏎ for its line breaks, as it may arrive. */
export const layoutsOf = (text: string): string[] => [
  ...['\n', '\r\n', '\n\n', ' '].map(end => text.replace(/⏎/g, end)),
  ...[fullWidth, traditional].map(write => write(text.replace(/⏎/g, '\n'))),
];

/** Tests lines of `text → hits`, where 民 个 劳 消 公 stand for the five laws and ⏎ for a line break. */
export function itFinds(
  kind: string,
  table: string,
  layouts = (text: string): string[] => [text.replace(/⏎/g, '\n')],
): void {
  test.each(lines(table))(`${kind}: %s`, line => {
    const [text = '', hits = ''] = line.split(' →');
    const expected = (hits.match(/\S+/g) ?? []).map(
      hit => `${LAW_IDS.get(hit.charAt(0))}-${hit.slice(1)}`,
    );
    for (const laidOut of layouts(text)) {
      const { direct, isCitation } = read(laidOut);
      const found = direct.map(hit => hit.articleId);
      expect([laidOut, isCitation, found]).toEqual([laidOut, true, expected]);
    }
  });
}

export const itFindsInAnyLayout = (kind: string, table: string): void =>
  itFinds(kind, table, layoutsOf);
