// Prints the table of search quality in docs/search.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { type Engine, engines } from './engines';
import { readSet, type Row } from './sets';

/** A row passes when an expected article is among the first `depth` on screen. */
const COLUMNS = [
  { set: 'questions', depth: 3 },
  { set: 'questions', depth: 10 },
  { set: 'stories', depth: 10 },
  { set: 'keywords', depth: 2 },
  { set: 'everyday', depth: 5 },
];

function passingShare(engine: Engine, rows: Row[], depth: number): string {
  const passing = rows.filter(row =>
    engine(row)
      .slice(0, depth)
      .some(id => row.expected.includes(id)),
  );
  return (passing.length / rows.length).toFixed(3);
}

function printRow(cells: string[]): void {
  console.log(`| ${cells.join(' | ')} |`);
}

function main(): void {
  const [dir] = parseArgs({ allowPositionals: true }).positionals;
  if (!dir) throw new Error('Usage: npm run quality -- FOLDER_OF_QUERY_SETS');
  const columns = COLUMNS.map(column => ({
    ...column,
    ...readSet(dir, column.set),
  }));
  const [statutes, index] = ['statutes', 'search-index'].map(name =>
    JSON.parse(readFileSync(`src/db/generated/${name}.json`, 'utf8')),
  );

  printRow([
    'Tuning / held out',
    ...columns.map(({ set, depth }) => `${set}, first ${depth}`),
  ]);
  printRow(Array(columns.length + 1).fill('---'));
  printRow([
    'Rows',
    ...columns.map(
      ({ tuning, heldOut }) => `${tuning.length} / ${heldOut.length}`,
    ),
  ]);
  for (const [name, engine] of Object.entries(
    engines(statutes, index, 'content'),
  )) {
    const cells = columns.map(({ tuning, heldOut, depth }) =>
      [tuning, heldOut]
        .map(rows => passingShare(engine, rows, depth))
        .join(' / '),
    );
    printRow([name, ...cells]);
  }
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
