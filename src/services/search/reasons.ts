import type { Article } from '../../utils/statute/entities';
import type { RelatedHit } from '../../utils/searchTypes';
import type { Clue } from './clues';

const MAX_HIGHLIGHTED_WORDS = 3;
const MAX_REASONS = 32;

/** The heaviest clues that can explain a match. A statutory word from the table does so only when whole. */
export function reasonsAmong(clues: readonly Clue[]): Clue[] {
  return clues
    .filter(clue => clue.isSubject)
    .slice(0, MAX_REASONS)
    .map(clue => (clue.isTyped ? clue : { ...clue, text: clue.phrase }));
}

/** Extends a clue along its phrase for as long as the text has it: 押金 to 退还押金. */
function widen({ text: clue, phrase }: Clue, text: string): string {
  let start = phrase.indexOf(clue);
  let end = start + clue.length;
  while (end < phrase.length && text.includes(phrase.slice(start, end + 1))) {
    end += 1;
  }
  while (start > 0 && text.includes(phrase.slice(start - 1, end))) start -= 1;
  return phrase.slice(start, end);
}

function wordsInText(clues: readonly Clue[], text: string): string[] {
  const words: string[] = [];
  clues.some(clue => {
    if (text.includes(clue.text) && !words.some(w => w.includes(clue.text))) {
      words.push(widen(clue, text));
    }
    return words.length === MAX_HIGHLIGHTED_WORDS;
  });
  return words;
}

/** Of the search terms that hold the lead clue, the one that holds most of the others. */
function closestTerm(
  searchTerms: string,
  lead: Clue,
  clues: readonly Clue[],
): string | undefined {
  const weightOf = (line: string): number =>
    clues.reduce((sum, c) => (line.includes(c.text) ? sum + c.weight : sum), 0);
  return searchTerms
    .split('\n')
    .filter(line => line.includes(lead.text))
    .reduce((best, line) => (weightOf(line) > weightOf(best) ? line : best))
    .split('\t')[0];
}

/**
 * Says why an article is related, given what `reasonsAmong` chose.
 * Undefined when it shares only scattered characters with the query.
 */
export function explain(
  article: Article,
  searchTerms: string,
  clues: readonly Clue[],
): RelatedHit | undefined {
  const text = `${article.caption}\n${article.text}`;
  const lead = clues.find(
    clue => text.includes(clue.text) || searchTerms.includes(clue.text),
  );
  if (!lead) return undefined;
  const terms = wordsInText(clues, text);
  return text.includes(lead.text)
    ? { article, terms }
    : { article, terms, via: closestTerm(searchTerms, lead, clues) };
}
