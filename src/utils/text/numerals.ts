const DIGITS = '零一二三四五六七八九';
const UNITS = ['', '十', '百', '千'];

/** Other ways to write a digit or a unit. ○ is the circle that keyboards offer for 〇. */
const VARIANTS = new Map([
  ...[...'〇壹贰叁肆伍陆柒捌玖'].map(
    (char, digit) => [char, DIGITS.charAt(digit)] as const,
  ),
  ...Object.entries({
    '○': '零',
    两: '二',
    拾: '十',
    佰: '百',
    仟: '千',
    廿: '二十',
    卅: '三十',
  }),
]);

const VARIANT = new RegExp(`[${[...VARIANTS.keys()].join('')}]`, 'g');

export const CHINESE_NUMERAL_CHARS = [
  DIGITS,
  ...UNITS,
  ...VARIANTS.keys(),
].join('');

function digitValue(char: string): number {
  return char >= '0' && char <= '9' ? Number(char) : DIGITS.indexOf(char);
}

function parsePositional(chars: string[]): number | null {
  const digits = chars.map(digitValue);
  return digits.includes(-1) ? null : Number(digits.join(''));
}

function parseWithUnits(chars: string[]): number | null {
  let total = 0;
  let digit: number | null = null;
  let lastPower = UNITS.length;
  for (const char of chars) {
    const power = UNITS.indexOf(char);
    if (power > 0) {
      if (power >= lastPower || (digit === null && power > 1)) return null;
      total += (digit ?? 1) * 10 ** power;
      digit = null;
      lastPower = power;
    } else {
      const value = digitValue(char);
      if (value < 0 || digit !== null) return null;
      if (value > 0) digit = value;
    }
  }
  return total + (digit ?? 0);
}

/** Reads half-width digits or Chinese numerals; null when the text is no well-formed numeral. */
export function parseNumeral(text: string): number | null {
  if (text === '') return null;
  if (/^\d+$/.test(text)) return Number(text);
  const plain = text.replace(VARIANT, char => VARIANTS.get(char) ?? char);
  return /[十百千]/.test(plain)
    ? parseWithUnits(plain.split(''))
    : parsePositional(plain.split(''));
}

/** Spells 1 to 9,999 as statutes do: 十二, 一百一十, 一千零七十七. */
export function toChineseNumeral(value: number): string {
  return String(value)
    .split('')
    .map((digit, index, { length }) =>
      digit === '0'
        ? '零'
        : `${DIGITS[Number(digit)]}${UNITS[length - 1 - index]}`,
    )
    .join('')
    .replace(/零+/g, '零')
    .replace(/零$/, '')
    .replace(/^一十/, '十');
}
