import { Converter } from 'opencc-js/t2cn';
import type { ContentMeta } from '../../src/utils/entities';

const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The characters of GB 2312's rows, which hold those in common use on the mainland. */
function gb2312Rows(firstRow: number, lastRow: number): Set<string> {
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
  const pairs = new Map<string, string>();
  for (const char of range(0x3400, 0x9fff).map(c => String.fromCharCode(c))) {
    // Taiwan's tables also read some everyday simplified characters as variants: 么 as 幺.
    if (used.has(char) || everyday.has(char)) continue;
    const form = converters
      .map(convert => convert(char))
      .find(other => other !== char && (common.has(other) || used.has(other)));
    if (form?.length === 1) pairs.set(char, form);
  }
  return {
    traditional: [...pairs.keys()].join(''),
    simplified: [...pairs.values()].join(''),
  };
}
