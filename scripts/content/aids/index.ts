import type { Statutes } from '../../../src/utils/statute/entities';
import { readCaptions } from './captions';

/** Adds what is authored in `aidsDir` to each article. */
export function addAids(statutes: Statutes, aidsDir: string): Statutes {
  const captions = readCaptions(aidsDir, statutes.articles);
  const articles = statutes.articles.map(article => ({
    ...article,
    caption: captions.get(article.id) ?? '',
  }));
  return { ...statutes, articles };
}
