// Prints the tables of search quality in docs/search.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { type Engine, engines, ours, type Screen } from './engines';
import { readSet, type Row } from './sets';

interface Check {
  set: string;
  label: string;
  passes(screen: Screen, row: Row): boolean;
}

const amongFirst = (set: string, depth: number): Check => ({
  set,
  label: `first ${depth}`,
  passes: ({ ids }, { expected }) =>
    ids.slice(0, depth).some(id => expected.includes(id)),
});

const namesTheLaw = (set: string): Check => ({
  set,
  label: 'law named',
  passes: ({ elsewhere }, { expected }) =>
    elsewhere.some(title => expected.includes(title)),
});

const RANKING_CHECKS = [
  amongFirst('questions', 3),
  amongFirst('questions', 10),
  amongFirst('stories', 10),
  amongFirst('keywords', 2),
  amongFirst('everyday', 5),
];

const OTHER_CHECKS: Check[] = [
  namesTheLaw('elsewhere'),
  namesTheLaw('topics'),
  {
    set: 'questions',
    label: 'not sent away',
    passes: ({ ids, elsewhere }) =>
      ids.length > 0 &&
      elsewhere.every(title => title.startsWith('最高人民法院')),
  },
  amongFirst('spelling', 3),
  {
    set: 'nonsense',
    label: 'no article',
    passes: ({ ids }) => ids.length === 0,
  },
];

function printRow(cells: string[]): void {
  console.log(`| ${cells.join(' | ')} |`);
}

function printTable(
  columns: (Check & { parts: Row[][] })[],
  contenders: Record<string, Engine>,
): void {
  printRow([
    'Tuning / held out',
    ...columns.map(({ set, label }) => `${set}, ${label}`),
  ]);
  printRow(Array(columns.length + 1).fill('---'));
  printRow([
    'Rows',
    ...columns.map(({ parts }) => parts.map(rows => rows.length).join(' / ')),
  ]);
  for (const [name, engine] of Object.entries(contenders)) {
    const cells = columns.map(({ parts, passes }) =>
      parts
        .map(
          rows =>
            rows.filter(row => passes(engine(row), row)).length / rows.length,
        )
        .map(share => share.toFixed(3))
        .join(' / '),
    );
    printRow([name, ...cells]);
  }
  console.log();
}

function main(): void {
  const [dir] = parseArgs({ allowPositionals: true }).positionals;
  if (!dir) throw new Error('Usage: npm run quality -- FOLDER_OF_QUERY_SETS');
  const [ranking = [], others = []] = [RANKING_CHECKS, OTHER_CHECKS].map(
    checks =>
      checks.map(check => ({ ...check, parts: readSet(dir, check.set) })),
  );
  const [statutes, index] = ['statutes', 'search-index'].map(name =>
    JSON.parse(readFileSync(`src/db/generated/${name}.json`, 'utf8')),
  );
  printTable(ranking, engines(statutes, index, 'content'));
  printTable(others, { 'As shipped': ours(statutes, index) });
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
