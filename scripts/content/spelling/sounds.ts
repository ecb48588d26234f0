import { pinyin } from 'pinyin-pro';
import {
  FIRST_IDEOGRAPH,
  LAST_IDEOGRAPH,
} from '../../../src/utils/search/spellingData';

const FURTHER_READINGS: Record<string, string[]> = {
  // Both are common, and pinyin-pro may take the wrong one, as in 还款 and 行纪.
  还: ['hai', 'huan'],
  行: ['xing', 'hang'],
  长: ['chang', 'zhang'],
  重: ['zhong', 'chong'],
  调: ['tiao', 'diao'],
  见: ['jian', 'xian'],
  谁: ['shui', 'shei'],
  // People read these as a character of like shape: 租凭, 瞻养, 派遗, 责务.
  赁: ['ping', 'pin'],
  赡: ['zhan'],
  遣: ['yi'],
  债: ['ze'],
};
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
        ...(FURTHER_READINGS[char] ?? []),
      ].flatMap(reading => [reading, reading.replace(/(?<=[ln])v/, 'u')]);
      return [...new Set(readings)].flatMap(reading =>
        heads.map(head => head + reading),
      );
    },
    [''],
  );
}
