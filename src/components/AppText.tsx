import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { scaled } from './platform/textScale';
import { STATUTE_LINE, STATUTE_SIZE } from './theme/textSize';
import { themedStyles, useTheme } from './theme/Theme';
import { BAR_TEXT_SCALE, fonts } from './theme/tokens';

interface TypeStyle {
  style: TextStyle;
  /** The scale at which it stops growing, and its size there. */
  cap?: { scale: number; style: TextStyle };
}

function typeStyle(
  size: number,
  lineHeight: number,
  face: TextStyle = {},
  maxScale?: number,
): TypeStyle {
  const { style } = StyleSheet.create({
    style: {
      ...face,
      fontSize: scaled(size, maxScale),
      lineHeight: scaled(lineHeight, maxScale),
    },
  });
  if (!maxScale) return { style };
  const largest = {
    fontSize: size * maxScale,
    lineHeight: lineHeight * maxScale,
  };
  return { style, cap: { scale: maxScale, style: largest } };
}

const SERIF: TextStyle = { fontFamily: fonts.serif };
const SERIF_BOLD: TextStyle = { fontFamily: fonts.serifBold };
const BOLD: TextStyle = { fontWeight: '700' };

export const ROW_SIZE = 15;
export const ROW_LINE = 23;
export const LABEL_LINE = 26;

/** What a variant needs on top, at a multiple of its size. */
export function enlarged(
  size: number,
  lineHeight: number,
  multiple: number,
): TextStyle | undefined {
  if (multiple === 1) return undefined;
  return {
    fontSize: scaled(size * multiple),
    lineHeight: scaled(lineHeight * multiple),
  };
}

const VARIANTS = {
  display: typeStyle(30, 42, SERIF_BOLD, BAR_TEXT_SCALE),
  title: typeStyle(24, 36, SERIF_BOLD, 2.75),
  subtitle: typeStyle(18, 28, SERIF_BOLD, 2.75),
  statute: typeStyle(STATUTE_SIZE, STATUTE_LINE, SERIF),
  statuteLabel: typeStyle(STATUTE_SIZE, LABEL_LINE, SERIF_BOLD),
  snippet: typeStyle(15, 24, SERIF),
  rowTitle: typeStyle(ROW_SIZE, ROW_LINE, BOLD),
  rowSnippet: typeStyle(14, 22, SERIF),
  strong: typeStyle(16, 24, BOLD),
  body: typeStyle(16, 24),
  label: typeStyle(14, 21, BOLD),
  small: typeStyle(14, 21),
  caption: typeStyle(13, 20),
  // Uncapped, a long path would push every article off the first screen.
  crumb: typeStyle(13, 20, {}, 2),
  badge: typeStyle(20, 28, SERIF_BOLD, 1),
  barIcon: typeStyle(18, 26, {}, 1),
  barTitle: typeStyle(18, 26, BOLD, BAR_TEXT_SCALE),
  barSnippet: typeStyle(14, 22, SERIF, BAR_TEXT_SCALE),
  barLabel: typeStyle(15, 22, {}, BAR_TEXT_SCALE),
  barChip: typeStyle(14, 21, {}, BAR_TEXT_SCALE),
  barCaption: typeStyle(12, 18, {}, BAR_TEXT_SCALE),
};

export type TextVariant = keyof typeof VARIANTS;

const useTones = themedStyles(colors => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  surface: { color: colors.surface },
}));

type Tone = keyof ReturnType<typeof useTones>;

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  tone?: Tone;
  headingLevel?: 1 | 2;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactElement {
  const tones = useTones();
  const { fontScale } = useTheme();
  const { style: type, cap } = VARIANTS[variant];
  // Android caps a font's size but not its line height, so there we scale both ourselves.
  const fixed =
    Platform.OS === 'android' && cap && fontScale > cap.scale && cap.style;
  return (
    <Text
      // Phones keep a mounted text's old measurements when the system's size changes.
      key={fontScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      allowFontScaling={!fixed}
      maxFontSizeMultiplier={cap?.scale}
      style={[type, fixed, tones[tone], style]}
      {...props}
    />
  );
}
