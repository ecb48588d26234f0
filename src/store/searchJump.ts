import { jump } from '../services/citations';
import type { Jump } from '../utils/search/searchTypes';
import { useLibrary } from './hooks';

/** Reads the text of a law's jump field. */
export function useJump(lawId: string): (text: string) => Jump {
  const library = useLibrary();
  return text => jump(library, text, lawId);
}
