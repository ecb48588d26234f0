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
