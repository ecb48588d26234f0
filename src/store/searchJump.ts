import { useCallback } from 'react';
import { CitationReader } from '../services/citations';
import type { Jump } from '../utils/searchTypes';
import { useLibrary } from './hooks';

/** Reads the text of a law's jump field. */
export function useJump(lawId: string): (text: string) => Jump {
  const library = useLibrary();
  return useCallback(
    text => CitationReader.of(library).jump(text, lawId),
    [library, lawId],
  );
}
