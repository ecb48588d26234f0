// The second step: which runs are citations, and whose each is.
import type { Found } from './find';
import type { Run } from './grammar';
import type { Shelf } from './shelf';
import { noted, type Mention } from './mentions';
import { cites, sourceOf, titleLength, type Clues } from './rules';
import { Scopes } from './scopes';
import { UNNAMED, type Source } from './source';
import { Surroundings, type Landmark } from './surroundings';

export interface Citation extends Omit<Run, 'form'> {
  /** In a text that cites no number, each `name` counts. */
  form: Run['form'] | 'name';
  source: Source;
  /** Its name stands after it: "Article 13 of the PIPL". */
  isNamedAfter?: boolean;
  followsHeading?: boolean;
}

function bareName({ start, end, source }: Mention): Citation {
  return { start, end, source, form: 'name', articles: [], headings: [] };
}

/** Headings before a heading are its path. Before an article, they only say where it stands. */
function withPathsJoined(citations: Citation[]): Citation[] {
  let path: Run['headings'] = [];
  return citations.flatMap((citation, at) => {
    const { headings, followsHeading } = citation;
    // A path has four levels at most.
    path = [...(followsHeading ? path.slice(-3) : []), ...headings];
    if (citations[at + 1]?.followsHeading) return [];
    return headings.length > 0 ? { ...citation, headings: path } : citation;
  });
}

/** A text that names a document for one number does not mean every law by another. */
function withoutBareNumbers(citations: Citation[]): Citation[] {
  const named = citations.find(({ source }) => source.kind !== 'any');
  return citations.map(citation => {
    if (!named || citation.source.kind !== 'any') return citation;
    // "Article 13 and Article 14 of the PIPL"
    const isShared = named.isNamedAfter && citation.start < named.start;
    return { ...citation, source: isShared ? named.source : UNNAMED };
  });
}

/** Where a number is expected, as in the jump field, any that opens the text is an article's. */
export function attribute(
  { page, runs, mentions, shortNames }: Found,
  shelf: Shelf,
  expectsNumber = false,
): Citation[] {
  const citations: Citation[] = [];
  const scopes = new Scopes(page);
  let last: Landmark = { end: 0 };
  let upcoming = 0;
  runs.forEach((run, index) => {
    let name = mentions[upcoming];
    for (; name && name.start <= run.start; name = mentions[++upcoming]) {
      scopes.mention(name);
      last = { end: name.end, kind: 'name' };
    }
    scopes.advanceTo(run.start);
    const at = new Surroundings(page, run, last, shelf.names);
    const clues: Clues = { at, scopes, shelf, shortNames };
    // In "Art. 13 PIPL" the name is free to own the run; in "Art. 13, PIPL Art. 14" it is not.
    const next = runs[index + 1];
    const toNext = name && next && page.after(name.end, next.start);
    if (toNext !== undefined && !/[\w一-鿿、;。]/.test(toNext))
      name = undefined;
    if (!cites(clues, name) && !(expectsNumber && at.opensText)) return;

    const usual = sourceOf(clues);
    const owner = name && at.isTiedTo(name, usual.kind === 'any') && name;
    const source = noted(owner ? owner.source : usual, at.notes);
    citations.push({
      ...run,
      start: run.start - titleLength(clues, source),
      source,
      isNamedAfter: !!owner,
      followsHeading: at.followsName && last.kind === 'heading',
    });
    scopes.cite(source, at);
    const kind = run.headings.length > 0 ? 'heading' : 'article';
    last = { end: run.end, kind, number: at.number };
  });
  if (citations.length === 0) return mentions.map(bareName);
  return withoutBareNumbers(withPathsJoined(citations));
}
