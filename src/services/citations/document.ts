// A pasted judgment, letter or list of favorites, as its one list shows it.
import type {
  DocumentDate,
  DocumentReading,
  LawChange,
} from '../../utils/search/documentTypes';
import { normalize } from '../../utils/text/normalize';
import type { Law, Span } from '../../utils/statute/entities';
import { citationWording as wording } from '../../utils/wording/citations';
import { shareWording } from '../../utils/wording/share';
import type { Dated } from './dating';
import { editionMeant, editionsOf } from './editions';
import type { Hits } from './hits';
import { unheldIn } from './notices';
import { lettersOf, type Page } from './page';
import type { Resolved } from './resolve';
import { ourLaw, type Source } from './source';
import { ASKS } from './vocabulary';

/** A typed citation or question is no longer than this. */
const LONGEST_TYPED = 50;
const WORDS_BEFORE = 14;
const WORDS_AFTER = 14;
/** What is left of a character that was cut in two. */
const HALF_AT_START = /^[\udc00-\udfff]/;
const HALF_AT_END = /[\ud800-\udbff]$/;
const HALF_WIDTH_MARK = /[,;:!?()](?!\d{3}\b)/g;
const LIST_OPENING = normalize(shareWording.favoritesTitle);
const LIST_CLOSING = normalize(shareWording.howFavoritesMove);

function favoritesIn({ text }: Page): DocumentReading['favorites'] {
  if (!text.includes('收藏')) return undefined;
  const letters = lettersOf(text);
  const lines = [LIST_OPENING, LIST_CLOSING].filter(it => letters.includes(it));
  return ([undefined, 'incomplete', 'whole'] as const)[lines.length];
}

/** It is a shared list, or it cites and has a date, or it is a passage that cites several things and asks nothing. */
export function isDocument(
  { page, citations, places, misses }: Resolved,
  date?: DocumentDate,
): boolean {
  if (favoritesIn(page)) return true;
  if (!citations.some(it => it.source.name && it.form !== 'name')) return false;
  const isPassage = page.text.length > LONGEST_TYPED && !ASKS.test(page.text);
  return !!date || (isPassage && places.length + misses.length > 1);
}

/** With the punctuation that folding took. */
function contextOf(page: Page, { start, end }: Span): string {
  const { text } = page;
  const from = Math.max(start - WORDS_BEFORE, 0);
  const to = Math.min(end + WORDS_AFTER, text.length);
  const words = page
    .spaced(from, to)
    .replace(HALF_AT_START, '')
    .replace(HALF_AT_END, '')
    .replace(HALF_WIDTH_MARK, mark =>
      String.fromCharCode(mark.charCodeAt(0) + 0xfee0),
    );
  return `${from > 0 ? '…' : ''}${words}${to < text.length ? '…' : ''}`;
}

/** The days on which the cited laws changed, newest first. */
function changesOf(citations: Dated[]): LawChange[] {
  const laws = new Map<Law | undefined, Source>();
  for (const { source } of citations) laws.set(ourLaw(source), source);
  const changes = [...laws].flatMap(([law, { earlier }]) => {
    const source = { kind: 'law', law, earlier } as const;
    const all = editionsOf(source);
    const meant = all.slice(0, all.indexOf(editionMeant(source, '0')) + 1);
    if (!law || meant.length < 2) return [];
    return meant.map(({ effectiveOn, versionLabel }) => ({
      on: effectiveOn || '0',
      edition: versionLabel && wording.edition(law, versionLabel),
    }));
  });
  const byDay = new Map(changes.map(change => [change.on, change]));
  return [...byDay.values()].sort((a, b) => (a.on < b.on ? 1 : -1));
}

export function documentOf(
  resolved: Resolved,
  shown: Hits[],
  date?: DocumentDate,
): DocumentReading {
  const { page, citations } = resolved;
  return {
    favorites: favoritesIn(page),
    date,
    changes: changesOf(citations),
    cited: shown.map(({ place, hit, earlier }) => ({
      hit,
      earlier,
      pinpoints: wording.parts(place.pinpoints),
      context: contextOf(page, place),
    })),
    unheld: unheldIn(resolved),
  };
}
