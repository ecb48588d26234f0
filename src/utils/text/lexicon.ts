/**
 * Words with a value each, read in place. A word's row follows from how it starts,
 * and a row holds "W", word, "V", value for each of its words, in sorted order.
 * Words, values and the texts looked up are folded, so none holds a capital.
 */
export type Lexicon = string[];

export interface LexiconMatch {
  start: number;
  end: number;
  value: string;
}

const WORDS_PER_ROW = 8;
const WORD_MARK = 'W';
const VALUE_MARK = 'V';

/** One character tells Chinese words apart well enough; Latin words need two. */
function headLength(text: string, at: number): number {
  return text.charCodeAt(at) < 0x80 ? 2 : 1;
}

function rowAt(text: string, at: number, rowCount: number): number {
  const last = text.charCodeAt(at + headLength(text, at) - 1);
  return (text.charCodeAt(at) * 26 + last) % rowCount;
}

/** A word that starts with a Latin letter or a digit needs at least two characters. */
export function packLexicon(values: ReadonlyMap<string, string>): Lexicon {
  const rowCount = 2 ** Math.ceil(Math.log2(1 + values.size / WORDS_PER_ROW));
  const rows = new Array<string>(rowCount).fill('');
  [...values.keys()].sort().forEach(word => {
    rows[rowAt(word, 0, rowCount)] +=
      WORD_MARK + word + VALUE_MARK + values.get(word);
  });
  return rows;
}

/** Every word that the text holds from `start`, longest first. */
export function wordsAt(
  lexicon: Lexicon,
  text: string,
  start: number,
): LexiconMatch[] {
  const matches: LexiconMatch[] = [];
  const row = lexicon[rowAt(text, start, lexicon.length)] ?? '';
  let line = 0;
  for (let end = start + headLength(text, start); end <= text.length; end++) {
    line = row.indexOf(WORD_MARK + text.slice(start, end), line);
    if (line < 0) break;
    const wordEnd = line + 1 + end - start;
    if (row[wordEnd] !== VALUE_MARK) continue;
    const next = row.indexOf(WORD_MARK, wordEnd);
    const value = row.slice(wordEnd + 1, next < 0 ? undefined : next);
    matches.unshift({ start, end, value });
  }
  return matches;
}

/** Every word in the text, in order and longest first. A word without a value only hides those that start inside it. */
export function wordsIn(lexicon: Lexicon, text: string): LexiconMatch[] {
  const matches: LexiconMatch[] = [];
  for (let at = 0; at < text.length; at++) {
    const found = wordsAt(lexicon, text, at);
    const longest = found[0];
    if (longest?.value === '') at = longest.end - 1;
    else if (longest) found.forEach(match => matches.push(match));
  }
  return matches;
}
