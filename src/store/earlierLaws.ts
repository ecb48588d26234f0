import { useEffect, useSyncExternalStore } from 'react';
import type { Assets } from '../db/assets';
import { compare, predecessorsOf, successorsOf } from '../services/earlier';
import type {
  Comparison,
  EarlierArticle,
  EarlierLaw,
  EarlierTexts,
} from '../utils/statute/earlierLaws';
import type { Article } from '../utils/statute/entities';
import { logError } from '../utils/errors';
import { useLibrary } from './hooks';
import { Observable } from './observable';
import { useAssets } from './StoreProvider';

interface Load {
  status: 'idle' | 'loading' | 'failed' | 'ready';
  texts?: EarlierTexts;
}

interface EarlierText {
  status: Load['status'];
  /** Still missing when ready, in a build without the old wording. */
  text: string | undefined;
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
  assets.earlierTexts().then(
    texts => load.set({ status: 'ready', texts }),
    error => {
      logError('Loading the earlier laws', error);
      load.set({ status: 'failed' });
    },
  );
}

export function useEarlierText(law: EarlierLaw, number: number): EarlierText {
  const assets = useAssets();
  const load = loadOf(assets);
  const { status, texts } = useSyncExternalStore(load.subscribe, () =>
    load.get(),
  );
  useEffect(() => request(assets), [assets]);
  return {
    status,
    text: texts?.[law.id]?.[number - 1],
    retry: () => request(assets),
  };
}

export function usePredecessors(article: Article): EarlierArticle[] {
  return predecessorsOf(useLibrary(), article);
}

interface ComparisonState extends Omit<EarlierText, 'text'> {
  successors: Article[];
  comparison: Comparison | undefined;
}

/** `firstId` is the successor that the user came from, which is listed first. */
export function useComparison(
  { law, number }: EarlierArticle,
  firstId?: string,
): ComparisonState {
  const { status, text, retry } = useEarlierText(law, number);
  const all = successorsOf(useLibrary(), law, number);
  const successors = [
    ...all.filter(({ id }) => id === firstId),
    ...all.filter(({ id }) => id !== firstId),
  ];
  const todayTexts = successors.map(article => article.text);
  const comparison = text ? compare(text, todayTexts) : undefined;
  return { status, retry, successors, comparison };
}
