import type {
  DocumentReading,
  UnheldDocument,
} from '../../../utils/search/documentTypes';
import type { SearchResult } from '../../../utils/search/searchTypes';
import type { Article } from '../../../utils/statute/entities';
import { earlierWords } from '../../../utils/wording/screens/earlier';
import type { Entry, Remark } from '../resultRows';
import type { CitedEntry } from './citedEntries';

type Row =
  | { kind: 'date' | 'title' | 'nothing' | 'fold' }
  | { kind: 'unheld'; document: UnheldDocument }
  | { kind: 'cited'; entry: CitedEntry; article?: Article }
  | Extract<Entry, { kind: 'heading' }>
  | Remark;

export type DocumentRow = Row & { key: string };

const only = (isShown: unknown, row: Row): Row[] => (isShown ? [row] : []);

export function documentRows(
  { notices, contents }: SearchResult,
  { date, changes, favorites, unheld }: DocumentReading,
  entries: CitedEntry[],
  isUnfolded: boolean,
): DocumentRow[] {
  const usesTable = entries.some(entry => entry.earlierId);
  const rows: Row[] = [
    ...only((date ?? changes[0]) && !favorites, { kind: 'date' }),
    ...notices.map((notice): Row => ({ kind: 'notice', ...notice })),
    ...only(entries[0], { kind: 'title' }),
    ...entries.map((entry): Row => ({
      kind: 'cited',
      entry,
      article: entry.articles[0],
    })),
    ...contents.map((node): Row => ({ kind: 'heading', node, terms: [] })),
    ...only(!entries[0] && !contents[0], { kind: 'nothing' }),
    ...only(usesTable, { kind: 'note', message: earlierWords.caveat }),
    ...only(unheld[0], { kind: 'fold' }),
    ...unheld.flatMap(document =>
      only(isUnfolded, { kind: 'unheld', document }),
    ),
  ];
  return rows.map((row, at) => ({ ...row, key: `${row.kind} ${at}` }));
}
