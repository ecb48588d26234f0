import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform, StyleSheet } from 'react-native';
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

  test.each([
    [1.5, 1.5],
    [3, 1.6],
  ])("at %d times, a bar's line is %d times as high", (scale, expected) => {
    setFontScale(scale);
    render(<AppText variant="barTitle">法</AppText>, {
      wrapper: ThemeProvider,
    });
    const { style, allowFontScaling, maxFontSizeMultiplier } =
      screen.getByText('法').props;
    // What each platform's text layout does with these props.
    const cap = os === 'ios' ? maxFontSizeMultiplier : Infinity;
    const applied = allowFontScaling ? Math.min(scale, cap) : 1;
    expect(StyleSheet.flatten(style).lineHeight * applied).toBeCloseTo(
      26 * expected,
    );
  });
});
