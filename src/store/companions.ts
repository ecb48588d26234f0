import { companionsOf } from '../services/companions';
import type { Companions } from '../services/companions';
import type { Article } from '../utils/statute/entities';
import { useLibrary } from './hooks';

export function useCompanions(article: Article): Companions {
  return companionsOf(useLibrary(), article);
}
