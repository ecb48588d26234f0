import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { DocumentReading } from '../utils/search/documentTypes';
import type {
  ArticleOrder,
  DirectHit,
  SearchRequest,
  SearchResult,
} from '../utils/search/searchTypes';
import { useActions } from './hooks';
import { useSearchEngine, type EngineState } from './searchEngine';

const DEBOUNCE_MS = 250;
/** More characters than this at once were pasted. */
const LONGEST_STROKE = 20;

export interface Answer extends SearchRequest {
  result: SearchResult;
}

interface Search extends Omit<EngineState, 'engine'> {
  /** The field's text, as typed. */
  query: string;
  lawId: string | null;
  /** There is nothing to search for. */
  isBlank: boolean;
  answer?: Answer;
  /** The query's reading as a document, unless the user is still writing it. */
  folded?: DocumentReading;
  type(query: string): void;
  /** Searches without waiting for the debounce. */
  show(query: string, lawId: string | null): void;
  /** As `show`, and remembers the search and opens an answer that needs no reading. */
  submit(query: string, lawId: string | null): void;
  setLawId(lawId: string | null): void;
  setOrder(order: ArticleOrder): void;
  /** Reads this query as of a date, or else as of its own. */
  setAsOf(date?: string): void;
  /** Remembers the search whose result is shown. */
  remember(): void;
}

/** The one direct hit, unless the screen has something to say about it. */
function plainAnswer(result: SearchResult): DirectHit | undefined {
  const { direct, notices, earlier, elsewhere, searchedInstead } = result;
  const remarks = notices.length + earlier.length + elsewhere.length;
  const isPlain = direct.length === 1 && remarks === 0 && !searchedInstead;
  return isPlain && !result.document ? direct[0] : undefined;
}

/** The result is derived from the latest request, so an old one can never replace it. */
export function useSearch(onPlainAnswer: (hit: DirectHit) => void): Search {
  const { rememberSearch } = useActions();
  const { engine, failure, retry } = useSearchEngine();
  const [query, setQuery] = useState('');
  const [searched, setSearched] = useState('');
  const [lawId, setLawId] = useState<string | null>(null);
  const [order, setOrder] = useState<ArticleOrder>('statute');
  const [isWriting, setWriting] = useState(false);
  const [dated, setDated] = useState<{ query: string; asOf?: string }>();
  const asOf = dated?.query === searched ? dated.asOf : undefined;

  useEffect(() => {
    const timer = setTimeout(() => setSearched(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const isBlank = searched.trim() === '';
  // Paging and the announcement go by its identity.
  const answer = useMemo(() => {
    if (!engine || isBlank) return undefined;
    const request = { query: searched, lawId, order, asOf };
    return { ...request, result: engine.search(request) };
  }, [engine, isBlank, searched, lawId, order, asOf]);

  const remember = (): void => {
    if (answer) rememberSearch(answer.query, answer.lawId);
  };

  // A submit may come before the index has loaded, so it waits here for its result.
  const [submission, setSubmission] = useState<object | null>(null);
  const answerSubmission = useEffectEvent(() => {
    remember();
    const hit = answer && plainAnswer(answer.result);
    if (hit) onPlainAnswer(hit);
  });
  useEffect(() => {
    if (submission && engine) answerSubmission();
  }, [submission, engine]);

  const fill = (text: string, isWritten: boolean): void => {
    setQuery(text);
    setWriting(isWritten);
    setSubmission(null);
  };
  const type = (text: string): void => {
    fill(text, text.length - query.length <= LONGEST_STROKE);
    if (text === '') setSearched('');
  };
  // It reads no state, so that a key does not redraw all that is given it.
  const show: Search['show'] = (text, filter) => {
    fill(text, false);
    setSearched(text);
    setLawId(filter);
  };
  const submit: Search['submit'] = (text, filter) => {
    show(text, filter);
    setSubmission({});
  };

  return {
    query,
    lawId,
    isBlank,
    answer,
    folded:
      isWriting || searched !== query ? undefined : answer?.result.document,
    failure,
    type,
    show,
    submit,
    setLawId,
    setOrder,
    setAsOf: date => setDated({ query: searched, asOf: date }),
    remember,
    retry,
  };
}
