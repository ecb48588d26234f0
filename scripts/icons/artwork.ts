import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { lightColors } from '../../src/components/theme/tokens';

interface Shape {
  path: string;
  color: string;
}

/** Android's adaptive canvas. Launchers show its middle 72 units, and never cut a circle of 66. */
const CANVAS = 108;

/** How much of the canvas an icon shows. A maskable web icon may be cut to a circle of 80%. */
const FRAMES = {
  rounded: { size: 72, radius: 16 },
  square: { size: 72, radius: 0 },
  maskable: { size: 82, radius: 0 },
};

const FONT = '@expo-google-fonts/noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf';

/** The outline of 法, fitted to a square. */
function character(size: number, centreY: number): string {
  const font = create(readFileSync(require.resolve(FONT))) as Font;
  const { path, bbox } = font.glyphForCodePoint('法'.charCodeAt(0));
  const scale = size / Math.max(bbox.width, bbox.height);
  return path
    .translate(-(bbox.minX + bbox.maxX) / 2, -(bbox.minY + bbox.maxY) / 2)
    .scale(scale, -scale)
    .translate(CANVAS / 2, centreY)
    .toSVG();
}

const BOOKMARK =
  'M40 29H68Q72 29 72 33V78.5Q72 81 69.7 79.9L54 72L38.3 79.9Q36 81 36 78.5V33Q36 29 40 29Z';

export const background: Shape[] = [
  { path: `M0 0H${CANVAS}V${CANVAS}H0Z`, color: lightColors.accent },
];
export const foreground: Shape[] = [
  { path: BOOKMARK, color: lightColors.background },
  { path: character(27, 50), color: lightColors.accent },
];
/** Themed launchers keep only the silhouette. */
export const monochrome: Shape[] = [
  { path: character(40, CANVAS / 2), color: '#000000' },
];

export function toSvg(frame: keyof typeof FRAMES): string {
  const { size, radius } = FRAMES[frame];
  const inset = (CANVAS - size) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${inset} ${inset} ${size} ${size}">`,
    `<rect x="${inset}" y="${inset}" width="${size}" height="${size}" rx="${radius}" fill="${lightColors.accent}"/>`,
    ...foreground.map(
      ({ path, color }) => `<path fill="${color}" d="${path}"/>`,
    ),
    '</svg>\n',
  ].join('');
}

export function toVectorDrawable(shapes: Shape[]): string {
  return [
    '<!-- Made by `npm run icons`. -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${CANVAS}dp" android:height="${CANVAS}dp"`,
    `    android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">`,
    ...shapes.map(
      ({ path, color }) =>
        `    <path android:fillColor="${color}" android:pathData="${path}" />`,
    ),
    '</vector>\n',
  ].join('\n');
}
