import fc from 'fast-check';
import { read } from '../../../testing/citations';
import { library } from '../../../testing/statutes';

const hits = text => read(text).direct.map(hit => hit.articleId);
const names = law => [
  `《${law.title}》`,
  `《${law.shortTitle}》`,
  law.shortTitle,
  law.abbreviation,
];

/** Checks a text for every article. `write` takes seeded choices, and returns the text and its hits. */
function holdsForEveryArticle(seed, write) {
  const choices = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {
    seed,
    numRuns: 1,
  })[0];
  const pick = items => items[choices.next().value % items.length];
  const failures = library.articles.flatMap(article => {
    const name = pick(names(library.lawOf(article)));
    const number = pick([article.label, `第${article.number}条`]);
    const [text, expected = [article.id]] = write({
      article,
      name,
      number,
      pick,
    });
    const found = hits(text);
    return found.join() === [...new Set(expected)].join()
      ? []
      : `${text} → ${found}`;
  });
  expect(failures).toEqual([]);
}

const siblings = ({ lawId }) =>
  library.articles.filter(it => it.lawId === lawId);

function broken(text, pick) {
  const at = pick([...text].map((_, index) => index));
  return (
    text.slice(0, at) + pick(['\n', '\r\n', ' ', ' \n  ']) + text.slice(at)
  );
}

describe('the hits of every article do not change', () => {
  const VERBS =
    '根据 依照 违反了 被告未履行 应承担 故 原告援用 不构成 本案涉及 符合 类推适用 有悖于 贯彻 体现 参见 排除'.split(
      ' ',
    );

  test('with a preceding verb', () => {
    holdsForEveryArticle(1, ({ name, number, pick }) => [
      `${pick(VERBS)}${name}${number}${pick(['', '的规定', '规定的义务。'])}`,
    ]);
  });

  test('with its caption before, between or after', () => {
    holdsForEveryArticle(2, ({ article: { caption }, name, number, pick }) => [
      pick([
        `${name} ${caption} ${number}`,
        `${name}${caption}${number}`,
        `${name}（${caption}）${number}`,
        `${name}关于${caption}的${number}`,
        `${caption} ${name}${number}`,
        `${name}${number}【${caption}】`,
        `${name}${number} ${caption}`,
      ]),
    ]);
  });

  test('with a quotation before the next number', () => {
    holdsForEveryArticle(3, ({ article, name, number, pick }) => {
      const next = pick(siblings(article));
      const quoted = pick([`：“${article.text}”`, `，${article.text}`]);
      // Its own words may cite further articles by number.
      const inner = (article.references ?? [])
        .filter(it => !it.isBorrowed && article.text[it.start] === '第')
        .flatMap(({ targets = [] }) => targets.map(target => target.articleId));
      return [
        `${name}${number}规定${quoted}${next.label}规定`,
        [article.id, ...inner, next.id],
      ];
    });
  });

  test('with a line break or a space at any place', () => {
    holdsForEveryArticle(4, ({ article, name, number, pick }) => {
      const next = pick(siblings(article));
      const text = `${pick(VERBS)}${name}${number}第一款、第${next.number}条和《劳动法》第41条的规定`;
      return [broken(broken(text, pick), pick), [article.id, next.id]];
    });
  });
});

test('a provision pasted without its law is known by its words', () => {
  const lost = library.articles.filter(({ id, lawId, label, text }) => {
    const found = hits(`${label}\u3000${text}`);
    return found[0] !== id || found.some(hit => !hit.startsWith(lawId));
  });
  expect(lost.map(({ id }) => id)).toEqual([]);
});

test('a list of any articles, with their versions, gives exactly those', () => {
  const line = (law, articles) => {
    const chosen = articles.filter(({ lawId }) => lawId === law.id);
    const ranges = chosen.map(({ label, number }, at) => {
      if (chosen[at - 1]?.number !== number - 1) return `、${label}`;
      return chosen[at + 1]?.number === number + 1 ? '' : `至${label}`;
    });
    return chosen[0]
      ? `《${law.title}》（${law.versionLabel}）${ranges.join('').slice(1)}`
      : [];
  };
  const property = fc.property(
    fc.subarray([...library.articles], { minLength: 1 }),
    fc.constantFrom('\n', ' ', ''),
    (articles, lineEnd) => {
      const lines = library.laws.flatMap(law => line(law, articles));
      const text = [
        `我的收藏（${articles.length} 条）`,
        ...lines,
        '把这段文字粘贴到“搜索”，再点“全部收藏”。',
      ].join(lineEnd);
      const { direct, earlier, notices } = read(text);
      expect(direct.map(hit => hit.articleId)).toEqual(
        articles.map(({ id }) => id),
      );
      expect([...earlier, ...notices]).toEqual([]);
    },
  );
  fc.assert(property, { seed: 16, numRuns: 30 });
});
