import fc from 'fast-check';
import { library } from '../../../testing/statutes';
import { findHighlights } from './highlight';
import { normalize } from './normalize';
import { makeSnippet } from './snippet';
import { runsOf } from '../statute/marks';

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
  const snippet = (text, terms, length = 20) =>
    marked(makeSnippet(text, terms, length));
  const long = `${filler(30)}，`;

  test('keeps a short text whole, on one line', () => {
    expect(snippet('甲方：\n（一）乙方。', ['乙方'])).toBe(
      '甲方： （一）[乙方]。',
    );
  });

  test("gives the text's first clauses when no term is found", () => {
    expect(snippet(`甲方付款，乙方交货，${long}完。`, ['丙'], 12)).toBe(
      '甲方付款，乙方交货…',
    );
  });

  test('starts at the sentence, and shows what follows from the match', () => {
    expect(
      snippet(`${long}完。租期届满，收了押金的，应当退还。${long}`, ['押金']),
    ).toBe('…租期届满，收了[押金]的，应当退还。…');
  });

  test('keeps the clause that opens a long sentence, where its subject is', () => {
    expect(snippet(`出租人违约的，${long}退还押金。`, ['押金'])).toBe(
      '出租人违约的…退还[押金]。',
    );
  });

  test('prefers the rule to its exception, though the terms lie closer there', () => {
    const text = `提前三十日以书面形式通知。${long}试用的提前三日通知。`;
    expect(snippet(text, ['提前', '通知'])).toBe(
      '[提前]三十日以书面形式[通知]。…',
    );
  });

  test('prefers an occurrence that spans no punctuation', () => {
    expect(snippet(`合同。居住${long}完。与他人同居。`, ['同居'])).toBe(
      '…与他人[同居]。',
    );
  });

  test('takes the sentence that holds most terms', () => {
    expect(snippet(`解除${long}完。解除后补偿。`, ['解除', '补偿'])).toBe(
      '…[解除]后[补偿]。',
    );
  });

  test('highlights every term, and cuts no clause', () => {
    const clausesOf = text => text.split(/[，；。：\n …]+/).filter(Boolean);
    fc.assert(
      fc.property(textWithTerms, ({ text, terms }) => {
        const made = makeSnippet(text, terms);
        const lit = made.marks.map(({ start, end }) =>
          normalize(made.text.slice(start, end)),
        );
        for (const term of terms) {
          expect(lit.some(part => part.includes(term))).toBe(true);
        }
        expect(clausesOf(text)).toEqual(
          expect.arrayContaining(clausesOf(made.text)),
        );
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
