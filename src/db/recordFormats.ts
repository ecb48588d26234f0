import {
  UNKNOWN_TIME,
  type ArticleRecord,
  type RecordKey,
  type RecordValues,
  type ScrollPlace,
} from '../utils/records';
import { fieldsOf, type Fields } from './envelope';
import { newestFirst } from './operations';
import { parseStoredId } from './storedId';
import type { RecordFormat } from './storedRecord';

type Shape<T> = Pick<RecordFormat<T>, 'empty' | 'salvage'>;

function isUnchanged(mended: object, fields: Fields): boolean {
  return Object.entries(mended).every(
    ([name, value]) => fields[name] === value,
  );
}

/** `mend` gives a valid row from whatever is legible, or nothing. */
function listOf<Row extends object>(
  mend: (fields: Fields) => Row | undefined,
  identityOf: (row: Row) => string,
  arrange = (rows: Row[]): Row[] => rows,
): Shape<Row[]> {
  return {
    empty: [],
    salvage(data) {
      const rows = new Map<string, Row>();
      let intact = Array.isArray(data);
      for (const fields of Object.values(fieldsOf(data)).map(fieldsOf)) {
        const row = mend(fields);
        const isNew = row !== undefined && !rows.has(identityOf(row));
        if (isNew) rows.set(identityOf(row), row);
        intact &&= isNew && isUnchanged(row, fields);
      }
      return { value: arrange([...rows.values()]), intact };
    },
  };
}

function objectOf<T extends object>(mend: (fields: Fields) => T): Shape<T> {
  return {
    empty: mend({}),
    salvage(data) {
      const value = mend(fieldsOf(data));
      return { value, intact: isUnchanged(value, fieldsOf(data)) };
    },
  };
}

function timeOf(value: unknown): string {
  const isTime = typeof value === 'string' && !Number.isNaN(Date.parse(value));
  return isTime ? value : UNKNOWN_TIME;
}

/** A whole `articleId` is all that such a row needs. */
function articleRow<Time extends string>(time: Time) {
  type Row = ArticleRecord & Record<Time, string>;
  return ({ articleId, [time]: when }: Fields): Row | undefined => {
    const lawId = parseStoredId(articleId)?.lawId;
    if (lawId) return { articleId, lawId, [time]: timeOf(when) } as Row;
  };
}

/** For a format whose data is as before, but which an older release would misread. */
const unchanged = (data: unknown): unknown => data;

const progressRow = articleRow('updatedAt');

function scrollPlaceRow(fields: Fields): ScrollPlace | undefined {
  const { nodeId, character } = fields;
  const row = progressRow(fields);
  return (
    row && {
      ...row,
      ...(typeof nodeId === 'string' && { nodeId }),
      ...(typeof character === 'number' && { character }),
    }
  );
}

export const FORMATS: { [K in RecordKey]: RecordFormat<RecordValues[K]> } = {
  favorites: {
    key: 'favorites',
    migrations: [unchanged],
    namesArticles: true,
    ...listOf(articleRow('createdAt'), row => row.articleId, newestFirst),
  },

  progress: {
    key: 'progress',
    migrations: [unchanged],
    namesArticles: true,
    ...listOf(progressRow, row => row.lawId),
  },

  scrollPlaces: {
    key: 'scrollPlaces',
    migrations: [],
    namesArticles: true,
    ...listOf(scrollPlaceRow, row => row.lawId),
  },

  recentReads: {
    key: 'recentReads',
    migrations: [unchanged],
    namesArticles: true,
    ...listOf(articleRow('openedAt'), row => row.articleId),
  },

  recentSearches: {
    key: 'recentSearches',
    migrations: [unchanged],
    ...listOf(
      ({ query, lawFilter, searchedAt }) =>
        typeof query === 'string'
          ? {
              query,
              lawFilter: typeof lawFilter === 'string' ? lawFilter : null,
              searchedAt: timeOf(searchedAt),
            }
          : undefined,
      row => `${row.lawFilter} ${row.query}`,
    ),
  },

  articleChanges: {
    key: 'articleChanges',
    migrations: [],
    ...listOf(
      ({ lawId, from, to }) =>
        typeof lawId === 'string' &&
        typeof from === 'number' &&
        (typeof to === 'number' || to === null)
          ? { lawId, from, to }
          : undefined,
      row => `${row.lawId} ${row.from} ${row.to}`,
    ),
  },

  appState: {
    key: 'appState',
    migrations: [
      data => ({
        lastingStorageAsked: false,
        homeScreenAdvised: false,
        ...fieldsOf(data),
      }),
    ],
    ...objectOf(({ loadedContentVersion: version, ...flags }) => ({
      disclaimerAccepted: flags.disclaimerAccepted === true,
      legacyMigrated: flags.legacyMigrated === true,
      loadedContentVersion: typeof version === 'string' ? version : '',
      lastingStorageAsked: flags.lastingStorageAsked === true,
      homeScreenAdvised: flags.homeScreenAdvised === true,
    })),
  },

  settings: {
    key: 'settings',
    migrations: [],
    ...objectOf(({ textSize: size }) => ({
      textSize: typeof size === 'number' && size >= 0.5 && size <= 4 ? size : 1,
    })),
  },
};

export const RECORD_KEYS = Object.keys(FORMATS) as RecordKey[];
