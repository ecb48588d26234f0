import type {
  AppState,
  Favorite,
  ReadingProgress,
  RecentRead,
  RecentSearch,
  Settings,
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
  identityOf: (row: Row) => string,
  isValid: (row: Fields) => boolean,
  arrange = (rows: Row[]): Row[] => rows,
): RecordFormat<Row[]> {
  return {
    key,
    empty: [],
    migrations: [],
    salvage(data) {
      if (!Array.isArray(data)) return { value: [], intact: false };
      const seen = new Set<unknown>();
      const rows = data.filter(row => {
        if (!isValid(fieldsOf(row)) || seen.has(identityOf(row))) return false;
        seen.add(identityOf(row));
        return true;
      });
      return { value: arrange(rows), intact: rows.length === data.length };
    },
  };
}

export const FAVORITES = listFormat<Favorite>(
  'favorites',
  row => row.articleId,
  row => namesArticle(row) && isTime(row.createdAt),
  newestFirst,
);

export const PROGRESS = listFormat<ReadingProgress>(
  'progress',
  row => row.lawId,
  row => namesArticle(row) && isTime(row.updatedAt),
);

export const SCROLL_PLACES = { ...PROGRESS, key: 'scrollPlaces' };

export const RECENT_READS = listFormat<RecentRead>(
  'recentReads',
  row => row.articleId,
  row => namesArticle(row) && isTime(row.openedAt),
);

export const RECENT_SEARCHES = listFormat<RecentSearch>(
  'recentSearches',
  row => `${row.lawFilter} ${row.query}`,
  ({ query, lawFilter, searchedAt }) =>
    typeof query === 'string' &&
    (lawFilter === null || typeof lawFilter === 'string') &&
    isTime(searchedAt),
);

export const APP_STATE: RecordFormat<AppState> = {
  key: 'appState',
  migrations: [],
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

export const SETTINGS: RecordFormat<Settings> = {
  key: 'settings',
  migrations: [],
  empty: { textSize: 1 },
  salvage(data) {
    const { textSize } = fieldsOf(data);
    const intact =
      typeof textSize === 'number' && textSize >= 0.5 && textSize <= 4;
    return { value: { textSize: intact ? textSize : 1 }, intact };
  },
};
