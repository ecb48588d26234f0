export interface Translation {
  everyday: string;
  statutory: string[];
}

/** The table from everyday words to the statutes' words. */
export class WordTable {
  private readonly lines = new Map<string, string>();
  private longest = 0;

  constructor(packed: string) {
    packed.split('\n').forEach(line => {
      const length = line.indexOf(' ');
      this.lines.set(line.slice(0, length), line.slice(length + 1));
      this.longest = Math.max(this.longest, length);
    });
  }

  /** The table's words in a phrase, taking the longest at each place. */
  translate(phrase: string): Translation[] {
    const found: Translation[] = [];
    let coveredTo = 0;
    for (let start = 0; start < phrase.length; start++) {
      const limit = Math.min(phrase.length, start + this.longest);
      for (let end = limit; end > Math.max(start, coveredTo); end--) {
        const everyday = phrase.slice(start, end);
        const statutory = this.lines.get(everyday)?.split(' ');
        if (!statutory) continue;
        found.push({ everyday, statutory });
        coveredTo = end;
      }
    }
    return found;
  }
}
