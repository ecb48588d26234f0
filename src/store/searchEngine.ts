import { useEffect, useState } from 'react';
import { SearchEngine } from '../services/search';
import { describeError, logError } from '../utils/errors';
import { useLibrary } from './hooks';
import { useAssets } from './StoreProvider';

export interface EngineState {
  engine?: SearchEngine;
  /** Why the index did not load. */
  failure?: string;
  retry(): void;
}

export function useSearchEngine(): EngineState {
  const library = useLibrary();
  const assets = useAssets();
  const [engine, setEngine] = useState<SearchEngine>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => {
    if (failure !== undefined) return;
    assets
      .searchIndex()
      .then(index => {
        const loaded = new SearchEngine(library, index);
        // Patterns compile on first use, and the user is still typing.
        loaded.search({ query: '合同 第一条', lawId: null, order: 'statute' });
        setEngine(loaded);
      })
      .catch((error: unknown) => {
        logError('Loading search', error);
        setFailure(describeError(error));
      });
  }, [assets, library, failure]);
  return { engine, failure, retry: () => setFailure(undefined) };
}
