import { migrateLegacyFavorites } from '../db/legacyMigration';
import {
  APP_STATE,
  FAVORITES,
  PROGRESS,
  RECENT_READS,
  RECENT_SEARCHES,
  SCROLL_PLACES,
  SETTINGS,
} from '../db/recordFormats';
import { loadStatutes } from '../db/statuteCopy';
import type { RecordFormat } from '../db/storedRecord';
import { Library } from '../utils/statute/library';
import { storeWording } from '../utils/wording/store';
import { createPlatformActions, type PlatformActions } from './platformActions';
import {
  createRecordActions,
  type RecordActions,
  type Records,
} from './recordActions';
import type { Environment } from './environment';
import { Observable } from './observable';
import { OptimisticRecord } from './optimisticRecord';
import type { Toasts } from './toasts';

export type Actions = RecordActions & PlatformActions;

export interface Store {
  library: Library;
  records: Records;
  /** Stays true until the app closes, even when saving it failed. */
  disclaimerAccepted: Observable<boolean>;
  actions: Actions;
  /** Returns a function that stops following. */
  followOtherTabs(): () => void;
}

function createRecords({ storage }: Environment, toasts: Toasts): Records {
  const { recordNames, damaged, newerFormat } = storeWording;
  const record = <T>(
    format: RecordFormat<T>,
    name: string,
  ): OptimisticRecord<T> =>
    new OptimisticRecord(storage, format, condition =>
      toasts.fail(condition === 'damaged' ? damaged(name) : newerFormat(name)),
    );
  return {
    favorites: record(FAVORITES, recordNames.favorites),
    progress: record(PROGRESS, recordNames.progress),
    scrollPlaces: record(SCROLL_PLACES, recordNames.scrollPlaces),
    recentReads: record(RECENT_READS, recordNames.recentReads),
    recentSearches: record(RECENT_SEARCHES, recordNames.recentSearches),
    appState: record(APP_STATE, recordNames.appState),
    settings: record(SETTINGS, recordNames.settings),
  };
}

async function migrate(
  { storage, legacyStorage, now }: Environment,
  toasts: Toasts,
): Promise<void> {
  const outcome = await migrateLegacyFavorites(
    storage,
    legacyStorage,
    now().toISOString(),
  );
  if (outcome === 'unreadable') toasts.fail(storeWording.legacyUnreadable);
  if (outcome === 'postponed') toasts.fail(storeWording.legacyPostponed);
}

/** The start-up order. Nothing is written until every record is read, and no record until the statutes are in. */
export async function openStore(
  environment: Environment,
  toasts: Toasts,
): Promise<Store> {
  const { storage, bundle, platform, now } = environment;
  const records = createRecords(environment, toasts);
  const { appState } = records;
  const all = Object.values(records);

  await Promise.all(all.map(record => record.refresh()));
  const library = new Library(
    await loadStatutes(storage, bundle, appState.stored),
  );
  if (!appState.stored.value.legacyMigrated) {
    await migrate(environment, toasts);
    await records.favorites.refresh();
  }
  await Promise.all(all.map(record => record.repair()));

  const disclaimerAccepted = new Observable(
    appState.shown.get().disclaimerAccepted,
  );
  appState.shown.subscribe(() => {
    if (appState.shown.get().disclaimerAccepted) disclaimerAccepted.set(true);
  });

  return {
    library,
    records,
    disclaimerAccepted,
    actions: {
      ...createRecordActions(records, toasts, now),
      ...createPlatformActions(platform, toasts, library),
    },
    followOtherTabs() {
      // A missed refresh loses nothing, since every write reads first.
      const refresh = (keys: string[]): void => {
        for (const record of all) {
          if (keys.includes(record.key)) record.refresh().catch(() => {});
        }
      };
      // Another tab may have written while this one started.
      refresh(all.map(record => record.key));
      return storage.onChange(refresh);
    },
  };
}
