import type {
  Article,
  ContentMeta,
  Law,
  Statutes,
  TocNode,
} from '../utils/statute/entities';
import { articleIdOf } from '../utils/statute/library';
import { checksum } from './checksum';
import { fieldsOf, legibleObjects, textOf, unwrap, wrap } from './envelope';
import type { LawWording } from './renumbering/followText';
import type { Entries, Found, ReadableStorage } from './storage';

export interface StatuteCopy {
  statutes: Statutes;
  /** Release 1.0.0 saved none. */
  edition?: string;
}

interface StoredLaw {
  law: Law;
  tocNodes: TocNode[];
  articles: Article[];
}

export const MANIFEST_KEY = 'statutes/manifest';
const META_KEY = 'statutes/meta';

function lawKey(lawId: string): string {
  return `statutes/law/${lawId}`;
}

export function copyOf(statutes: Statutes, edition: string): Entries {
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
    edition,
    checksum: checksum([edition, ...Object.values(entries)]),
  };
  return { ...entries, [MANIFEST_KEY]: wrap(manifest) };
}

/** The copy that the manifest in `head` lists, unless it differs by a byte from what was saved. */
export async function readCopy(
  storage: ReadableStorage,
  head: Found,
): Promise<StatuteCopy | null> {
  const manifest = fieldsOf(unwrap(textOf(head[MANIFEST_KEY])).data);
  if (!Array.isArray(manifest.lawIds)) return null;

  const keys = [META_KEY, ...manifest.lawIds.map(lawKey)];
  // Unlike a user's record, a copy that cannot be read is safe to replace.
  const found = await storage.getMany(keys).catch((): Found => ({}));
  const raws = keys.map(key => textOf(found[key]));
  const [meta, ...laws] = raws.map(raw => unwrap(raw).data) as [
    ContentMeta,
    ...StoredLaw[],
  ];
  const edition = manifest.edition as string | undefined;
  const name = textOf(edition ?? fieldsOf(meta).contentVersion);
  if (checksum([name, ...raws]) !== manifest.checksum) return null;

  const statutes = {
    meta,
    laws: laws.map(stored => stored.law),
    tocNodes: laws.flatMap(stored => stored.tocNodes),
    articles: laws.flatMap(stored => stored.articles),
  };
  return { statutes, edition };
}

/** The articles of these laws that can still be made out in a damaged copy. */
export async function legibleArticles(
  storage: ReadableStorage,
  lawIds: string[],
): Promise<LawWording[]> {
  const laws = lawIds.map(async lawId => {
    const key = lawKey(lawId);
    const found = await storage.getMany([key]).catch((): Found => ({}));
    return legibleObjects(textOf(found[key])).flatMap(({ id, number, text }) =>
      typeof number === 'number' &&
      typeof text === 'string' &&
      id === articleIdOf(lawId, number)
        ? { lawId, number, text }
        : [],
    );
  });
  return (await Promise.all(laws)).flat();
}
