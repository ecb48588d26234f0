import { logError } from '../utils/errors';
import { articleIdOf } from '../utils/statute/library';
import { parseJson, textOf, wrap } from './envelope';
import { withFavorites } from './operations';
import { FORMATS } from './recordFormats';
import type {
  Entries,
  Found,
  KeyValueStorage,
  ReadableStorage,
} from './storage';
import { decodeRecord, replacementOf } from './storedRecord';

/** An assumption: the earlier reader's source is not at hand. */
export const LEGACY_FAVORITES_KEY = 'civil_code_favorites';

const LOG_KEY = 'migrationLog';
const LAW_ID = 'civil-code';
const LAST_ARTICLE = 1260;

interface LegacyFavorites {
  numbers: number[];
  dropped: unknown[];
  /** The raw value, when it is no JSON list. */
  unreadable: string | null;
}

function articleNumberOf(entry: unknown): number | null {
  const number =
    typeof entry === 'string' && /^\s*\d+\s*$/.test(entry)
      ? Number(entry)
      : entry;
  if (typeof number !== 'number' || !Number.isInteger(number)) return null;
  return number >= 1 && number <= LAST_ARTICLE ? number : null;
}

function parseLegacy(raw: string): LegacyFavorites {
  const entries = parseJson(raw);
  if (!Array.isArray(entries)) {
    return { numbers: [], dropped: [], unreadable: raw };
  }
  return {
    numbers: [
      ...new Set(entries.flatMap(entry => articleNumberOf(entry) ?? [])),
    ],
    dropped: entries.filter(entry => articleNumberOf(entry) === null),
    unreadable: null,
  };
}

/** `postponed` changed nothing, and the next launch tries again. */
export type MigrationOutcome = 'done' | 'unreadable' | 'postponed';

/** The favorites, the log and `legacyMigrated` are saved in one transaction. The old key is never touched. */
export async function migrateLegacyFavorites(
  storage: KeyValueStorage,
  legacyStorage: ReadableStorage,
  edition: string,
  migratedAt: string,
): Promise<MigrationOutcome> {
  let raw: string | undefined;
  let outcome: MigrationOutcome = 'done';

  function imported(found: Found): Entries {
    // The log proves an earlier import, should damage have taken the flag.
    if (!raw || found[LOG_KEY] !== null) return {};
    const { numbers, dropped, unreadable } = parseLegacy(raw);
    if (unreadable !== null) outcome = 'unreadable';
    const favorites = decodeRecord(FORMATS.favorites, found);
    const merge = withFavorites(
      numbers.map(number => ({
        articleId: articleIdOf(LAW_ID, number),
        lawId: LAW_ID,
        createdAt: migratedAt,
      })),
    );
    return {
      ...replacementOf(favorites, merge(favorites.value), edition),
      [LOG_KEY]: wrap({ migratedAt, dropped, unreadable }),
    };
  }

  try {
    const legacy = await legacyStorage.getMany([LEGACY_FAVORITES_KEY]);
    raw = textOf(legacy[LEGACY_FAVORITES_KEY] ?? '');
    const keys = [FORMATS.appState.key, FORMATS.favorites.key, LOG_KEY];
    await storage.update(keys, found => {
      const appState = decodeRecord(FORMATS.appState, found);
      if (appState.value.legacyMigrated) return {};
      return {
        ...replacementOf(appState, { ...appState.value, legacyMigrated: true }),
        ...imported(found),
      };
    });
    return outcome;
  } catch (error) {
    logError('Importing legacy favorites', error);
    // With no old favorites, an unsaved flag costs the user nothing.
    return raw === '' ? 'done' : 'postponed';
  }
}
