import fc from 'fast-check';
import { replaceEach, scan, searchFor } from './scan';

test('replaces what a global pattern would', () => {
  const pattern = /第\d+条|甲乙?|乙丙/;
  const search = searchFor(pattern, ['第', '甲', '甲乙', '乙丙']);
  const text = fc.string({ unit: fc.constantFrom(...'第1条甲乙丙') });
  fc.assert(
    fc.property(text, it => {
      expect(replaceEach(it, search, ([match]) => `<${match}>`)).toBe(
        it.replace(RegExp(pattern, 'g'), '<$&>'),
      );
    }),
    { seed: 1 },
  );
});

test('leaves out skipped spans, and goes on from where it is told', () => {
  const starts = [];
  const visit = ({ index }, end) => {
    starts.push(index);
    return end + 1;
  };
  scan('aaaaaaaa', searchFor('a', 'a'), visit, [{ start: 3, end: 5 }]);
  expect(starts).toEqual([0, 2, 5, 7]);
});
