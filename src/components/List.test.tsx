import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { scrollEvent } from '../../testing/scrollEvent';
import { List } from './List';
import type { ListHandle } from './List';
import { PlacedText } from './place/PlacedText';

// These run as a phone: it reports lines through `onTextLayout`, and its scroll events come late.

/** Under Jest, FlashList measures every row so. */
const ROW_HEIGHT = 100;
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const list = createRef<ListHandle>();

const rows = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, at) => ({
    key: `row ${from + at}`,
    kind: 'row',
  }));

const listOf = (data, props = {}) => (
  <List
    ref={list}
    testID="list"
    data={data}
    renderRow={({ key }) => <PlacedText>{key}</PlacedText>}
    {...props}
  />
);

const wait = () => act(() => jest.advanceTimersByTimeAsync(400));
const report = (y: number) =>
  fireEvent.scroll(screen.getByTestId('list'), scrollEvent(y));
const anchor = () =>
  StyleSheet.flatten(screen.getByTestId('anchor').props.style);

function breakLines(row: string, lengths: number[], height: number) {
  const lines = lengths.map((length, at) => ({
    text: '字'.repeat(length),
    y: at * height,
    height,
  }));
  fireEvent(screen.getByText(row), 'textLayout', { nativeEvent: { lines } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the place is a character, wherever its line has moved to', async () => {
  render(listOf(rows(0, 30)));
  await wait();
  breakLines('row 2', [20, 20, 5], 20);
  report(2 * ROW_HEIGHT + 20);
  expect(list.current!.place()).toMatchObject({ row: 'row 2', character: 20 });

  breakLines('row 2', [4, 7, 8, 8, 18], 15);
  expect(anchor().top).toBe(3 * 15 - 20);
});

test('past 1,000,000 points, growth above moves an anchor that is still in reach, and sends no command', async () => {
  render(listOf(rows(1, 12000), { start: { row: 'row 11000' } }));
  await wait();
  const { y } = scrollTo.mock.lastCall[0];
  expect(y).toBeGreaterThan(1e6);
  report(y);
  report(y + 30);
  const [before, sent] = [anchor().top, scrollTo.mock.calls.length];

  screen.rerender(listOf(rows(0, 12000)));
  await wait();
  expect(anchor().top - before).toBe(ROW_HEIGHT);
  expect(scrollTo.mock.calls).toHaveLength(sent);
  const [first] = screen.getByTestId('list').findAllByType('View').slice(1);
  expect(first.props.testID).toBe('anchor');
  expect(anchor()).toMatchObject({ position: 'absolute', bottom: 0 });
});

test('an event from before a landing is answered with the command again, until a drag begins', async () => {
  const onMove = jest.fn();
  render(listOf(rows(0, 100), { start: { row: 'row 50' }, onMove }));
  const { y } = scrollTo.mock.lastCall[0];
  jest.clearAllMocks();
  report(700);
  expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(y / 2);
  expect(onMove).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('list'), 'scrollBeginDrag');
  report(scrollTo.mock.lastCall[0].y + ROW_HEIGHT);
  expect(onMove.mock.lastCall[0].row).toBe('row 51');
});

test('at the top it stays there, so that a row added above shows', async () => {
  render(listOf(rows(1, 30)));
  await wait();
  screen.rerender(listOf(rows(0, 30)));
  await wait();
  expect(anchor().top).toBe(0);
  expect(scrollTo.mock.calls).toEqual([]);
});

test('a late layout of a row that is gone throws nothing', async () => {
  render(listOf(rows(0, 30)));
  await wait();
  let cell = screen.getByText('row 5');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;
  screen.rerender(listOf(rows(0, 2)));
  const layout = { width: 400, height: 50 };
  expect(() => act(() => onLayout({ nativeEvent: { layout } }))).not.toThrow();
});

test('a far row is drawn before the first paint, in a few passes', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="list" onRender={onRender}>
      {listOf(rows(0, 2000), { start: { row: 'row 1200' } })}
    </Profiler>,
  );
  expect(screen.getByText('row 1200')).toBeOnTheScreen();
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(8);
});
