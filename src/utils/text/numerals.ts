const DIGITS = '零一二三四五六七八九';
const UNITS = ['', '十', '百', '千'];

/** Each numeral's value. ○ is the circle that keyboards offer for 〇. */
const VALUES = new Map([
  ...[DIGITS, '〇壹贰叁肆伍陆柒捌玖'].flatMap(digits =>
    [...digits].map((char, value) => [char, value] as const),
  ),
  ...Object.entries({ '○': 0, 两: 2, 廿: 20, 卅: 30 }),
  ...Object.entries({ 十: 10, 百: 100, 千: 1000, 拾: 10, 佰: 100, 仟: 1000 }),
]);
const ARABIC = /^\d+$/;

export const CHINESE_NUMERAL_CHARS = [...VALUES.keys()].join('');

function parseWithUnits(values: number[]): number | null {
  let total = 0;
  let digit = 0;
  let lastUnit = Infinity;
  for (const value of values) {
    const unit = value < 100 ? 10 : value;
    if (value < 10) {
      if (digit > 0) return null;
      digit = value;
    } else {
      // Only 十 may go without its digit, and 廿 and 卅 bring their own.
      const isWellFormed = digit > 0 ? value === unit : unit === 10;
      if (unit >= lastUnit || !isWellFormed) return null;
      total += (digit || 1) * value;
      digit = 0;
      lastUnit = unit;
    }
  }
  return total + digit;
}

/** Reads half-width digits or Chinese numerals; null when the text is no well-formed numeral. */
export function parseNumeral(text: string): number | null {
  if (text === '') return null;
  if (ARABIC.test(text)) return Number(text);
  const values: number[] = [];
  for (const char of text) {
    const value = VALUES.get(char) ?? '0123456789'.indexOf(char);
    if (value < 0) return null;
    values.push(value);
  }
  return values.some(value => value >= 10)
    ? parseWithUnits(values)
    : values.reduce((number, digit) => number * 10 + digit);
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
