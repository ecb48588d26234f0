import { useEffect, useSyncExternalStore } from 'react';
import type { Assets } from '../db/assets';
import {
  compare,
  comparisonText,
  isNew,
  predecessorsOf,
  successorsOf,
} from '../services/earlier';
import { Observable } from '../utils/observable';
import type {
  Comparison,
  EarlierArticle,
  EarlierTexts,
} from '../utils/statute/earlierLaws';
import type { Article, EarlierLaw } from '../utils/statute/entities';
import { logError } from '../utils/errors';
import type { Lexicon } from '../utils/text/lexicon';
import { useLibrary } from './hooks';
import { useAssets } from './StoreProvider';

interface Load {
  status: 'idle' | 'loading' | 'failed' | 'ready';
  texts?: EarlierTexts;
  words?: Lexicon;
}

interface EarlierText {
  status: Load['status'];
  /** Still missing when ready, in a build without the old wording. */
  text: string | undefined;
  words: Lexicon | undefined;
  retry(): void;
}

// One load serves every card of a pasted document, and the screens that follow.
const loads = new WeakMap<Assets, Observable<Load>>();

function loadOf(assets: Assets): Observable<Load> {
  const load = loads.get(assets) ?? new Observable<Load>({ status: 'idle' });
  loads.set(assets, load);
  return load;
}

function request(assets: Assets): void {
  const load = loadOf(assets);
  const { status } = load.get();
  if (status === 'loading' || status === 'ready') return;
  load.set({ status: 'loading' });
  Promise.all([assets.earlierTexts(), assets.words()]).then(
    ([texts, words]) => load.set({ status: 'ready', texts, words }),
    error => {
      logError('Loading the earlier laws', error);
      load.set({ status: 'failed' });
    },
  );
}

export function useEarlierText(law: EarlierLaw, number: number): EarlierText {
  const assets = useAssets();
  const load = loadOf(assets);
  const { status, texts, words } = useSyncExternalStore(load.subscribe, () =>
    load.get(),
  );
  useEffect(() => request(assets), [assets]);
  return {
    status,
    text: texts?.[law.id]?.[number - 1],
    words,
    retry: () => request(assets),
  };
}

interface Origin {
  predecessors: EarlierArticle[];
  isNew: boolean;
}

export function useOrigin(article: Article): Origin {
  const library = useLibrary();
  const predecessors = predecessorsOf(library, article);
  return {
    predecessors,
    isNew: predecessors.length === 0 && isNew(library, article),
  };
}

export interface ComparisonState extends Pick<EarlierText, 'status' | 'retry'> {
  successors: Article[];
  comparison: Comparison | undefined;
  /** Both versions as plain text, once there is an old wording. */
  copy: string | undefined;
}

/** `firstId` is the successor that the user came from, which is listed first. */
export function useComparison(
  earlier: EarlierArticle,
  firstId?: string,
): ComparisonState {
  const library = useLibrary();
  const { law, number } = earlier;
  const { status, text, words, retry } = useEarlierText(law, number);
  const all = successorsOf(library, law, number);
  const successors = [
    ...all.filter(({ id }) => id === firstId),
    ...all.filter(({ id }) => id !== firstId),
  ];
  const todayTexts = successors.map(article => article.text);
  return {
    status,
    retry,
    successors,
    comparison: text && words ? compare(text, todayTexts, words) : undefined,
    copy: text && comparisonText(library, earlier, text, successors),
  };
}
