// The third step: which edition of its law each citation means.
import type { Citation } from './attribution';
import { editionMeant, editionsOf, type Edition } from './editions';
import { lastNumberOf } from './grammar';
import { wordingOf, type Shelf } from './shelf';
import type { Page } from './page';
import { quotationAt, shareIn } from './quotation';
import type { Source } from './source';
import { isLatest } from './versions';

export interface Dated extends Citation {
  edition: Edition;
  /** The edition before today's, where nothing says which of the two is meant. */
  otherwise?: Edition;
}

/** Courts retell as often as they quote, so half the words will do. */
const ENOUGH = 0.5;
/** Fewer characters are a stock phrase: 有限责任公司的股东. */
const FEWEST_QUOTED = 12;
/** Between an article's old number and its new one, or the reverse. */
const RENUMBERED =
  /^(?:\([^()]*|,?(?:→|现|即|对应|相当于|.{0,3}[改变]为)[^,;。]*)$/;

/** The edition whose wording follows the number. To outrank `usual`, it must hold most of what that one lacks. */
function editionQuoted(
  citation: Citation,
  usual: Edition,
  date: string,
  page: Page,
  shelf: Shelf,
): Edition | undefined {
  const { source, end } = citation;
  const { year, age } = source.version ?? {};
  const isStated = year || isLatest(source.version);
  const hasRivals = source.earlier && !source.isRepealed;
  if (isStated || !hasRivals || !(usual.today ?? usual.earlier)) return;
  const quotation = quotationAt(page, end);
  if (quotation.length < FEWEST_QUOTED) return;
  // A case may run for years after its number, but nothing signed quotes a text not yet written.
  const rivals = editionsOf(source).filter(
    it => !it.today || !(age || (date.length > 4 && date < it.adoptedOn)),
  );
  const editions = [usual, ...rivals];
  const number = lastNumberOf(citation);
  // Of editions with one wording, only the first is weighed.
  const shares = editions
    .map(it => wordingOf(shelf, it, number))
    .map((it, at, all) => (all.indexOf(it) < at ? 0 : shareIn(it, quotation)));
  const [own = 0] = shares;
  const best = Math.max(...shares);
  if (best < ENOUGH || best * quotation.length < FEWEST_QUOTED) return;
  return best > (own + 1) / 2 ? editions[shares.indexOf(best)] : usual;
}

/** In 公司法第71条（现第84条）, and in 第84条（原第71条）, the aside dates the name before it. */
function editionRenumbered(
  { source, end }: Citation,
  aside: Citation | undefined,
  page: Page,
  date: string,
): Edition | undefined {
  const { version, name } = aside?.source ?? {};
  if (!aside || !version || source.version || name !== source.name) return;
  if (!RENUMBERED.test(page.before(aside.start, end))) return;
  const other = editionMeant(aside.source, date);
  const editions = editionsOf(source);
  return other.today || isLatest(version)
    ? editions[editions.indexOf(other) + 1]
    : editionMeant({ ...source, version: { age: 'new' } }, date);
}

/** `date` is the document's, or '' if it has none. What a citation shows of itself also dates its like. */
export function dated(
  citations: Citation[],
  date: string,
  page: Page,
  shelf: Shelf,
): Dated[] {
  const byNumber = new Map<string, Edition>();
  const byName = new Map<Source, Edition>();
  const keysOf = ({ source, articles }: Citation): string[] =>
    articles.map(({ last }) => `${source.name}${last}`);

  const own = citations.map((citation, at) => {
    const { source } = citation;
    const usual = editionMeant(source, date);
    const shown =
      editionRenumbered(citation, citations[at + 1], page, date) ??
      editionQuoted(citation, usual, date, page, shelf);
    const told = shown ?? (source.version?.year ? usual : undefined);
    if (told?.earlier) {
      keysOf(citation).forEach(key => byNumber.set(key, told));
      byName.set(source, told);
    }
    return { citation, usual, shown };
  });

  return own.map(({ citation, usual, shown }) => {
    const { source } = citation;
    const alike = keysOf(citation).flatMap(key => byNumber.get(key) ?? []);
    const told =
      shown ?? (source.version ? usual : (byName.get(source) ?? alike[0]));
    // A year alone may fall on either side of the change.
    const since = usual.today?.effectiveOn;
    const isOpen = !told && since !== date && since?.startsWith(date);
    const otherwise = isOpen && source.earlier && editionsOf(source)[1];
    return {
      ...citation,
      edition: told ?? usual,
      ...(otherwise && { otherwise }),
    };
  });
}
