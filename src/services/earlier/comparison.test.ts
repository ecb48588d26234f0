import {
  describeEarlierText,
  earlierTexts,
  library,
} from '../../../testing/statutes';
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

function draw(earlierText: string, ...todayTexts: string[]) {
  const { earlier, today } = compare(earlierText, todayTexts);
  return [earlier, ...today].map(drawn);
}

const LADDER = '点灯人应当携带梯子。';
const ROOSTER = '公鸡打鸣时熄灭星灯。';
const WAX = '蜡油滴在云上须擦净。';

test('replaces a number as a whole', () => {
  expect(draw('试用期为二十个夜晚。', '试用期为三十个夜晚。')[1]).toBe(
    '试用期为[-二十][+三十]个夜晚。',
  );
});

test('does not cut a rewording at a character shared by chance', () => {
  expect(
    draw('点灯人应当随身携带小木梯。', '点灯人应当随身携带长木杆。')[1],
  ).toBe('点灯人应当随身携带[-小木梯][+长木杆]。');
});

test.each([
  ['moved', `${LADDER}\n${ROOSTER}`, [`${ROOSTER}\n${LADDER}`]],
  ['split', LADDER + ROOSTER, [`${LADDER}\n${ROOSTER}`]],
  ['merged', `${LADDER}\n${ROOSTER}`, [LADDER + ROOSTER]],
  ['shared between two articles', LADDER + ROOSTER, [ROOSTER, LADDER]],
])('paragraphs that were only %s have no marks', (_, before, after) => {
  expect(draw(before, ...after)).toEqual([before, ...after]);
  expect(compare(before, after).today[0]!.isRewritten).toBe(false);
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
  expect(compare(before, [LADDER, ROOSTER]).today).toMatchObject([
    { isRewritten: false },
    { isRewritten: true },
  ]);
});

test('an article without a successor is plain', () => {
  expect(draw(WAX)).toEqual([WAX]);
});

describeEarlierText('the real laws', () => {
  test('担保法 19 against 686 shows the reversal', () => {
    const [, today] = draw(
      earlierTexts['guarantee-1995']![18]!,
      library.article('civil-code-686')!.text,
    );
    expect(today).toContain('按照[-连带责任][+一般]保证');
  });

  test('every comparison gives back both texts exactly', () => {
    const sentencesOf = (text: string) =>
      text.replace(/^（.+?）/gm, '').match(/[^。；\n]+[。；]?/g) ?? [];
    const charactersOf = (texts: string[]) =>
      [...texts.join('')].sort().join('');

    for (const law of library.meta.earlierLaws) {
      earlierTexts[law.id]!.forEach((before, at) => {
        const after = successorsOf(library, law, at + 1).map(
          ({ text }) => text,
        );
        const { earlier, today } = compare(before, after);
        expect(without('added', earlier)).toBe(before);
        expect(today.map(text => without('removed', text))).toEqual(after);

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
