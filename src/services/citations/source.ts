import type { EarlierLaw, Law, TocNode } from '../../utils/statute/entities';
import type { Version } from './versions';

/** The document that a number belongs to. */
export interface Source {
  /** A `paper` is a contract or the like. A bare number is of `any` law, or of one that the text leaves `unnamed`. */
  readonly kind: 'law' | 'other' | 'paper' | 'unnamed' | 'any';
  /** For notices: in 《》 where it is known to be a title, and else in “”. */
  readonly name?: string;
  /** The law of ours that it is, or that replaced it. */
  readonly law?: Law;
  readonly isRepealed?: boolean;
  /** The earlier text of that name, whose numbers we can trace. */
  readonly earlier?: EarlierLaw;
  /** A part's name, such as 合同编, stands for its law too. */
  readonly part?: TocNode;
  readonly version?: Version;
  /** The ids to which a topic narrows `any`, if it fits some. */
  readonly among?: string[];
}

export const UNNAMED: Source = { kind: 'unnamed' };
export const PAPER: Source = { kind: 'paper' };

/** The law of ours that it names, in whichever edition. */
export const ourLaw = ({ law, isRepealed }: Source): Law | undefined =>
  isRepealed ? undefined : law;

/** The laws of ours in which to look up the source's numbers. */
export function lawsOf(source: Source, laws: readonly Law[]): Law[] {
  const { kind, among = [] } = source;
  const law = ourLaw(source);
  if (kind !== 'any') return law ? [law] : [];
  return laws.filter(({ id }) => among.length === 0 || among.includes(id));
}

export function titled(title: string, marks = '《》'): Source {
  const kind = /(?:[^办]法|法典)$/.test(title) ? 'law' : 'other';
  return { kind, name: marks[0] + title.toUpperCase() + marks[1] };
}
