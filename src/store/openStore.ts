import { migrateLegacyFavorites } from '../db/legacyMigration';
import { HEAD_KEYS, installStatutes, storedStatutes } from '../db/loadStatutes';
import { FORMATS, RECORD_KEYS } from '../db/recordFormats';
import { decodeRecord, type StoredRecord } from '../db/storedRecord';
import { untouched } from '../db/untouchedStorage';
import { Observable } from '../utils/observable';
import type { Library } from '../utils/statute/library';
import { storeWording } from '../utils/wording/store';
import type { Environment } from './environment';
import {
  createFavoriteActions,
  refuseFavoriteActions,
  type FavoriteActions,
} from './favoriteActions';
import { OptimisticRecord } from './optimisticRecord';
import { createPlatformActions, type PlatformActions } from './platformActions';
import { createRecordActions, type RecordActions } from './recordActions';
import { refreshRecords, saveEdits, type Records } from './records';
import type { Chosen } from './selection';
import { Toasts } from './toasts';

export type Actions = FavoriteActions & RecordActions & PlatformActions;

export interface Store {
  library: Library;
  records: Records;
  isReadOnly: boolean;
  /** Stays true until the app closes, even when saving it failed. */
  disclaimerAccepted: Observable<boolean>;
  /** The articles chosen in each law or set. Never stored. */
  selections: Observable<ReadonlyMap<string, Chosen>>;
  actions: Actions;
  /** Resolves if a stored article proves damaged. The store must then be opened anew. */
  damage: Promise<void>;
  /** Returns a function that stops following. */
  followOtherTabs(): () => void;
}

export interface Attempt {
  /** Nothing is written to storage. */
  isReadOnly?: boolean;
  /** The statutes come from the bundle, though the stored copy looks whole. */
  isCopyDamaged?: boolean;
}

function troubleWith({
  format,
  value,
  condition,
}: StoredRecord<unknown>): string | undefined {
  if (condition === 'sound') return undefined;
  const name = storeWording.recordNames[format.key];
  if (condition === 'newer') return storeWording.newerFormat(name);
  const isEmpty = JSON.stringify(value) === JSON.stringify(format.empty);
  return isEmpty ? storeWording.lost(name) : storeWording.recovered(name);
}

/** The start-up order. Nothing is written until every record is read, and no record until the statutes are in. */
async function load(
  { storage, legacyStorage, bundle, now }: Environment,
  toasts: Toasts,
  { isCopyDamaged }: Attempt,
): Promise<Pick<Store, 'library' | 'records' | 'damage'>> {
  function report(record: StoredRecord<unknown>): void {
    const trouble = troubleWith(record);
    if (trouble) toasts.report(trouble);
  }

  const head = await storage.getMany(HEAD_KEYS);
  const stored = RECORD_KEYS.map(key =>
    decodeRecord<unknown>(FORMATS[key], head),
  );
  let onDamage!: () => void;
  const damage = new Promise<void>(resolve => (onDamage = resolve));
  const copy = isCopyDamaged
    ? null
    : await storedStatutes(storage, bundle, head, stored, onDamage);
  const { library, edition } =
    copy ?? (await installStatutes(storage, bundle, head));
  stored.forEach(report);
  const records = Object.fromEntries(
    stored.map(it => [
      it.format.key,
      new OptimisticRecord(it, edition, report),
    ]),
  ) as Records;

  const { legacyMigrated } = records.appState.shown.get();
  if (!legacyMigrated) {
    const time = now().toISOString();
    const outcome = await migrateLegacyFavorites(
      storage,
      legacyStorage,
      edition,
      time,
    );
    if (outcome !== 'done') toasts.report(storeWording.legacy[outcome]);
  }
  if (!copy || !legacyMigrated) {
    await refreshRecords(storage, records, RECORD_KEYS);
  }
  // Saving a damaged record backs it up. If that fails, its next write does.
  const repairs = Object.values(records)
    .filter(record => record.isDamaged)
    .map(record => saveEdits(storage, [record.edit(<T>(value: T) => value)]));
  await Promise.all(repairs);

  return { library, records, damage };
}

export async function openStore(
  given: Environment,
  toasts: Toasts,
  attempt: Attempt,
): Promise<Store> {
  const { isReadOnly = false } = attempt;
  const storage = isReadOnly ? untouched(given.storage) : given.storage;
  const environment = { ...given, storage };
  // Another tab may write while this one starts.
  const missed: string[] = [];
  const stopNoting = storage.onChange(keys => missed.push(...keys));
  // When only reading, nothing is really repaired or imported, so there is nothing to report.
  const { library, records, damage } = await load(
    environment,
    isReadOnly ? new Toasts() : toasts,
    attempt,
  );

  const appState = records.appState.shown;
  const disclaimerAccepted = new Observable(appState.get().disclaimerAccepted);
  appState.subscribe(() => {
    if (appState.get().disclaimerAccepted) disclaimerAccepted.set(true);
  });

  return {
    library,
    records,
    isReadOnly,
    damage,
    disclaimerAccepted,
    selections: new Observable<ReadonlyMap<string, Chosen>>(new Map()),
    actions: {
      ...(isReadOnly
        ? refuseFavoriteActions(toasts)
        : createFavoriteActions(environment, records, library, toasts)),
      ...createRecordActions(environment, records, toasts),
      ...createPlatformActions(environment.platform, toasts, library),
    },
    followOtherTabs() {
      // A missed refresh loses nothing, since every write reads first.
      const refresh = (written: string[]): void => {
        const keys = RECORD_KEYS.filter(key => written.includes(key));
        if (keys.length === 0) return;
        refreshRecords(storage, records, keys).catch(() => {});
      };
      stopNoting();
      refresh(missed);
      return storage.onChange(refresh);
    },
  };
}
