import fc from 'fast-check';
import { GramIndex } from './gramIndex';
import { packList, pairKey, WEIGHT_LEVELS } from './packing';

const SIZE = 20000;
const postings = fc
  .uniqueArray(
    fc.record({
      position: fc.nat(SIZE - 1),
      weight: fc.nat(WEIGHT_LEVELS).map(level => level / WEIGHT_LEVELS),
      inText: fc.boolean(),
    }),
    {
      selector: posting => posting.position,
      minLength: 1,
      maxLength: 200,
      size: 'max',
    },
  )
  .map(list => list.sort((a, b) => a.position - b.position));

test('posting lists read back as they were packed', () => {
  fc.assert(
    fc.property(postings, postings, (alone, paired) => {
      const row = packList(alone) + pairKey(1) + packList(paired);
      const index = new GramIndex({
        units: '甲 乙',
        rows: [row],
        searchTerms: Array(SIZE),
      });
      expect(row).toMatch(/^[ -~]+$/);
      expect(index.list({ first: '甲', second: '甲' })).toBeUndefined();
      for (const [second, expected] of [
        ['', alone],
        ['乙', paired],
      ]) {
        const list = index.list({ first: '甲', second });
        const scores = new Float64Array(SIZE);
        list.addWeightsTo(scores, WEIGHT_LEVELS);
        expect(list.count).toBe(expected.length);
        expect(list.positionsInText()).toEqual(
          expected.filter(p => p.inText).map(p => p.position),
        );
        expect(expected.map(p => scores[p.position] / WEIGHT_LEVELS)).toEqual(
          expected.map(p => p.weight),
        );
      }
    }),
    { seed: 3, numRuns: 50 },
  );
});
