import type { DirectHit, EarlierHit } from './searchTypes';

export interface DocumentDate {
  /** As 2019-06-10, or without the day or the month. */
  on: string;
  basis: 'signed' | 'published' | 'caseNumber';
}

/** One article that a document cites: today's, an earlier one, or today's beside the earlier one that it may have meant. */
export interface CitedArticle {
  hit?: DirectHit;
  earlier?: EarlierHit;
  /** The cited paragraphs and items, as 第二款第三项. */
  pinpoints: string;
  /** The words around its first mention. */
  context: string;
}

/** A cited document that the library lacks. Contracts and the like share one entry, which has no name. */
export interface UnheldDocument {
  name?: string;
  /** As written: 第六十七条. */
  numbers: string[];
}

/** A day on which a cited law changed, and its edition from then on. */
export interface LawChange {
  on: string;
  /** Empty for what came before the first that can be traced. */
  edition: string;
}

/** What search makes of a pasted judgment, letter or list. */
export interface DocumentReading {
  /** It is a list that the app shared, which may have lost its opening or closing line. */
  favorites?: 'whole' | 'incomplete';
  /** Its own, whichever date it was read as of. */
  date?: DocumentDate;
  /** Newest first. */
  changes: LawChange[];
  /** In order of first mention. */
  cited: CitedArticle[];
  unheld: UnheldDocument[];
}
