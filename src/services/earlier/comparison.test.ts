import {
  describeEarlierText,
  earlierTexts,
  library,
} from '../../../testing/statutes';
import bundledWords from '../../db/generated/words.json';
import { packLexicon } from '../../utils/text/lexicon';
import { runsOf, type MarkedText } from '../../utils/statute/marks';
import { compare } from './comparison';
import { successorsOf } from './succession';

function piecesOf({ text, marks }: MarkedText) {
  return runsOf({ start: 0, end: text.length }, marks).map(run => ({
    words: text.slice(run.start, run.end),
    kind: run.mark?.kind,
  }));
}

const drawn = (marked: MarkedText) =>
  piecesOf(marked)
    .map(({ words, kind }) =>
      kind ? `[${kind === 'added' ? '+' : '-'}${words}]` : words,
    )
    .join('');

const without = (left: string, marked: MarkedText) =>
  piecesOf(marked)
    .map(({ words, kind }) => (kind === left ? '' : words))
    .join('');

const WORDS = packLexicon(
  new Map(
    '点灯人 点灯 应当 随身 携带 木梯 木杆 梯子 星灯 公鸡 打鸣 熄灭 灯油 油灯'
      .split(' ')
      .map(word => [word, '']),
  ),
);

function draw(earlierText: string, ...todayTexts: string[]) {
  const { earlier, today } = compare(earlierText, todayTexts, WORDS);
  return [earlier, ...today].map(drawn);
}

const rowsOf = (before: string, after: string[], words = WORDS) =>
  compare(before, after, words).today.map(({ rows }) =>
    rows.map(row => `${drawn(row.earlier)} | ${drawn(row.today)}`),
  );

const LADDER = '点灯人应当携带梯子。';
const ROOSTER = '公鸡打鸣时熄灭星灯。';
const WAX = '蜡油滴在云上须擦净。';

test('replaces a number as a whole', () => {
  expect(draw('试用期为二十个夜晚。', '试用期为三十个夜晚。')[1]).toBe(
    '试用期为[-二十][+三十]个夜晚。',
  );
});

test('replaces a word as a whole', () => {
  expect(draw('点灯人应当随身携带木梯。', '点灯人应当随身携带木杆。')[1]).toBe(
    '点灯人应当随身携带[-木梯][+木杆]。',
  );
});

test('does not cut a rewording at a word shared by chance', () => {
  expect(
    draw('点灯人应当随身携带木梯和灯油。', '点灯人应当随身携带油灯和木杆。')[1],
  ).toBe('点灯人应当随身携带[-木梯和灯油][+油灯和木杆]。');
});

test.each([
  ['moved', `${LADDER}\n${ROOSTER}`, [`${ROOSTER}\n${LADDER}`]],
  ['split', LADDER + ROOSTER, [`${LADDER}\n${ROOSTER}`]],
  ['merged', `${LADDER}\n${ROOSTER}`, [LADDER + ROOSTER]],
  ['shared between two articles', LADDER + ROOSTER, [ROOSTER, LADDER]],
])('paragraphs that were only %s have no marks', (_, before, after) => {
  expect(draw(before, ...after)).toEqual([before, ...after]);
  expect(compare(before, after, WORDS).today[0]!.isRewritten).toBe(false);
});

test('marks a dropped item in the old text and a new one in today’s, but no renumbering', () => {
  expect(
    draw(`（一）${WAX}\n（二）${LADDER}`, `（一）${LADDER}\n（二）${ROOSTER}`),
  ).toEqual([
    `（一）[-${WAX}]\n（二）${LADDER}`,
    `（一）${LADDER}\n[+（二）${ROOSTER}]`,
  ]);
});

test('a rewritten article is plain, and what may have gone into it is not struck out', () => {
  const before = `${LADDER}\n${WAX}`;
  expect(draw(before, LADDER, ROOSTER)).toEqual([before, LADDER, ROOSTER]);
  expect(compare(before, [LADDER, ROOSTER], WORDS).today).toMatchObject([
    { isRewritten: false },
    { isRewritten: true },
  ]);
});

test('an article without a successor is plain', () => {
  expect(draw(WAX)).toEqual([WAX]);
});

test('an item that stands as it was takes in no item that was dropped', () => {
  const kept = '审议点灯人携带的梯子；';
  expect(
    draw(`（一）审议点灯人携带的灯油；\n（二）${kept}`, `（一）${kept}`),
  ).toEqual([
    `（一）[-审议点灯人携带的灯油；]\n（二）${kept}`,
    `（一）${kept}`,
  ]);
});

describe('side by side', () => {
  test('each side holds its own words, and a new or dropped paragraph faces nothing', () => {
    expect(
      rowsOf(`${WAX}\n点灯人应当随身携带木梯。`, [
        `点灯人应当随身携带木杆。\n${ROOSTER}`,
      ]),
    ).toEqual([
      [
        `[-${WAX}] | `,
        '点灯人应当随身携带[-木梯]。 | 点灯人应当随身携带[+木杆]。',
        ` | [+${ROOSTER}]`,
      ],
    ]);
  });

  test('merged paragraphs share a row, and each article has its own', () => {
    expect(
      rowsOf(`${LADDER}\n${ROOSTER}\n${WAX}`, [LADDER + ROOSTER, WAX]),
    ).toEqual([
      [`${LADDER}\n${ROOSTER} | ${LADDER}${ROOSTER}`],
      [`${WAX} | ${WAX}`],
    ]);
  });
});

describeEarlierText('the real laws', () => {
  const real = (lawId: string, number: number, articleId: string) =>
    rowsOf(
      earlierTexts[lawId]![number - 1]!,
      [library.article(articleId)!.text],
      bundledWords,
    )[0]!;

  test('担保法 19 against 686 shows the reversal', () => {
    expect(real('guarantee-1995', 19, 'civil-code-686')[1]).toMatch(
      /按照\[-连带责任\]保证.* \| .*按照\[\+一般\]保证/,
    );
  });

  test('公司法 71 against 84 leaves 股权 whole, in three rows', () => {
    const rows = real('company-2018', 71, 'company-84');
    expect(rows).toHaveLength(3);
    expect(rows[1]).toContain('应当[+将股权转让的数量');
  });

  test('no change cuts a common term', () => {
    const terms = /股权|股东会|当事人|债权人|抵押权|人民法院|应当|或者|注销/g;
    const cut = library.meta.earlierLaws.flatMap(law =>
      (earlierTexts[law.id] ?? []).flatMap((before, at) =>
        compare(
          before,
          successorsOf(library, law, at + 1).map(({ text }) => text),
          bundledWords,
        )
          .today.flatMap(({ rows }) =>
            rows.flatMap(row => [row.earlier, row.today]),
          )
          .filter(({ text, marks }) =>
            [...text.matchAll(terms)].some(({ 0: term, index }) =>
              marks
                .flatMap(({ start, end }) => [start, end])
                .some(edge => edge > index && edge < index + term.length),
            ),
          )
          .map(drawn),
      ),
    );
    expect(cut).toEqual([]);
  });

  test('every comparison gives back both texts exactly', () => {
    const sentencesOf = (text: string) =>
      text.replace(/^（.+?）/gm, '').match(/[^。；\n]+[。；]?/g) ?? [];
    const charactersOf = (texts: string[]) =>
      [...texts.join('')].sort().join('');

    for (const law of library.meta.earlierLaws) {
      earlierTexts[law.id]?.forEach((before, at) => {
        const after = successorsOf(library, law, at + 1).map(
          ({ text }) => text,
        );
        const { earlier, today } = compare(before, after, bundledWords);
        expect(without('added', earlier)).toBe(before);
        expect(today.map(text => without('removed', text))).toEqual(after);

        const read = (sides: MarkedText[]) =>
          sides
            .map(({ text }) => text)
            .filter(Boolean)
            .join('\n');
        expect(
          today.map(({ rows }) => read(rows.map(row => row.today))),
        ).toEqual(after);
        if (after.length > 0) {
          expect(
            read(today.flatMap(({ rows }) => rows.map(row => row.earlier))),
          ).toBe(before);
        }

        // What today's texts show as kept or removed is whole earlier sentences, each once.
        const shown = today
          .filter(text => !text.isRewritten)
          .flatMap(text => sentencesOf(without('added', text)));
        const unstruck = sentencesOf(without('removed', earlier));
        const invented = [...unstruck]
          .sort((a, b) => b.length - a.length)
          .reduce(
            (rest, sentence) => rest.replace(sentence, ''),
            shown.join(''),
          );
        expect(invented).toBe('');
        if (after.length > 0 && today.every(text => !text.isRewritten)) {
          expect(charactersOf(shown)).toBe(charactersOf(unstruck));
        }
      });
    }
  });
});
