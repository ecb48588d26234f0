import { pinyin } from 'pinyin-pro';
import {
  FIRST_IDEOGRAPH,
  LAST_IDEOGRAPH,
} from '../../../src/utils/spellingData';

/** Characters whose two readings are both common in law, and which pinyin-pro may misread, as in 还款 and 行纪. */
const TWO_READINGS = '还行长重调';
const OPTIONS = { toneType: 'none', type: 'array', v: true } as const;

export const IDEOGRAPHS = Array.from(
  { length: LAST_IDEOGRAPH - FIRST_IDEOGRAPH + 1 },
  (_, at) => String.fromCharCode(FIRST_IDEOGRAPH + at),
);

const usualSounds = new Map(
  IDEOGRAPHS.map(char => [char, pinyin(char, OPTIONS).join('')]),
);

/** The sound that the app gives a typed character, whatever word it is in. */
export function usualSound(char: string): string {
  return usualSounds.get(char) ?? char;
}

/** Every way to spell a word: as it is read, as its characters usually are, and with u for ü. */
export function soundsOf(word: string): string[] {
  const inContext = pinyin(word, OPTIONS);
  return [...word].reduce(
    (heads, char, at) => {
      const readings = [
        usualSound(char),
        inContext[at] ?? char,
        ...(TWO_READINGS.includes(char)
          ? pinyin(char, { ...OPTIONS, multiple: true }).slice(0, 2)
          : []),
      ].flatMap(reading => [reading, reading.replace(/(?<=[ln])v/, 'u')]);
      return [...new Set(readings)].flatMap(reading =>
        heads.map(head => head + reading),
      );
    },
    [''],
  );
}
