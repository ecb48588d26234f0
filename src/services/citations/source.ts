import type { EarlierLaw } from '../../utils/statute/earlierLaws';
import type { Law, TocNode } from '../../utils/statute/entities';
import type { Version } from './versions';

/** One of our laws, or a law that it replaced. */
export interface KnownSource {
  kind: 'known';
  /** Today's law. */
  law: Law;
  /** The name of the repealed law that is meant instead. */
  repealed?: string;
  /** The earlier text of that name, whose numbers we can trace. */
  earlier?: EarlierLaw;
  /** A part's name, such as 合同编, stands for its law too. */
  part?: TocNode;
  version?: Version;
}

/** The document that a number belongs to. */
export type Source =
  | KnownSource
  /** Its name is in 《》 where that is known to be the title, and else in “”. */
  | { kind: 'other'; name: string }
  /** A contract or the like. */
  | { kind: 'paper' }
  /** One document, which the text does not name. */
  | { kind: 'unnamed' }
  /** Every law that has the number, or those that the words beside it leave. */
  | { kind: 'any'; laws?: Law[] };

/** Earlier texts whose numbers go back to a version before theirs, with the articles amended since. */
const SAME_NUMBERS = new Map([
  ['company-2018', { since: 2013, amended: [142] }],
  ['civil-principles-2009', { since: 1986, amended: [] }],
]);

const yearOf = ({ adoptedOn }: Law | EarlierLaw): number =>
  Number(adoptedOn.slice(0, 4));

/** The law, if the source is the text that we hold. */
export function heldLaw(source: Source): Law | undefined {
  if (source.kind !== 'known' || source.repealed) return undefined;
  const { law, version } = source;
  const isOlder =
    version?.isFormer || (version?.year ?? Infinity) < yearOf(law);
  return isOlder ? undefined : law;
}

/** The earlier law that the source is, or may be for want of a version. */
export function earlierLaw(source: KnownSource): EarlierLaw | undefined {
  const { earlier, version } = source;
  if (!earlier || (version && heldLaw(source))) return undefined;
  const since = SAME_NUMBERS.get(earlier.id)?.since ?? yearOf(earlier);
  return (version?.year ?? since) >= since ? earlier : undefined;
}

/** The articles of an earlier text that read otherwise in the cited version. */
export function amendedSince(law: EarlierLaw, version?: Version): number[] {
  const isOlder = (version?.year ?? Infinity) < yearOf(law);
  return (isOlder && SAME_NUMBERS.get(law.id)?.amended) || [];
}

export function dated(source: Source, version?: Version): Source {
  return version && source.kind === 'known' ? { ...source, version } : source;
}

export function titled(title: string): Source {
  const inner = title.replace(/《/g, '〈').replace(/》/g, '〉');
  return { kind: 'other', name: `《${inner.toUpperCase()}》` };
}

/** What 该法 can stand for. */
export function isLaw(source: Source): boolean {
  return (
    source.kind === 'known' ||
    (source.kind === 'other' && /(?:[^办]法|法典).$/.test(source.name))
  );
}
