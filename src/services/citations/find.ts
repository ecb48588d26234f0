// The first step: the names and the numbers in a text, neither yet tied to the other.
import { findRuns, type Run } from './grammar';
import { highestNumber, type Shelf } from './shelf';
import { findMentions, type Mentions } from './mentions';
import { Page } from './page';

export interface Found extends Mentions {
  page: Page;
  runs: Run[];
}

/** Reads a text from `foldQuery`. */
export function find(text: string, shelf: Shelf): Found {
  const page = new Page(text, highestNumber(shelf.library));
  const { mentions, shortNames } = findMentions(page, shelf.names);
  const runs = findRuns(page, mentions).filter(run => run.form !== 'previous');
  return { page, runs, mentions, shortNames };
}
