import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';
import type { Statutes } from '../../src/utils/statute/entities';
import { findFaults, type Bundle } from './checks';

const OUTPUT_DIR = 'build/bundles';
const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}/hermesc`;

/** The two steps that Gradle and Xcode run for a release. */
function buildBundle(platform: string): Bundle {
  const output = `${OUTPUT_DIR}/${platform}`;
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.ts',
      `--bundle-output=${output}.js`,
      `--sourcemap-output=${output}.js.map`,
      `--assets-dest=${output}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', '-out', `${output}.hbc`, `${output}.js`],
    { stdio: 'inherit' },
  );
  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${output}.js.map`, 'utf8'),
  );
  return {
    sources: map.sources.map(path => relative('.', path).replaceAll('\\', '/')),
    bytecode: readFileSync(`${output}.hbc`),
  };
}

const statutes: Statutes = JSON.parse(
  readFileSync('src/db/generated/statutes.json', 'utf8'),
);
mkdirSync(OUTPUT_DIR, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.bytecode.length / 1e6).toFixed(2);
  console.log(`${OUTPUT_DIR}/${platform}.hbc: ${megabytes} MB`);
  for (const fault of findFaults(bundle, statutes)) {
    console.error(`  ${fault}`);
    process.exitCode = 1;
  }
}
