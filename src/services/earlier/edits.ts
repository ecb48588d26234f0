import { diffArrays } from 'diff';

/** Words that were replaced, then words that were kept. Any of the three may be empty. */
export interface Edit {
  removed: string;
  added: string;
  kept: string;
}

/** A number changes as a whole: 二十 to 三十, not 二 to 三. */
const TOKEN = /[\d零一二三四五六七八九十百千万]+|./gu;

export function editsBetween(before: string, after: string): Edit[] {
  const changes = diffArrays<string>(
    before.match(TOKEN) ?? [],
    after.match(TOKEN) ?? [],
  );
  let edit: Edit = { removed: '', added: '', kept: '' };
  const edits = [edit];
  changes.forEach(({ value, added, removed }, index) => {
    const words = value.join('');
    // A lone character that two rewordings share is chance, and would cut them to pieces.
    const isChance =
      words.length === 1 && index > 0 && index < changes.length - 1;
    if (added || removed || isChance) {
      if (!added) edit.removed += words;
      if (!removed) edit.added += words;
    } else {
      edit.kept = words;
      edit = { removed: '', added: '', kept: '' };
      edits.push(edit);
    }
  });
  return edits;
}
