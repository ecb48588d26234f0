import { ListPlace } from './listPlace';

/** A phone's list of ten rows, 100 high, which has landed on the sixth. */
function landed() {
  jest.useFakeTimers();
  const rows = Array.from({ length: 10 }, (_, at) => ({
    y: 100 * at,
    height: 100,
    isHeightMeasured: at >= 4,
  }));
  let offset = 0;
  const commands: number[] = [];
  const place = new ListPlace(5);
  place.attach({
    getLayout: at => rows[at],
    getWindowSize: () => ({ width: 400, height: 300 }),
    computeVisibleIndices() {
      const startIndex = rows.findIndex(row => row.y + row.height > offset);
      return { startIndex, endIndex: startIndex + 2 };
    },
    scrollToIndex: async () => {},
    scrollToOffset: to => commands.push(to.offset),
  });
  place.onLayout();
  place.onLanded();
  jest.runAllTimers();
  commands.length = 0;
  return {
    place,
    commands,
    report: (y: number) => place.follow((offset = y)),
    measure(at: number, height: number) {
      rows.slice(at + 1).forEach(row => (row.y += height - rows[at].height));
      Object.assign(rows[at], { height, isHeightMeasured: true });
      place.onLayout();
    },
  };
}

test('a fling through unmeasured rows is not stopped by a command', () => {
  const { place, commands, report, measure } = landed();
  expect(report(250)).toBe(true);
  measure(2, 700);
  measure(1, 40);
  jest.runAllTimers();
  expect(commands).toEqual([]);
  expect(place.index).toBe(2);
});

test('a row that reflows keeps its share, whatever late events say', () => {
  const { commands, report, measure } = landed();
  report(550);
  measure(5, 200);
  measure(4, 200);
  expect(report(550)).toBe(false);
  jest.runAllTimers();
  expect(commands.pop()).toBe(700);
  expect(report(700)).toBe(false);
});

test('a finger takes over at once', () => {
  const { place, commands, report, measure } = landed();
  measure(5, 200);
  place.release();
  expect(report(690)).toBe(true);
  jest.runAllTimers();
  expect(commands).toEqual([500]);
  expect(place.index).toBe(6);
});
