import { BEFORE_A_NAME, NOT_A_PLACE, PLACE } from './vocabulary';

const MAX_NAME_LENGTH = 60;
const WORD_BREAK = /[^\u4e00-\u9fffa-z0-9]/;

/** The letters and digits that end the text. */
export function lastWord(text: string): string {
  return text.split(WORD_BREAK).pop() ?? '';
}

export function endsInPlace(text: string): boolean {
  const tail = text.slice(-10);
  return PLACE.test(tail) && !NOT_A_PLACE.test(tail);
}

/** The document's name that ends the text, for a notice. */
export function nameEnding(text: string): string {
  const tail = text.slice(-MAX_NAME_LENGTH);
  const english =
    /[a-z]/.test(tail.slice(-1)) && /\b(?:[a-z]+ ){0,3}[a-z]+$/.exec(tail)?.[0];
  if (english)
    return english.replace(/^.*\b(?:the|of|and|under|vs) /, '').toUpperCase();
  const title = /《([^《》]*(?:《[^《》]*》[^《》]*)?)》$/.exec(tail)?.[1];
  return (
    title ??
    lastWord(tail.replace(/[《》〈〉<>()]/g, '')).replace(BEFORE_A_NAME, '')
  );
}
