// Settles which text of a law is meant, where what is cited says more than the name's date.
import type { Library } from '../../utils/statute/library';
import { successorsOf } from '../earlier';
import type { Citation } from './attribution';
import { lastOf } from './grammar';
import { amendedSince, earlierLaw, heldLaw, numberedSince } from './source';
import { likeness } from './wording';

/** An article was often reworded, so half the words will do. */
const ENOUGH = 0.5;
/** How many more characters a successor must hold. Fewer are a stock phrase: 有限责任公司的股东. */
const MARGIN = 12;

const numberOf = ({ articles }: Citation): number =>
  lastOf(articles)?.last ?? 0;

/** Which text an undated citation quotes. The earlier wording is known by the articles that carry it today. */
function textQuoted(
  citation: Citation,
  library: Library,
): 'earlier' | 'today' | undefined {
  const { source, quotation } = citation;
  if (!source.earlier) return undefined;
  const number = numberOf(citation);
  const namesake = library.articleByNumber(source.earlier.replacedBy, number);
  const today = namesake ? likeness(quotation, namesake) : 0;
  const needed = Math.max(ENOUGH, today + MARGIN / quotation.length);
  const isEarlier = successorsOf(library, source.earlier, number).some(
    it => likeness(quotation, it) >= needed,
  );
  if (isEarlier) return 'earlier';
  return today >= ENOUGH ? 'today' : undefined;
}

/** The earlier wording dates its number throughout the text, and the other numbers under the same name. */
function ofEarlierText(citations: Citation[], library: Library): Set<Citation> {
  const undated = citations
    .filter(({ source }) => heldLaw(source) && earlierLaw(source))
    .filter(it => textQuoted(it, library) !== 'today');
  const numbers = new Set(
    undated.filter(it => textQuoted(it, library) === 'earlier').map(numberOf),
  );
  const sources = new Set(
    undated
      .filter(({ articles }) => articles.some(({ last }) => numbers.has(last)))
      .map(({ source }) => source),
  );
  return new Set(undated.filter(({ source }) => sources.has(source)));
}

/** It is dated before our text, but no amendment has moved or changed what it cites. */
function isUnchanged({ source, articles }: Citation): boolean {
  const { law, isRepealed, version } = source;
  if (!law || isRepealed || !version?.year || version.isFormer) return false;
  const isAmended = amendedSince(law, version.year).some(number =>
    articles.some(({ first, last }) => first <= number && number <= last),
  );
  return version.year >= numberedSince(law) && !isAmended;
}

export function dated(citations: Citation[], library: Library): Citation[] {
  const earlier = ofEarlierText(citations, library);
  return citations.map(citation => {
    const isFormer = earlier.has(citation);
    if (!isFormer && !isUnchanged(citation)) return citation;
    const source = { ...citation.source, version: { isFormer } };
    return { ...citation, source };
  });
}
