import type { Statutes } from '../utils/statute/entities';
import { FORMATS, RECORD_KEYS } from './recordFormats';
import { editionOf } from './renumbering/followText';
import { moveRecords, type OldEdition } from './renumbering/moveRecords';
import {
  copyOf,
  legibleArticles,
  MANIFEST_KEY,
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
export async function loadStatutes(
  storage: KeyValueStorage,
  bundle: StatuteBundle,
  head: Found,
  records: StoredRecord<unknown>[],
): Promise<Required<StatuteCopy> & { isNew: boolean }> {
  const copy = await readCopy(storage, head);
  const { loadedContentVersion } = decodeRecord(FORMATS.appState, head).value;
  if (copy?.edition) {
    const { statutes, edition } = copy;
    const isCurrent =
      loadedContentVersion === bundle.contentVersion &&
      statutes.meta.contentVersion === bundle.contentVersion &&
      !records.some(record => isOfOtherEdition(record, edition));
    if (isCurrent) return { statutes, edition, isNew: false };
  }
  return { ...(await install(storage, bundle, copy)), isNew: true };
}

/** One transaction replaces the old text and moves the records that depend on it. */
async function install(
  storage: KeyValueStorage,
  bundle: StatuteBundle,
  copy: StatuteCopy | null,
): Promise<Required<StatuteCopy>> {
  const statutes = await bundle.load().catch(cause => {
    throw new BundleError(cause);
  });
  const { laws, articles } = statutes;
  const edition = editionOf(articles);
  const lawIds = laws.map(law => law.id);
  const oldArticles = copy?.statutes.articles;
  const old: OldEdition = oldArticles
    ? { name: editionOf(oldArticles), articles: oldArticles }
    : { articles: await legibleArticles(storage, lawIds) };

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
  return { statutes, edition };
}
