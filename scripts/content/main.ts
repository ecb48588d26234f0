import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { fontCharacters } from './characters';
import { chooseSource } from './chooseSource';
import { codeDigest, fileDigest, folderDigest, makeIfStale } from './upToDate';

// npm runs scripts in the project's root.
const CONTENT_DIR = 'content';
const OUTPUT_DIR = 'src/db/generated';

// Standard output stays empty for `npm run query`, which runs this first.
const log = console.error;

function readOutput<T>(name: string): T {
  return JSON.parse(readFileSync(join(OUTPUT_DIR, name), 'utf8'));
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { 'allow-sample': { type: 'boolean', default: false } },
  });
  const source = await chooseSource({
    contentDir: CONTENT_DIR,
    statuteDir: process.env.STATUTE_DIR,
    defaultStatuteDir: '../shared/statutes/text',
    cacheDir: '.cache/statutes',
    allowSample: flags['allow-sample'] && !process.env.CI,
    requireEarlierText: Boolean(process.env.CI),
    log,
  });
  const packages = fileDigest('package-lock.json');

  // The builders are imported late: loading them takes longer than the whole up-to-date check.
  const dataCode = await codeDigest(join(__dirname, 'dataAssets.ts'));
  const dataInputs = [source, folderDigest(CONTENT_DIR), dataCode, packages];
  await makeIfStale(
    { dir: OUTPUT_DIR, name: 'data', inputs: dataInputs },
    async () => {
      log('Building the statutes and their search index');
      const { buildDataAssets } = await import('./dataAssets');
      return buildDataAssets(source, CONTENT_DIR);
    },
  );

  const characters = fontCharacters(
    readOutput('statutes.json'),
    readOutput('earlier-texts.json'),
  );
  const fontCode = await codeDigest(join(__dirname, 'fonts.ts'));
  await makeIfStale(
    {
      dir: OUTPUT_DIR,
      name: 'fonts',
      inputs: [characters, fontCode, packages],
    },
    async () => {
      log('Cutting the fonts');
      const { buildFonts } = await import('./fonts');
      return buildFonts(characters);
    },
  );
}

main().catch((error: Error) => {
  log(error.message);
  process.exitCode = 1;
});
