import type { Statutes } from '../utils/statute/entities';
import { Library } from '../utils/statute/library';
import { FORMATS, RECORD_KEYS } from './recordFormats';
import { editionOf } from './renumbering/followText';
import { moveRecords } from './renumbering/moveRecords';
import {
  copyOf,
  MANIFEST_KEY,
  outgoingEdition,
  readCopy,
  type StatuteCopy,
} from './statuteCopy';
import type { Found, KeyValueStorage } from './storage';
import {
  decodeRecord,
  isOfOtherEdition,
  replacementOf,
  type StoredRecord,
} from './storedRecord';

/** The statutes that ship with the app. */
export interface StatuteBundle {
  contentVersion: string;
  load(): Promise<Statutes>;
}

export class BundleError extends Error {
  constructor(readonly cause: unknown) {
    super('The bundled statutes could not be loaded');
  }
}

/** All that a launch reads before the statutes themselves. */
export const HEAD_KEYS = [...RECORD_KEYS, MANIFEST_KEY];

/** The stored statutes, unless they are absent, damaged or not those of the bundle and the records. */
export async function storedStatutes(
  storage: KeyValueStorage,
  { contentVersion }: StatuteBundle,
  head: Found,
  records: StoredRecord<unknown>[],
  onDamage: () => void,
): Promise<StatuteCopy | null> {
  const { loadedContentVersion } = decodeRecord(FORMATS.appState, head).value;
  if (loadedContentVersion !== contentVersion) return null;
  const copy = await readCopy(storage, head, onDamage);
  const isCurrent =
    copy?.library.meta.contentVersion === contentVersion &&
    !records.some(record => isOfOtherEdition(record, copy.edition));
  return isCurrent ? copy : null;
}

/** One transaction replaces the old text and moves the records that depend on it. */
export async function installStatutes(
  storage: KeyValueStorage,
  bundle: StatuteBundle,
  head: Found,
): Promise<StatuteCopy> {
  const statutes = await bundle.load().catch(cause => {
    throw new BundleError(cause);
  });
  const { laws, articles } = statutes;
  const edition = editionOf(articles);
  const lawIds = laws.map(law => law.id);
  const old = await outgoingEdition(storage, head, lawIds);

  await storage.update(RECORD_KEYS, found => {
    const appState = decodeRecord(FORMATS.appState, found);
    const loadedContentVersion = bundle.contentVersion;
    return {
      ...copyOf(statutes, edition),
      ...moveRecords(found, old, { name: edition, articles }),
      ...(appState.condition !== 'newer' &&
        replacementOf(appState, { ...appState.value, loadedContentVersion })),
    };
  });
  return { library: new Library(statutes), edition };
}
