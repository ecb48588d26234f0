import { Converter } from 'opencc-js/t2cn';
import type { ContentMeta } from '../../src/utils/statute/entities';

// OpenCC converts these only inside phrases (答覆, 瞭解), or not to the form that laws use (帳戶).
const SUPPLEMENT = new Map([
  ['覆', '复'],
  ['瞭', '了'],
  ['藉', '借'],
  ['揹', '背'],
  ['乾', '干'],
  ['帳', '账'],
  ['帐', '账'],
  ['妳', '你'],
]);

const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The characters of GB 2312's rows, which hold those in common use on the mainland. */
export function gb2312Rows(firstRow: number, lastRow: number): Set<string> {
  const bytes = range(0xa0 + firstRow, 0xa0 + lastRow).flatMap(row =>
    range(0xa1, 0xfe).flatMap(cell => [row, cell]),
  );
  return new Set(new TextDecoder('gbk').decode(Uint8Array.from(bytes)));
}

/**
 * Pairs each traditional, Taiwan or Hong Kong character with its simplified form.
 * `statuteCharacters` stay as they are, or a search for 著作权 would find nothing.
 */
export function buildVariants(
  statuteCharacters: string,
): ContentMeta['variants'] {
  const everyday = gb2312Rows(16, 55);
  const common = gb2312Rows(16, 87);
  const used = new Set(statuteCharacters);
  const converters = (['t', 'tw', 'hk'] as const).map(from =>
    Converter({ from, to: 'cn' }),
  );
  const formOf = (char: string): string | undefined =>
    // Taiwan's tables also read some everyday simplified characters as variants: 么 as 幺.
    everyday.has(char)
      ? undefined
      : converters
          .map(convert => convert(char))
          .find(form => form !== char && (common.has(form) || used.has(form)));

  const variants = { traditional: '', simplified: '' };
  for (const code of range(0x3400, 0x9fff)) {
    const char = String.fromCharCode(code);
    const form = SUPPLEMENT.get(char) ?? formOf(char);
    if (form?.length === 1 && !used.has(char)) {
      variants.traditional += char;
      variants.simplified += form;
    }
  }
  return variants;
}
