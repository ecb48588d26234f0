import type { Span } from './entities';
import { parseNumeral, toChineseNumeral } from '../text/numerals';

/** One line of an article: a paragraph (款), or an item (项) of the paragraph before it. */
export interface ArticlePart extends Span {
  paragraph: number;
  item: number | null;
  /** The item's opening （一）, or empty for a paragraph. */
  marker: string;
}

const ITEM_MARKER = /^（([一二三四五六七八九十]+)）/;

export function splitParts(text: string): ArticlePart[] {
  let start = 0;
  let paragraph = 0;
  return text.split('\n').map(line => {
    const [marker = '', numeral = ''] = ITEM_MARKER.exec(line) ?? [];
    const item = parseNumeral(numeral);
    if (item === null) paragraph += 1;
    const part = { start, end: start + line.length, paragraph, item, marker };
    start = part.end + 1;
    return part;
  });
}

/** As in the statutes, an article of one paragraph is cited without its 款. */
export function hasSeveralParagraphs(parts: readonly ArticlePart[]): boolean {
  return parts.some(({ paragraph }) => paragraph > 1);
}

export function partLabel(number: number, unit: '款' | '项'): string {
  return `第${toChineseNumeral(number)}${unit}`;
}

/** 第二款第三项 */
export function pinpointLabel(
  { paragraph, item }: ArticlePart,
  parts: ArticlePart[],
): string {
  return (
    (hasSeveralParagraphs(parts) ? partLabel(paragraph, '款') : '') +
    (item === null ? '' : partLabel(item, '项'))
  );
}
