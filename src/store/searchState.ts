import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type {
  ArticleOrder,
  DirectHit,
  SearchResult,
} from '../utils/searchTypes';
import { useActions } from './hooks';
import { useSearchEngine, type EngineState } from './searchEngine';

const DEBOUNCE_MS = 250;

interface Search extends Omit<EngineState, 'engine'> {
  /** The field's text, as typed. */
  query: string;
  /** The text that `result` answers. */
  searched: string;
  lawId: string | null;
  order: ArticleOrder;
  /** Null while the searched text is blank or the index is loading. */
  result: SearchResult | null;
  /** A search is waiting for the index. */
  isWaiting: boolean;
  type(query: string): void;
  /** Searches without waiting for the debounce. */
  show(query: string, lawId: string | null): void;
  /** As `show`, and remembers the search and opens an answer that needs no reading. */
  submit(query: string, lawId: string | null): void;
  setLawId(lawId: string | null): void;
  setOrder(order: ArticleOrder): void;
  /** Remembers the search whose result is shown. */
  remember(): void;
}

/** The one direct hit, unless the screen has something to say about it. */
function plainAnswer(result: SearchResult): DirectHit | undefined {
  const { direct, notices, earlier, elsewhere, searchedInstead } = result;
  const remarks = notices.length + earlier.length + elsewhere.length;
  const isPlain = direct.length === 1 && remarks === 0 && !searchedInstead;
  return isPlain ? direct[0] : undefined;
}

/** The result is derived from the latest request, so an old one can never replace it. */
export function useSearch(onPlainAnswer: (hit: DirectHit) => void): Search {
  const { rememberSearch } = useActions();
  const { engine, failure, retry } = useSearchEngine();
  const [query, setQuery] = useState('');
  const [searched, setSearched] = useState('');
  const [lawId, setLawId] = useState<string | null>(null);
  const [order, setOrder] = useState<ArticleOrder>('statute');

  useEffect(() => {
    const timer = setTimeout(() => setSearched(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  // Paging and the announcement go by the result's identity.
  const result = useMemo(
    () =>
      engine && searched.trim()
        ? engine.search({ query: searched, lawId, order })
        : null,
    [engine, searched, lawId, order],
  );

  // A submit may come before the index has loaded, so it waits here for its result.
  const [submission, setSubmission] = useState<object | null>(null);
  const answerSubmission = useEffectEvent(() => {
    const hit = result && plainAnswer(result);
    if (hit) onPlainAnswer(hit);
  });
  useEffect(() => {
    if (submission && engine) answerSubmission();
  }, [submission, engine]);

  const type = (text: string): void => {
    setQuery(text);
    setSubmission(null);
    if (text === '') setSearched('');
  };
  const show: Search['show'] = (text, filter) => {
    type(text);
    setSearched(text);
    setLawId(filter);
  };
  const submit: Search['submit'] = (text, filter) => {
    show(text, filter);
    rememberSearch(text, filter);
    setSubmission({});
  };
  const remember = (): void => rememberSearch(searched, lawId);

  return {
    query,
    searched,
    lawId,
    order,
    result,
    isWaiting: !engine && searched.trim() !== '',
    failure,
    type,
    show,
    submit,
    setLawId,
    setOrder,
    remember,
    retry,
  };
}
