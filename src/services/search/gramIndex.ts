import type { PackedGrams } from '../../utils/search/searchIndexData';
import type { Gram } from './grams';
import { HIGH_BASE, LOW_BASE, pairKey, WEIGHT_LEVELS, ZERO } from './packing';

/** The articles that hold one gram, read in place from its packed row. */
export class PostingList {
  readonly count: number;
  private readonly row: string;
  private readonly start: number;

  constructor(row: string, offset: number) {
    let at = offset;
    let high = 0;
    let digit = row.charCodeAt(at++) - ZERO;
    for (; digit >= LOW_BASE; digit = row.charCodeAt(at++) - ZERO) {
      high = high * HIGH_BASE + digit - LOW_BASE;
    }
    this.count = high * LOW_BASE + digit;
    this.row = row;
    this.start = at;
  }

  /** Positions of the articles whose own text holds the gram, ascending. */
  positionsInText(): number[] {
    return this.read(null, 0);
  }

  addWeightsTo(scores: Float64Array, factor: number): void {
    this.read(scores, factor / WEIGHT_LEVELS);
  }

  /** Search spends a third of its time in this loop, and on Hermes a call for each posting would double that. */
  private read(scores: Float64Array | null, perLevel: number): number[] {
    const { row } = this;
    const zero = ZERO;
    const lowBase = LOW_BASE;
    const inText: number[] = [];
    let found = 0;
    let at = this.start;
    let position = 0;
    let textBit = 1;
    for (let left = this.count; left > 0; left--) {
      let gap = row.charCodeAt(at++) - zero;
      if (gap >= lowBase) {
        let high = 0;
        for (; gap >= lowBase; gap = row.charCodeAt(at++) - zero)
          high = high * HIGH_BASE + gap - lowBase;
        gap += high * lowBase;
      }
      const impact = row.charCodeAt(at++) - zero;
      if ((impact & 1) !== textBit) {
        if (!scores) break;
        textBit = 0;
        position = 0;
      }
      position += gap;
      if (scores) (scores[position] as number) += (impact >> 1) * perLevel;
      else inText[found++] = position;
    }
    return inText;
  }
}

export class GramIndex {
  /** How many articles, or topics, its lists range over. */
  readonly size: number;
  private readonly rows: string[];
  private readonly unitIds = new Map<string, number>();

  constructor({ units, rows, size }: PackedGrams) {
    this.size = size;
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
