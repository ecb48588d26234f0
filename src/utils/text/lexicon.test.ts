import fc from 'fast-check';
import { packLexicon, wordsAt, wordsIn } from './lexicon';

test('a packed lexicon finds what a scan of its words does', () => {
  const unit = fc.constantFrom(...'ab 商标\n');
  const words = fc.uniqueArray(
    fc.string({ unit, minLength: 2, maxLength: 4 }),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(words, fc.string({ unit }), (known, text) => {
      const lexicon = packLexicon(
        new Map(known.map((word, at) => [word, `${at}`])),
      );
      for (let start = 0; start < text.length; start++) {
        const expected = known
          .filter(word => text.startsWith(word, start))
          .sort((a, b) => b.length - a.length)
          .map(word => ({
            start,
            end: start + word.length,
            value: `${known.indexOf(word)}`,
          }));
        expect(wordsAt(lexicon, text, start)).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});

test('a word without a value hides the words that start inside it', () => {
  const lexicon = packLexicon(
    new Map(Object.entries({ 税: '1', 保险: '2', 保险箱: '' })),
  );
  expect(wordsIn(lexicon, '保险箱的保险和税')).toEqual([
    { start: 4, end: 6, value: '2' },
    { start: 7, end: 8, value: '1' },
  ]);
});
