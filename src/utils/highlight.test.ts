import fc from 'fast-check';
import { library } from '../../testing/statutes';
import { findHighlights, makeSnippet } from './highlight';
import { normalize } from './normalize';
import { runsOf } from './statute/marks';

const marked = ({ text, marks }) =>
  runsOf({ start: 0, end: text.length }, marks)
    .map(({ start, end, mark }) =>
      mark ? `[${text.slice(start, end)}]` : text.slice(start, end),
    )
    .join('');
const highlight = (text, terms) =>
  marked({ text, marks: findHighlights(text, terms) });
const filler = length => '某'.repeat(length);

/** An article's text, and one to three terms cut from it. */
const textWithTerms = fc
  .tuple(
    fc.nat(library.articles.length - 1),
    fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 8 })), {
      minLength: 1,
      maxLength: 3,
    }),
  )
  .map(([position, cuts]) => {
    const { text, searchText } = library.articles[position];
    const terms = cuts.map(([start, length]) =>
      searchText.slice(start % searchText.length).slice(0, length),
    );
    return { text, terms };
  });

describe('findHighlights', () => {
  test.each([
    ['甲方，乙方。', ['乙方'], '甲方，[乙方]。'],
    ['订立合同。居住权', ['同居'], '订立合[同。居]住权'],
    ['见ＰＩＰＬ第１条', ['pipl', '1条'], '见[ＰＩＰＬ]第[１条]'],
    ['😀甲𠮷乙', ['𠮷乙'], '😀甲[𠮷乙]'],
    ['重５㎏整', ['g整'], '重５[㎏整]'],
    ['哈哈哈，好', ['哈哈', '哈'], '[哈哈哈]，好'],
    ['甲方', ['', '丙', '.*'], '甲方'],
    ['', ['甲'], ''],
  ])('in %j marks %j', (text, terms, expected) => {
    expect(highlight(text, terms)).toBe(expected);
  });

  test('spans slice back to their terms, and cover nothing else', () => {
    fc.assert(
      fc.property(textWithTerms, ({ text, terms }) => {
        const spans = findHighlights(text, terms);
        const slices = spans.map(({ start, end }) =>
          normalize(text.slice(start, end)),
        );
        for (const term of terms) {
          expect(slices.some(slice => slice.includes(term))).toBe(true);
        }
        for (const slice of slices) {
          expect(terms.some(term => slice.startsWith(term))).toBe(true);
          expect(terms.some(term => slice.endsWith(term))).toBe(true);
        }
        expect(marked({ text, marks: spans }).replace(/[[\]]/g, '')).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('makeSnippet', () => {
  test('keeps a short text whole, on one line', () => {
    expect(marked(makeSnippet('甲方：\n（一）乙方。', ['乙方']))).toBe(
      '甲方： （一）[乙方]。',
    );
  });

  test("gives the text's start when no term is found", () => {
    expect(marked(makeSnippet(`甲${filler(60)}`, ['乙'], 5))).toBe(
      '甲某某某某…',
    );
  });

  test('cuts around the match', () => {
    expect(
      marked(makeSnippet(`${filler(80)}押金${filler(80)}`, ['押金'])),
    ).toBe(`…${filler(14)}[押金]${filler(28)}…`);
  });

  test('prefers an occurrence that spans no punctuation', () => {
    const snippet = marked(
      makeSnippet(`合同。居住${filler(80)}与他人同居`, ['同居']),
    );
    expect(snippet).toMatch(/^…某+与他人\[同居\]$/);
  });

  test('shows terms that lie far apart in separate excerpts', () => {
    const snippet = marked(
      makeSnippet(`解除${filler(90)}补偿${filler(90)}`, ['补偿', '解除']),
    );
    expect(snippet).toMatch(/^\[解除\]某+…某+\[补偿\]某+…$/);
  });

  test('takes the place where the terms lie together', () => {
    const snippet = marked(
      makeSnippet(`解除${filler(90)}解除后补偿`, ['解除', '补偿']),
    );
    expect(snippet).toMatch(/^…某+\[解除\]后\[补偿\]$/);
  });

  test('highlights every term and stays short', () => {
    fc.assert(
      fc.property(textWithTerms, ({ text, terms }) => {
        const snippet = makeSnippet(text, terms);
        const lit = snippet.marks.map(({ start, end }) =>
          normalize(snippet.text.slice(start, end)),
        );
        for (const term of terms) {
          expect(lit.some(part => part.includes(term))).toBe(true);
        }
        expect(snippet.text).toMatch(/^[^\n]{1,66}$/);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
