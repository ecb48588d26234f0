import { library } from '../../../testing/statutes';
import { pinpointLabel, splitParts } from './articleParts';

const labels = text =>
  splitParts(text).map((part, _, parts) => pinpointLabel(part, parts));

test('an item belongs to the paragraph before it', () => {
  expect(
    splitParts('甲。\n乙：\n（一）丙；\n（十一）丁。\n戊（一）。'),
  ).toEqual([
    { start: 0, end: 2, paragraph: 1, item: null, marker: '' },
    { start: 3, end: 5, paragraph: 2, item: null, marker: '' },
    { start: 6, end: 11, paragraph: 2, item: 1, marker: '（一）' },
    { start: 12, end: 18, paragraph: 2, item: 11, marker: '（十一）' },
    { start: 19, end: 24, paragraph: 3, item: null, marker: '' },
  ]);
});

test('the 款 is named only in an article of several', () => {
  expect(labels('甲：\n（一）乙。')).toEqual(['', '第一项']);
  expect(labels('甲：\n（一）乙。\n丙。')).toEqual([
    '第一款',
    '第一款第一项',
    '第二款',
  ]);
});

test("every article's parts join back to its text, and each has a label of its own", () => {
  for (const { text } of library.articles) {
    const lines = splitParts(text).map(({ start, end }) =>
      text.slice(start, end),
    );
    expect(lines.join('\n')).toBe(text);
    expect(new Set(labels(text)).size).toBe(lines.length);
  }
});
