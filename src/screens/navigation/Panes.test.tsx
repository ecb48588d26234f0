import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { ScreenStack } from 'react-native-screens';
import {
  expectHeading,
  labels,
  launch,
  openArticle,
  press,
  settle,
  type,
} from '../../../testing/app';
import { describeEarlierText, library } from '../../../testing/statutes';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const [law] = library.laws;
const [first, second, third] = library.articles;

function resize(window: typeof PHONE, device = window, fontScale = 1) {
  act(() =>
    Dimensions.set({
      window: { ...window, scale: 2, fontScale },
      screen: { ...device, scale: 2, fontScale },
    }),
  );
}

const hasNativeStack = () =>
  screen.UNSAFE_queryAllByType(ScreenStack).length > 0;
const pane = (side: string) => within(screen.getByTestId(`${side}-pane`));

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('a phone has the native stack and one screen, on its side too', async () => {
    resize(PHONE);
    await launch();
    await openArticle(law.shortTitle, 2);
    resize({ width: 932, height: 430 });
    expectHeading(second.label);
    expect(screen.queryByTestId('contents')).toBeNull();
    expect(hasNativeStack()).toBe(true);
  });

  test('a tablet keeps the list beside the text, and marks the open article', async () => {
    resize(TABLET);
    await launch();
    await openArticle(law.shortTitle, 1);
    await press('下一条');
    expect(labels(/当前条文/)).toEqual([
      expect.stringMatching(`^${second.label}，`),
    ]);

    await press(new RegExp(`^${first.label}，`));
    expect(
      pane('right').getByRole('heading', { name: first.label }),
    ).toBeOnTheScreen();
    fireEvent.press(pane('right').getByRole('button', { name: '返回' }));
    await settle();
    expect(
      pane('right').getByRole('button', { name: /^继续阅读/ }),
    ).toBeOnTheScreen();
    expect(pane('left').getByTestId('contents')).toBeOnTheScreen();
  });

  test('a tablet mounts nothing anew when its window or its text leaves room for one pane', async () => {
    resize(TABLET);
    await launch();
    await openArticle(law.shortTitle, 2);
    const page = screen.getByTestId('article');
    for (const narrow of [
      () => resize(PHONE, TABLET),
      () => resize(TABLET, TABLET, 2),
    ]) {
      narrow();
      expect(screen.queryByTestId('contents')).toBeNull();
      resize(TABLET);
      expect(screen.getByTestId('contents')).toBeOnTheScreen();
    }
    expect(screen.getByTestId('article') === page).toBe(true);
  });

  test('a phone that is unfolded keeps its query and its article', async () => {
    resize(PHONE);
    await launch();
    await press('搜索', 'tab');
    await type(`${law.shortTitle}第2条`);
    await press(new RegExp(`^${second.label}，`));
    await press('下一条');
    resize({ width: 841, height: 701 });
    await settle();
    expect(
      pane('left').getByDisplayValue(`${law.shortTitle}第2条`),
    ).toBeOnTheScreen();
    expectHeading(third.label);
  });
});

describeEarlierText('a comparison', () => {
  test('takes the list’s room only where it needs that for two columns', async () => {
    resize(TABLET);
    await launch();
    await press('搜索', 'tab');
    await type('担保法第19条');
    await press(/^对照新旧条文/);
    expect(screen.getByTestId('results')).toBeOnTheScreen();
    expect(screen.getAllByTestId('today')).not.toEqual([]);
    resize({ width: 820, height: 1180 });
    expect(screen.queryByTestId('results')).toBeNull();
    expect(screen.getAllByTestId('today')).not.toEqual([]);
  });
});
