import type { SearchIndexData } from '../../utils/searchIndexData';
import type { Gram } from './grams';
import { HIGH_BASE, LOW_BASE, pairKey, WEIGHT_LEVELS, ZERO } from './packing';

/** The articles that hold one gram, read in place from its packed row. */
export class PostingList {
  readonly count: number;
  private readonly start: number;

  constructor(
    private readonly row: string,
    private at: number,
  ) {
    this.count = this.readNumber();
    this.start = this.at;
  }

  /** Positions of the articles whose own text holds the gram, ascending. */
  positionsInText(): number[] {
    const positions: number[] = [];
    let position = 0;
    this.at = this.start;
    for (let left = this.count; left > 0; left--) {
      position += this.readNumber();
      if ((this.row.charCodeAt(this.at++) - ZERO) & 1) positions.push(position);
    }
    return positions;
  }

  addWeightsTo(scores: Float64Array, factor: number): void {
    const perLevel = factor / WEIGHT_LEVELS;
    let position = 0;
    this.at = this.start;
    for (let left = this.count; left > 0; left--) {
      position += this.readNumber();
      const level = (this.row.charCodeAt(this.at++) - ZERO) >> 1;
      scores[position] = (scores[position] ?? 0) + level * perLevel;
    }
  }

  private readNumber(): number {
    let high = 0;
    let digit = this.row.charCodeAt(this.at++) - ZERO;
    while (digit >= LOW_BASE) {
      high = high * HIGH_BASE + digit - LOW_BASE;
      digit = this.row.charCodeAt(this.at++) - ZERO;
    }
    return high * LOW_BASE + digit;
  }
}

export class GramIndex {
  readonly articleCount: number;
  private readonly rows: string[];
  private readonly unitIds = new Map<string, number>();

  constructor({ units, rows, searchTerms }: SearchIndexData) {
    this.articleCount = searchTerms.length;
    this.rows = rows;
    units.split(' ').forEach((unit, id) => this.unitIds.set(unit, id));
  }

  list({ first, second }: Gram): PostingList | undefined {
    const row = this.rows[this.unitIds.get(first) ?? -1];
    if (row === undefined) return undefined;
    if (second === '') return new PostingList(row, 0);
    const secondId = this.unitIds.get(second);
    if (secondId === undefined) return undefined;
    const key = pairKey(secondId);
    const at = row.indexOf(key);
    return at < 0 ? undefined : new PostingList(row, at + key.length);
  }
}
