import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { SearchEngine } from '../services/search';
import type {
  ArticleOrder,
  DirectHit,
  SearchResult,
} from '../utils/searchTypes';
import { useActions, useLibrary } from './hooks';
import { useAssets } from './StoreProvider';

const DEBOUNCE_MS = 250;
const PAGE_SIZE = 50;

interface Search {
  /** The field's text, as typed. */
  query: string;
  lawId: string | null;
  order: ArticleOrder;
  /** Null while the searched text is blank or the index is loading. */
  result: SearchResult | null;
  /** How many of the result's articles are paged in. */
  shownCount: number;
  /** A search is waiting for the index. */
  isWaiting: boolean;
  hasFailed: boolean;
  setQuery(query: string): void;
  setLawId(lawId: string | null): void;
  setOrder(order: ArticleOrder): void;
  showMore(): void;
  /** Searches without waiting for the debounce, and remembers the search. */
  submit(query: string, lawId: string | null): void;
  /** Remembers the search whose result is shown. */
  remember(): void;
  retry(): void;
}

function useEngine(): {
  engine?: SearchEngine;
  hasFailed: boolean;
  retry(): void;
} {
  const library = useLibrary();
  const assets = useAssets();
  const [engine, setEngine] = useState<SearchEngine>();
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (hasFailed) return;
    assets
      .searchIndex()
      .then(index => {
        const loaded = new SearchEngine(library, index);
        // Patterns compile on first use, and the user is still typing.
        loaded.search({ query: '合同 第一条', lawId: null, order: 'statute' });
        setEngine(loaded);
      })
      .catch(() => setFailed(true));
  }, [assets, library, hasFailed]);
  return { engine, hasFailed, retry: () => setFailed(false) };
}

/**
 * The result is derived from the latest request, so an old one can never replace it.
 * `onOnlyHit` is called when a submitted query has exactly one direct hit.
 */
export function useSearch(onOnlyHit: (hit: DirectHit) => void): Search {
  const { rememberSearch } = useActions();
  const { engine, hasFailed, retry } = useEngine();
  const [query, setQuery] = useState('');
  const [searched, setSearched] = useState('');
  const [lawId, setLawId] = useState<string | null>(null);
  const [order, setOrder] = useState<ArticleOrder>('statute');
  const [paging, setPaging] = useState<{
    of: SearchResult | null;
    count: number;
  }>();

  useEffect(() => {
    const timer = setTimeout(() => setSearched(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const result = useMemo(
    () =>
      engine && searched.trim()
        ? engine.search({ query: searched, lawId, order })
        : null,
    [engine, searched, lawId, order],
  );
  const shownCount = paging?.of === result ? paging.count : PAGE_SIZE;

  // A submit may come before the index has loaded, so it waits here for its result.
  const [submission, setSubmission] = useState<object | null>(null);
  const answerSubmission = useEffectEvent(() => {
    const [hit, another] = result?.direct ?? [];
    if (hit && !another) onOnlyHit(hit);
  });
  useEffect(() => {
    if (submission && engine) answerSubmission();
  }, [submission, engine]);

  const showMore = useCallback(() => {
    if (result && shownCount < result.articles.length) {
      setPaging({ of: result, count: shownCount + PAGE_SIZE });
    }
  }, [result, shownCount]);
  const remember = useCallback(
    () => rememberSearch(searched, lawId),
    [rememberSearch, searched, lawId],
  );

  return {
    query,
    lawId,
    order,
    result,
    shownCount,
    isWaiting: !engine && searched.trim() !== '',
    hasFailed,
    setQuery(text) {
      setQuery(text);
      setSubmission(null);
      if (text === '') setSearched('');
    },
    setLawId,
    setOrder,
    showMore,
    submit(text, filter) {
      setQuery(text);
      setSearched(text);
      setLawId(filter);
      rememberSearch(text, filter);
      setSubmission({});
    },
    remember,
    retry,
  };
}
