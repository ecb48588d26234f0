import type {
  Article,
  ContentMeta,
  Law,
  Statutes,
  TocNode,
} from '../utils/statute/entities';
import type { AppState } from '../utils/records';
import { checksum } from './checksum';
import { fieldsOf, unwrap, wrap } from './envelope';
import { APP_STATE } from './recordFormats';
import type { Entries, KeyValueStorage } from './storage';
import { readRecord, replacementOf, type StoredRecord } from './storedRecord';

/** The statutes that ship with the app. */
export interface StatuteBundle {
  contentVersion: string;
  load(): Promise<Statutes>;
}

interface StoredLaw {
  law: Law;
  tocNodes: TocNode[];
  articles: Article[];
}

const MANIFEST_KEY = 'statutes/manifest';
const META_KEY = 'statutes/meta';

function lawKey(lawId: string): string {
  return `statutes/law/${lawId}`;
}

function entriesOf(statutes: Statutes, contentVersion: string): Entries {
  const entries: Entries = { [META_KEY]: wrap(statutes.meta) };
  for (const law of statutes.laws) {
    const stored: StoredLaw = {
      law,
      tocNodes: statutes.tocNodes.filter(node => node.lawId === law.id),
      articles: statutes.articles.filter(article => article.lawId === law.id),
    };
    entries[lawKey(law.id)] = wrap(stored);
  }
  const manifest = {
    lawIds: statutes.laws.map(law => law.id),
    checksum: checksum([contentVersion, ...Object.values(entries)]),
  };
  return { ...entries, [MANIFEST_KEY]: wrap(manifest) };
}

/** Null unless the copy is, to the byte, what was saved for this version. */
async function readCopy(
  storage: KeyValueStorage,
  contentVersion: string,
): Promise<Statutes | null> {
  const head = await storage.getMany([MANIFEST_KEY]);
  const manifest = fieldsOf(unwrap(head[MANIFEST_KEY] ?? '').data);
  if (!Array.isArray(manifest.lawIds)) return null;

  const keys = [META_KEY, ...manifest.lawIds.map(lawKey)];
  const found = await storage.getMany(keys);
  const raws = keys.map(key => found[key] ?? '');
  if (checksum([contentVersion, ...raws]) !== manifest.checksum) return null;

  const [meta, ...laws] = raws.map(raw => unwrap(raw).data) as [
    ContentMeta,
    ...StoredLaw[],
  ];
  return {
    meta,
    laws: laws.map(stored => stored.law),
    tocNodes: laws.flatMap(stored => stored.tocNodes),
    articles: laws.flatMap(stored => stored.articles),
  };
}

function saveCopy(
  storage: KeyValueStorage,
  statutes: Statutes,
  contentVersion: string,
): Promise<void> {
  return storage.exclusively(async () => {
    const appState = await readRecord(storage, APP_STATE);
    const loaded = { ...appState.value, loadedContentVersion: contentVersion };
    await storage.setMany({
      ...replacementOf(appState, loaded),
      ...entriesOf(statutes, contentVersion),
    });
  });
}

/** The stored statutes, replaced from the bundle when absent, damaged or of another version. */
export async function loadStatutes(
  storage: KeyValueStorage,
  bundle: StatuteBundle,
  appState: StoredRecord<AppState>,
): Promise<Statutes> {
  const { contentVersion } = bundle;
  if (appState.value.loadedContentVersion === contentVersion) {
    // Unlike a user's record, a copy that cannot be read is safe to replace.
    const copy = await readCopy(storage, contentVersion).catch(() => null);
    if (copy) return copy;
  }

  const statutes = await bundle.load();
  try {
    await saveCopy(storage, statutes, contentVersion);
  } catch (error) {
    // An AppState that cannot be replaced must not keep the user from reading.
    if (appState.condition === 'sound') throw error;
  }
  return statutes;
}
