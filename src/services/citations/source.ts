import type { Article, Law, TocNode } from '../../utils/statute/entities';

/** Whose articles a run cites. */
export type Source =
  | {
      kind: 'held';
      /** Null for a bare number, which is of every law. */
      law: Law | null;
      part?: TocNode;
      doubt?: Doubt;
    }
  | { kind: 'otherVersion'; law: Law }
  | { kind: 'repealed'; name: string; by: Article }
  | { kind: 'unheld'; name: string };

/** Unknown words that are either a topic (试用期) or part of another document's name (民诉). */
export interface Doubt {
  words: string;
  /** The name as written, were it another document's. */
  name: string;
}

export function heldLaw(source: Source): Law | null {
  return source.kind === 'held' ? source.law : null;
}
