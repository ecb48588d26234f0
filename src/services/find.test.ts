import fc from 'fast-check';
import { library } from '../../testing/statutes';
import { findOccurrences, spansInText } from '../utils/text/highlight';
import { findMatches, termsOf } from './find';

const { articles, meta } = library;

test('width, case, punctuation and repeats make no difference to the terms', () => {
  expect(termsOf(' ＡＢ　自愿、公平\n。 ab', articles, meta.variants)).toEqual([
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

test('terms may lie in the label and the caption, but none runs from one into the other', () => {
  const article = { ...articles[0], label: '第九条', caption: '甲、乙ＡＢ' };
  const fields = terms =>
    findMatches([article], terms).map(({ field }) => field);
  expect(fields(['甲乙ab', '第九条'])).toEqual(['label', 'caption']);
  expect(fields(['条甲'])).toEqual([]);
});

test('each counted match is an occurrence that can be marked', () => {
  const places = fc.array(fc.nat(), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom(...articles), places, (article, starts) => {
      const fields = ['label', 'caption', 'text'];
      const text = fields.map(field => article[field]).join('');
      const typed = starts.map(at => text.slice(at % text.length).slice(0, 2));
      const terms = termsOf(typed.join(' '), articles, meta.variants);
      const marked = words =>
        fields.flatMap(field =>
          findOccurrences(article[field], words)
            .flat()
            .map(({ start, end }) => ({ field, start, end }))
            .sort((a, b) => a.start - b.start),
        );
      const holdsAll = terms.every(term => marked([term]).length > 0);
      expect(
        findMatches([article], terms).map(({ field, ...match }) => ({
          field,
          ...spansInText(article[field], [match])[0],
        })),
      ).toEqual(holdsAll ? marked(terms) : []);
    }),
    { seed: 16, numRuns: 300 },
  );
});
