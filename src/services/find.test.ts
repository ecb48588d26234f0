import fc from 'fast-check';
import { library } from '../../testing/statutes';
import { findOccurrences } from '../utils/highlight';
import { findMatches, termsOf } from './find';

const { articles, meta } = library;

test('width, case, punctuation and repeats make no difference to the terms', () => {
  expect(termsOf(' ＡＢ　自愿、公平\n。 ab', meta.variants)).toEqual([
    'ab',
    '自愿公平',
  ]);
});

test('an article must hold every term', () => {
  const word = articles[0].searchText.slice(0, 2);
  expect(findMatches(articles, [word])).not.toEqual([]);
  expect(findMatches(articles, [word, 'zzz'])).toEqual([]);
  expect(findMatches(articles, [])).toEqual([]);
});

test('each counted match is an occurrence that can be marked', () => {
  const places = fc.array(fc.nat(), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(...articles), places, (article, starts) => {
      const { text } = article;
      const typed = starts.map(at => text.slice(at % text.length).slice(0, 2));
      const terms = termsOf(typed.join(' '), meta.variants);
      expect(findMatches([article], terms)).toHaveLength(
        findOccurrences(text, terms).flat().length,
      );
    }),
    { seed: 16, numRuns: 300 },
  );
});
