// What the user stores. Times are ISO 8601 strings.

export interface Favorite {
  articleId: string;
  lawId: string;
  createdAt: string;
}

export interface ReadingProgress {
  lawId: string;
  articleId: string;
  updatedAt: string;
}

export interface RecentRead {
  articleId: string;
  lawId: string;
  openedAt: string;
}

export interface RecentSearch {
  query: string;
  lawFilter: string | null;
  searchedAt: string;
}

export interface AppState {
  disclaimerAccepted: boolean;
  legacyMigrated: boolean;
  loadedContentVersion: string;
}

export interface Settings {
  /** What the statute text's size is multiplied by, on top of the system's scale. */
  textSize: number;
}
