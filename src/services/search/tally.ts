/** Sums by key. */
export class Tally<Key> {
  readonly sums = new Map<Key, number>();

  add(key: Key, amount: number): void {
    this.sums.set(key, this.of(key) + amount);
  }

  of(key: Key): number {
    return this.sums.get(key) ?? 0;
  }
}
