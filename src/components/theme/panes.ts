import { BAR_TEXT_SCALE } from './tokens';

export const RAIL_WIDTH = 72;

// At the usual text size. The least widths are those of small phones.
const LIST = { least: 300, most: 400, share: 0.36 };
const LEAST_TEXT_WIDTH = 360;
/** More than any phone has on its side. */
const LEAST_HEIGHT = 480;

/** The list is on the left, and the text on the right. */
export type Side = 'left' | 'right' | 'both';
export type PaneWidths = Record<Side, number>;

/** Absent where the window has room for one screen only. */
export function paneWidthsIn(
  width: number,
  height: number,
  fontScale: number,
): PaneWidths | undefined {
  const scale = Math.max(fontScale, 1);
  const room = width - RAIL_WIDTH;
  const list = Math.round(
    Math.min(
      Math.max(LIST.share * room, LIST.least * scale),
      LIST.most * scale,
    ),
  );
  const fits =
    room - list >= LEAST_TEXT_WIDTH * scale &&
    height >= LEAST_HEIGHT * Math.min(scale, BAR_TEXT_SCALE);
  return fits ? { left: list, right: room - list, both: room } : undefined;
}
