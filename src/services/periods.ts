import { normalizeApartFromMarkers } from '../utils/text/normalize';
import type { Article, Span } from '../utils/statute/entities';

// 下一日, 最后一日 and 上一年度 name a day or a year, and 一个月工资 is a sum of money.
const PERIOD =
  /(?:下|最后)一日|([一二两三四五六七八九十百半]+(?:个?工作日|个月(?!工资)|小时|日|年(?!度)))/g;

function periodsIn(words: string): Span[] {
  const spans: Span[] = [];
  for (let match; (match = PERIOD.exec(words));) {
    if (match[1]) spans.push({ start: match.index, end: PERIOD.lastIndex });
  }
  return spans;
}

/** Every length of time that an article states, in the offsets of its `searchText`: 三十日, 六个月, 半年. */
export function statedPeriods({ searchText, text }: Article): Span[] {
  // Few articles state any, and normalizing is slow.
  if (periodsIn(searchText).length === 0) return [];
  return periodsIn(normalizeApartFromMarkers(text));
}
