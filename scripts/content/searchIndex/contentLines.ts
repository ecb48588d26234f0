import { readFileSync } from 'node:fs';

export interface ContentLine {
  /** The entries of each column. */
  columns: string[][];
  /** Throws an error that starts with this line's file and number. */
  fail(problem: string): never;
}

/** Reads lines of columns split by "|", with entries split by "；". Blank lines and # comments are skipped. */
export function readContentLines(file: string, format: string): ContentLine[] {
  const columnCount = format.split('|').length;
  return readFileSync(file, 'utf8')
    .split(/\r\n|\r|\n/)
    .flatMap((raw, at) => {
      const line = raw.trim();
      if (line === '' || line.startsWith('#')) return [];
      const fail = (problem: string): never => {
        throw new Error(`${file}:${at + 1}: ${problem}`);
      };
      if (line.includes('\ufffd')) fail('the file is not saved as UTF-8');
      const columns = line.split(/[|｜]/).map(column =>
        column
          .split(/[；;]/)
          .map(entry => entry.trim())
          .filter(entry => entry !== ''),
      );
      if (columns.length !== columnCount || columns.some(c => c.length === 0)) {
        fail(`expected "${format}" with no column empty`);
      }
      return [{ columns, fail }];
    });
}
