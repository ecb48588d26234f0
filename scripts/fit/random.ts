/** From 0 up to 1. */
export type Random = () => number;

/** The Park–Miller generator: the same numbers for the same seed. */
export function seededRandom(seed: number): Random {
  let state = (seed % 0x7ffffffe) + 1;
  return () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
}

export function shuffled<T>(rows: readonly T[], random: Random): T[] {
  return rows
    .map(row => ({ row, key: random() }))
    .sort((a, b) => a.key - b.key)
    .map(({ row }) => row);
}
