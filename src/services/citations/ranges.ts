interface Range {
  first: number;
  last: number;
}

/** Gives each number of a law once, however many ranges overlap. */
export class Ranges {
  private readonly given = new Map<string, Uint8Array>();

  /** The range's numbers that were not given before, cut to the law's length. */
  unseen(law: string, { first, last }: Range, length: number): number[] {
    const given = this.given.get(law) ?? new Uint8Array(length + 1);
    const range = given.subarray(0, last + 1);
    const numbers: number[] = [];
    for (let at = first || 1; (at = range.indexOf(0, at)) > 0; at += 1)
      numbers.push(at);
    this.given.set(law, given.fill(1, first, last + 1));
    return numbers;
  }
}
