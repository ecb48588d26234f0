import { articleIdOf } from '../utils/statute/library';
import type { Favorite } from '../utils/records';
import { parseJson, wrap } from './envelope';
import { newestFirst } from './operations';
import { APP_STATE, FAVORITES } from './recordFormats';
import type { Entries, KeyValueStorage, LegacyStorage } from './storage';
import { readRecord, replacementOf } from './storedRecord';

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

function parseLegacy(raw: string | null): LegacyFavorites {
  const entries = raw ? parseJson(raw) : [];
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

async function mergedFavorites(
  storage: KeyValueStorage,
  numbers: number[],
  createdAt: string,
): Promise<Entries> {
  if (numbers.length === 0) return {};
  const favorites = await readRecord(storage, FAVORITES);
  const existing = new Set(favorites.value.map(row => row.articleId));
  const added: Favorite[] = numbers
    .map(number => articleIdOf(LAW_ID, number))
    .filter(articleId => !existing.has(articleId))
    .map(articleId => ({ articleId, lawId: LAW_ID, createdAt }));
  return replacementOf(favorites, newestFirst([...favorites.value, ...added]));
}

/** `postponed` changed nothing, and the next launch tries again. */
export type MigrationOutcome = 'done' | 'unreadable' | 'postponed';

/** The favorites, the log and `legacyMigrated` are saved in one transaction. The old key is never touched. */
export async function migrateLegacyFavorites(
  storage: KeyValueStorage,
  legacyStorage: LegacyStorage,
  migratedAt: string,
): Promise<MigrationOutcome> {
  let raw: string | null | undefined;
  try {
    const found = await legacyStorage.getMany([LEGACY_FAVORITES_KEY]);
    raw = found[LEGACY_FAVORITES_KEY] ?? null;
    const { numbers, dropped, unreadable } = parseLegacy(raw);
    const log = { [LOG_KEY]: wrap({ migratedAt, dropped, unreadable }) };

    await storage.exclusively(async () => {
      const appState = await readRecord(storage, APP_STATE);
      if (appState.value.legacyMigrated) return;
      await storage.setMany({
        ...replacementOf(appState, { ...appState.value, legacyMigrated: true }),
        ...(await mergedFavorites(storage, numbers, migratedAt)),
        ...(raw ? log : {}),
      });
    });
    return unreadable === null ? 'done' : 'unreadable';
  } catch {
    // With no old favorites, an unsaved flag costs the user nothing.
    return raw === null ? 'done' : 'postponed';
  }
}
