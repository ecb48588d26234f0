import { diffArrays } from 'diff/lib/diff/array.js';
import type { Lexicon } from '../../utils/text/lexicon';
import { splitWords } from './words';

/** Words that were replaced, then words that were kept. Any of the three may be empty. */
export interface Edit {
  removed: string;
  added: string;
  kept: string;
}

/** Up to this many characters that two rewordings share are chance, and would cut them to pieces. */
const MOST_BY_CHANCE = 4;

const sizeOf = ({ removed, added }: Edit): number =>
  Math.max(removed.length, added.length);

export function editsBetween(
  before: string,
  after: string,
  words: Lexicon,
): Edit[] {
  const changes = diffArrays(
    splitWords(before, words),
    splitWords(after, words),
  );
  let edit: Edit = { removed: '', added: '', kept: '' };
  const edits = [edit];
  for (const { value, added, removed } of changes) {
    if (edit.kept) edits.push((edit = { removed: '', added: '', kept: '' }));
    edit[added ? 'added' : removed ? 'removed' : 'kept'] = value.join('');
  }
  return edits;
}

/** Joins changes that only a word or two part, unless those are longer than the changes. */
export function asPhrases(edits: Edit[]): Edit[] {
  const phrases: Edit[] = [];
  for (let edit of edits) {
    let last = phrases[phrases.length - 1];
    while (
      last &&
      last.kept.length <= Math.min(sizeOf(last), sizeOf(edit), MOST_BY_CHANCE)
    ) {
      edit = {
        removed: last.removed + last.kept + edit.removed,
        added: last.added + last.kept + edit.added,
        kept: edit.kept,
      };
      phrases.pop();
      last = phrases[phrases.length - 1];
    }
    phrases.push(edit);
  }
  return phrases;
}
