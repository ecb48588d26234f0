import type {
  AppState,
  Favorite,
  ReadingProgress,
  RecentRead,
  RecentSearch,
} from '../utils/records';
import { fieldsOf, type Fields } from './envelope';
import { newestFirst } from './operations';
import type { RecordFormat } from './storedRecord';

function isTime(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function namesArticle({ articleId, lawId }: Fields): boolean {
  return (
    typeof articleId === 'string' &&
    typeof lawId === 'string' &&
    articleId.startsWith(`${lawId}-`)
  );
}

function listFormat<Row>(
  key: string,
  uniqueField: keyof Row & string,
  isValid: (row: Fields) => boolean,
  arrange = (rows: Row[]): Row[] => rows,
): RecordFormat<Row[]> {
  return {
    key,
    empty: [],
    salvage(data) {
      if (!Array.isArray(data)) return { value: [], intact: false };
      const seen = new Set<unknown>();
      const rows = data.filter(row => {
        const fields = fieldsOf(row);
        if (!isValid(fields) || seen.has(fields[uniqueField])) return false;
        seen.add(fields[uniqueField]);
        return true;
      });
      return { value: arrange(rows), intact: rows.length === data.length };
    },
  };
}

export const FAVORITES = listFormat<Favorite>(
  'favorites',
  'articleId',
  row => namesArticle(row) && isTime(row.createdAt),
  newestFirst,
);

export const PROGRESS = listFormat<ReadingProgress>(
  'progress',
  'lawId',
  row => namesArticle(row) && isTime(row.updatedAt),
);

export const RECENT_READS = listFormat<RecentRead>(
  'recentReads',
  'articleId',
  row => namesArticle(row) && isTime(row.openedAt),
);

export const RECENT_SEARCHES = listFormat<RecentSearch>(
  'recentSearches',
  'query',
  ({ query, lawFilter, searchedAt }) =>
    typeof query === 'string' &&
    (lawFilter === null || typeof lawFilter === 'string') &&
    isTime(searchedAt),
);

export const APP_STATE: RecordFormat<AppState> = {
  key: 'appState',
  empty: {
    disclaimerAccepted: false,
    legacyMigrated: false,
    loadedContentVersion: '',
  },
  salvage(data) {
    const fields = fieldsOf(data);
    const version = fields.loadedContentVersion;
    const known = {
      disclaimerAccepted: fields.disclaimerAccepted === true,
      legacyMigrated: fields.legacyMigrated === true,
      loadedContentVersion: typeof version === 'string' ? version : '',
    };
    return {
      value: known,
      intact: Object.entries(known).every(
        ([name, value]) => fields[name] === value,
      ),
    };
  },
};
