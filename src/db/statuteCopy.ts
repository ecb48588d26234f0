import type { Statutes } from '../utils/statute/entities';
import { articleIdOf, Library } from '../utils/statute/library';
import { checksum } from './checksum';
import { fieldsOf, legibleObjects, textOf, unwrap, wrap } from './envelope';
import { articlesIn, inParts, type Part } from './lawParts';
import { editionOf } from './renumbering/followText';
import type { OldEdition } from './renumbering/moveRecords';
import type { Entries, Found, ReadableStorage } from './storage';

export interface StatuteCopy {
  library: Library;
  edition: string;
}

/** All but the articles, and how each law's are parted. */
type Outline = Omit<Statutes, 'articles'> & { parts: Part[][] };

const FORMAT = 2;
export const MANIFEST_KEY = 'statutes/manifest';
const OUTLINE_KEY = 'statutes/meta';

function lawKey(lawId: string): string {
  return `statutes/law/${lawId}`;
}

export function copyOf(statutes: Statutes, edition: string): Entries {
  const { articles, ...outline } = statutes;
  const lawIds = statutes.laws.map(law => law.id);
  const entries: Entries = {};
  const parts = lawIds.map(lawId => {
    const law = inParts(articles.filter(article => article.lawId === lawId));
    entries[lawKey(lawId)] = law.raw;
    return law.parts;
  });
  const raw = wrap({ ...outline, parts } satisfies Outline, FORMAT);
  const sum = checksum([edition, ...lawIds, raw]);
  return {
    ...entries,
    [OUTLINE_KEY]: raw,
    [MANIFEST_KEY]: wrap({ lawIds, edition, checksum: sum }, FORMAT),
  };
}

function manifestIn(head: Found): {
  lawIds: string[];
  edition: string;
  checksum: unknown;
} {
  const fields = fieldsOf(unwrap(textOf(head[MANIFEST_KEY])).data);
  return {
    lawIds: Array.isArray(fields.lawIds) ? fields.lawIds.map(textOf) : [],
    edition: textOf(fields.edition),
    checksum: fields.checksum,
  };
}

/** Unlike a user's record, a copy that cannot be read is safe to replace. */
function readOrNothing(
  storage: ReadableStorage,
  keys: string[],
): Promise<Found> {
  return storage.getMany(keys).catch(() => ({}));
}

/**
 * The copy that the manifest in `head` lists, if it is of this format, its outline is as saved and
 * no law has changed in length. Other damage is told to `onDamage` when it is come upon.
 */
export async function readCopy(
  storage: ReadableStorage,
  head: Found,
  onDamage: () => void,
): Promise<StatuteCopy | null> {
  const { lawIds, edition, checksum: sum } = manifestIn(head);
  const keys = [OUTLINE_KEY, ...lawIds.map(lawKey)];
  const found = await readOrNothing(storage, keys);
  const raw = textOf(found[OUTLINE_KEY]);
  if (checksum([edition, ...lawIds, raw]) !== sum) return null;

  const outline = unwrap(raw).data as Outline;
  const laws = new Map(
    lawIds.map((lawId, at) => [
      lawId,
      { raw: textOf(found[lawKey(lawId)]), parts: outline.parts[at] ?? [] },
    ]),
  );
  for (const law of laws.values()) {
    if (law.raw.length !== law.parts.at(-1)?.end) return null;
  }
  const articles = articlesIn(laws, onDamage);
  return { library: new Library({ ...outline, articles }), edition };
}

/** The articles that can be made out in a copy of any format, whole or damaged. These laws are tried whatever its manifest says. */
export async function outgoingEdition(
  storage: ReadableStorage,
  head: Found,
  knownLawIds: string[],
): Promise<OldEdition> {
  const { lawIds, edition } = manifestIn(head);
  const laws = [...new Set([...lawIds, ...knownLawIds])].map(async lawId => {
    const key = lawKey(lawId);
    const found = await readOrNothing(storage, [key]);
    return legibleObjects(textOf(found[key])).flatMap(({ id, number, text }) =>
      typeof number === 'number' &&
      typeof text === 'string' &&
      id === articleIdOf(lawId, number)
        ? { lawId, number, text }
        : [],
    );
  });
  const articles = (await Promise.all(laws)).flat();
  return editionOf(articles) === edition
    ? { name: edition, articles }
    : { articles };
}
