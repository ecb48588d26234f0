// Patterns from lists whose entries are regular expressions, parted by white space.

export const wordsIn = (words: string): string[] => words.trim().split(/\s+/);
export const anyOf = (words: string): string =>
  `(?:${wordsIn(words).join('|')})`;
export const startingWith = (words: string): RegExp =>
  RegExp(`^${anyOf(words)}`);
/** It looks back from the end, so that the words are tried once and not at every character. */
export const endingIn = (words: string): RegExp =>
  RegExp(`$(?<=${anyOf(words)})`);
