import type { EarlierLaw } from '../../utils/statute/earlierLaws';
import type { Law, TocNode } from '../../utils/statute/entities';
import type { Version } from './versions';

/** The document that a number belongs to. */
export interface Source {
  /** A `paper` is a contract or the like. A bare number is of `any` law, or of one that the text leaves `unnamed`. */
  kind: 'law' | 'other' | 'paper' | 'unnamed' | 'any';
  /** For notices: in 《》 where it is known to be a title, and else in “”. */
  name?: string;
  /** The law of ours that it is, or that replaced it. */
  law?: Law;
  isRepealed?: boolean;
  /** The earlier text of that name, whose numbers we can trace. */
  earlier?: EarlierLaw;
  /** A part's name, such as 合同编, stands for its law too. */
  part?: TocNode;
  version?: Version;
  /** The ids to which a topic narrows `any`, if it fits some. */
  among?: string[];
}

/** Texts that kept the numbers of an older version, and the articles whose rule changed. */
const SAME_NUMBERS = new Map([
  ['company-2018', { since: 2013, amended: [142] }],
  ['civil-principles-2009', { since: 1986, amended: [] }],
  ['labor-contract', { since: 2007, amended: [57, 63, 66, 92] }],
]);

const yearOf = (law: Law | EarlierLaw): number => parseInt(law.adoptedOn, 10);

/** The first year in which a text had its numbers. */
export const numberedSince = (law: Law | EarlierLaw): number =>
  SAME_NUMBERS.get(law.id)?.since ?? yearOf(law);

/** The law, if the source is the text that we hold. */
export function heldLaw({ law, isRepealed, version }: Source): Law | undefined {
  if (!law || isRepealed || version?.isFormer) return undefined;
  return (version?.year ?? Infinity) < yearOf(law) ? undefined : law;
}

/** The laws of ours in which to look up the source's numbers. */
export function lawsOf(source: Source, laws: readonly Law[]): Law[] {
  const { kind, among = [] } = source;
  if (kind !== 'any') return [heldLaw(source) ?? []].flat();
  return laws.filter(({ id }) => among.length === 0 || among.includes(id));
}

/** The earlier text that the source is, or may be for want of a version. */
export function earlierLaw(source: Source): EarlierLaw | undefined {
  const { earlier, version } = source;
  if (!earlier || (version && heldLaw(source))) return undefined;
  const since = numberedSince(earlier);
  return (version?.year ?? since) >= since ? earlier : undefined;
}

/** The articles of a text that read otherwise in the cited year. */
export function amendedSince(law: Law | EarlierLaw, year = Infinity): number[] {
  return (year < yearOf(law) && SAME_NUMBERS.get(law.id)?.amended) || [];
}

export function titled(title: string, marks = '《》'): Source {
  const kind = /(?:[^办]法|法典)$/.test(title) ? 'law' : 'other';
  return { kind, name: marks[0] + title.toUpperCase() + marks[1] };
}
