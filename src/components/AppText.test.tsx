import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';
import { AppText } from './AppText';
import { ThemeProvider } from './theme/Theme';

const setFontScale = (fontScale: number) =>
  act(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }),
  );

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    setFontScale(1);
  });

  test("text is mounted anew when the system's size changes", () => {
    const ref = createRef();
    render(<AppText ref={ref}>法</AppText>, { wrapper: ThemeProvider });
    const first = ref.current;
    setFontScale(1);
    expect(ref.current === first).toBe(true);
    setFontScale(2);
    expect(ref.current === first).toBe(false);
  });
});

test("past its cap, Android is given a bar's sizes and scales neither, since it would not cap the line height", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setFontScale(3);
  render(<AppText variant="barTitle">法</AppText>, { wrapper: ThemeProvider });
  expect(screen.getByText('法')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('法')).toHaveStyle({
    fontSize: 18 * 1.6,
    lineHeight: 26 * 1.6,
  });
});
