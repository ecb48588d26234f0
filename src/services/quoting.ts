import { splitParts } from '../utils/statute/articleParts';
import { citationOf, citationsOf } from '../utils/statute/citation';
import type { Excerpt } from '../utils/statute/citation';
import type { Library } from '../utils/statute/library';
import { shareWording } from '../utils/wording/share';
import { shareText } from './shareText';

export type QuoteForm = keyof typeof shareWording.forms;

const OMISSION = '……';
/** What each quotation mark becomes inside another pair. */
const NESTED: Record<string, string> = {
  '“': '‘',
  '”': '’',
  '‘': '“',
  '’': '”',
};

/**
 * The picked parts, each item under its paragraph's opening words. The citation says
 * where a quotation starts and which paragraph ends it; any other gap is marked.
 */
function quotedWords({ article: { text }, parts }: Excerpt): string {
  const all = splitParts(text);
  const picked = all.filter(
    (_, at) => parts.length === 0 || parts.includes(at),
  );
  const paragraphs = picked.map(part => part.paragraph);
  const [first, last] = [Math.min(...paragraphs), Math.max(...paragraphs)];
  return all
    .filter(({ paragraph }) => paragraph >= first && paragraph <= last)
    .map(part => {
      const opens = part.item === null && paragraphs.includes(part.paragraph);
      const isQuoted = opens || picked.includes(part);
      return isQuoted ? text.slice(part.start, part.end) : OMISSION;
    })
    .filter((words, at, run) => words !== OMISSION || run[at - 1] !== OMISSION)
    .join('')
    .replace(/[“”‘’]/g, mark => NESTED[mark] ?? mark);
}

/** What is copied or shared for some excerpts. */
export function quote(
  library: Library,
  excerpts: readonly Excerpt[],
  form: QuoteForm,
): string {
  switch (form) {
    case 'quotation':
      return excerpts
        .map(excerpt =>
          shareWording.quotation(
            citationOf(library, excerpt),
            quotedWords(excerpt),
          ),
        )
        .join('\n');
    case 'full':
      return shareText(
        library,
        excerpts.map(({ article }) => article),
      );
    case 'citation':
      return citationsOf(library, excerpts);
  }
}
