import { favourLikeliestField } from './boosts';

test.each([
  ['two good matches overtake a stray one', [10, 9.8, 9.5], true],
  ['many poor matches do not', [10, 9, 4, 4, 4, 4, 4, 4], false],
])('in one field, %s', (_, before, overtakes) => {
  const scores = Float64Array.from(before);
  const positions = [...before.keys()];
  favourLikeliestField(
    scores,
    positions,
    positions.map(at => Math.min(at, 1)),
  );
  expect(scores[1] > scores[0]).toBe(overtakes);
});
