import type { Driver } from './driver';

export interface Setting {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** Of the browser's text. */
  scale: number;
}

export function nameOf({ colorScheme, width, height, scale }: Setting): string {
  return `${colorScheme}, ${width} × ${height}, text × ${scale}`;
}

export async function setUp(
  app: Driver,
  { colorScheme, width, height, scale }: Setting,
): Promise<void> {
  await app.page.emulateMedia({ colorScheme });
  await app.page.setViewportSize({ width, height });
  await app.scaleText(scale);
}
