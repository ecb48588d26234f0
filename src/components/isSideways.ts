/** Whether a drag has so far stayed within 34° of level. */
export function isSideways(across: number, down: number): boolean {
  'worklet';
  return Math.abs(across) > 1.5 * Math.abs(down);
}
