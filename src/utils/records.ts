// What the user stores. Times are ISO 8601 strings.

/** Stands for a time that damage made illegible. */
export const UNKNOWN_TIME = '1970-01-01T00:00:00.000Z';

export interface ArticleRecord {
  articleId: string;
  lawId: string;
}

export interface Favorite extends ArticleRecord {
  createdAt: string;
}

export interface ReadingProgress extends ArticleRecord {
  updatedAt: string;
}

/** Where in an article 通读 is: at a heading above it, at a character of its text, or else at its label. */
export interface ScrollSpot extends ArticleRecord {
  nodeId?: string;
  character?: number;
}

export type ScrollPlace = ScrollSpot & ReadingProgress;

export interface RecentRead extends ArticleRecord {
  openedAt: string;
}

export interface RecentSearch {
  query: string;
  lawFilter: string | null;
  searchedAt: string;
}

/** What a content update did to the records of one article. */
export interface ArticleChange {
  lawId: string;
  from: number;
  /** Null where no article matches, and `from` itself where the old text could not be read. */
  to: number | null;
}

export interface AppState {
  disclaimerAccepted: boolean;
  legacyMigrated: boolean;
  loadedContentVersion: string;
  lastingStorageAsked: boolean;
  homeScreenAdvised: boolean;
}

export interface Settings {
  /** What the statute text's size is multiplied by, on top of the system's scale. */
  textSize: number;
}

/** Each record's value, by its key. */
export interface RecordValues {
  favorites: Favorite[];
  progress: ReadingProgress[];
  scrollPlaces: ScrollPlace[];
  recentReads: RecentRead[];
  recentSearches: RecentSearch[];
  articleChanges: ArticleChange[];
  appState: AppState;
  settings: Settings;
}

export type RecordKey = keyof RecordValues;
