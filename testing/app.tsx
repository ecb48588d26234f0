import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createTestEnvironment } from './environment';

type Name = string | RegExp;

/** Lets timers, writes and renders run. */
export async function settle(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

export function control(name: Name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function labels(name: Name, role = 'button'): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(element => element.props.accessibilityLabel);
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(control(name, role));
  await settle();
}

/** Starts the whole app, real navigator included, on fake timers. */
export async function start(environment = createTestEnvironment()) {
  jest.useFakeTimers();
  render(<App environment={environment} />);
  await settle();
  return environment;
}

export async function launch(environment = createTestEnvironment()) {
  await start(environment);
  if (labels('我已了解').length > 0) await press('我已了解');
  return environment;
}

export async function jumpTo(text: string) {
  fireEvent.changeText(screen.getByLabelText('条号'), text);
  await press('跳转');
}

/** From the Library. */
export async function openArticle(shortTitle: string, number: number) {
  await press(new RegExp(`^${shortTitle}，`));
  await jumpTo(String(number));
}

export async function type(query: string) {
  fireEvent.changeText(screen.getByLabelText('搜索法条'), query);
  await settle(300);
}

export async function submit(query: string) {
  const field = screen.getByLabelText('搜索法条');
  fireEvent.changeText(field, query);
  fireEvent(field, 'submitEditing');
  await settle();
}

export function expectHeading(name: Name) {
  expect(control(name, 'heading')).toBeOnTheScreen();
}

/** A node of Contents is open, whichever way the platform says so. */
export function expectExpanded(name: Name) {
  const { accessibilityState, accessibilityValue } = control(name).props;
  expect(
    accessibilityState.expanded ?? accessibilityValue.text === '已展开',
  ).toBe(true);
}

/** All of a list's rows; under Jest only the first dozen are drawn. */
export function rowsOf(testID: string) {
  return screen.UNSAFE_root.findAll(
    node => node.props.testID === testID && node.props.data,
  )[0]!.props.data;
}
