import {
  withProgress,
  withRecentRead,
  withRecentSearch,
} from '../db/operations';
import { isStorable, storableAmong } from '../db/storableSearch';
import type { ScrollSpot } from '../utils/records';
import type { Article } from '../utils/statute/entities';
import { storeWording } from '../utils/wording/store';
import type { Environment } from './environment';
import type { Edit } from './optimisticRecord';
import { saveEdits, type Records } from './records';
import type { Toasts } from './toasts';

export interface RecordActions {
  recordReading(article: Article): void;
  /** Saves the law's 通读 place and its progress, and adds nothing to the history. */
  recordScrollPlace(spot: ScrollSpot): void;
  clearRecentReads(): void;
  rememberSearch(query: string, lawFilter: string | null): void;
  clearRecentSearches(): void;
  setTextSize(textSize: number): void;
  acceptDisclaimer(): void;
  acknowledgeArticleChanges(): void;
  noteHomeScreenAdvised(): void;
}

export function createRecordActions(
  { storage, now }: Environment,
  records: Records,
  toasts: Toasts,
): RecordActions {
  const { progress, recentReads, recentSearches, appState } = records;

  async function save(edit: Edit, failure: string): Promise<void> {
    if (!(await saveEdits(storage, [edit]))) toasts.fail(failure);
  }

  async function saveInPassing(edits: Edit[], failure: string): Promise<void> {
    if (!(await saveEdits(storage, edits))) toasts.report(failure);
  }

  return {
    recordReading({ id: articleId, lawId }) {
      const time = now().toISOString();
      saveInPassing(
        [
          progress.edit(withProgress({ articleId, lawId, updatedAt: time })),
          recentReads.edit(
            withRecentRead({ articleId, lawId, openedAt: time }),
          ),
        ],
        storeWording.recordReadingFailed,
      );
    },

    recordScrollPlace(spot) {
      const { articleId, lawId } = spot;
      const updatedAt = now().toISOString();
      saveInPassing(
        [
          records.scrollPlaces.edit(withProgress({ ...spot, updatedAt })),
          progress.edit(withProgress({ articleId, lawId, updatedAt })),
        ],
        storeWording.recordReadingFailed,
      );
    },

    clearRecentReads() {
      save(
        recentReads.edit(() => []),
        storeWording.clearRecentReadsFailed,
      );
    },

    rememberSearch(typed, lawFilter) {
      const query = typed.trim();
      if (query === '' || !isStorable(query)) return;
      const search = { query, lawFilter, searchedAt: now().toISOString() };
      const add = withRecentSearch(search);
      saveInPassing(
        [recentSearches.edit(rows => add(storableAmong(rows)))],
        storeWording.rememberSearchFailed,
      );
    },

    clearRecentSearches() {
      save(
        recentSearches.edit(() => []),
        storeWording.clearRecentSearchesFailed,
      );
    },

    setTextSize(textSize) {
      save(
        records.settings.edit(settings => ({ ...settings, textSize })),
        storeWording.setTextSizeFailed,
      );
    },

    acceptDisclaimer() {
      save(
        appState.edit(state => ({ ...state, disclaimerAccepted: true })),
        storeWording.acceptDisclaimerFailed,
      );
    },

    // If these two fail, the user is merely told again.
    acknowledgeArticleChanges() {
      saveEdits(storage, [records.articleChanges.edit(() => [])]);
    },

    noteHomeScreenAdvised() {
      saveEdits(storage, [
        appState.edit(state => ({ ...state, homeScreenAdvised: true })),
      ]);
    },
  };
}
