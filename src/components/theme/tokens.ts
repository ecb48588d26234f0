export const lightColors = {
  background: '#F7F4EE',
  surface: '#FFFDF9',
  text: '#1F1B16',
  muted: '#655E53',
  line: '#E4DED2',
  accent: '#A3281E',
  softAccent: '#F6E7E3',
  highlight: '#FBE3A1',
  scrim: 'rgba(31, 27, 22, 0.45)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#15130F',
  surface: '#201D18',
  text: '#ECE6DA',
  muted: '#A9A193',
  line: '#353027',
  accent: '#F0917F',
  softAccent: '#3A221D',
  highlight: '#5C4710',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const fonts = {
  serif: 'NotoSerifSC-Regular',
  serifBold: 'NotoSerifSC-Bold',
};

export const GUTTER = 16;
/** A card's margins and borders: how much narrower than the screen's column its inside is. */
export const CARD_INSET = 2 * (GUTTER + 1);
export const RADIUS = 14;
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 720;
/** The width at which old and new wording fit side by side, at the usual text size. */
export const TWO_COLUMNS_FROM = 600;
export const MOTION_MS = 180;

/** Text in fixed bars grows only this much, or the bars would leave no room for the law. */
export const BAR_TEXT_SCALE = 1.6;

export const column = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
} as const;

/** For a text that a screen reader finds and the eye does not. */
export const SPOKEN_ONLY = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
} as const;
