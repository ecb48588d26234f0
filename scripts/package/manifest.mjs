// The tarball holds the built app, so its package.json must not make npm fetch the app's libraries.
// npm packs that file as it is on disk: `trim` runs before packing, and `restore` after.
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';

const MANIFEST = 'package.json';
const WHOLE = '.cache/package.whole.json';

if (process.argv[2] === 'trim') {
  const manifest = JSON.parse(readFileSync(MANIFEST, 'utf8'));
  if (!manifest.devDependencies) {
    throw new Error('package.json is trimmed already: run "npm run postpack".');
  }
  mkdirSync('.cache', { recursive: true });
  copyFileSync(MANIFEST, WHOLE);
  const dependencies = Object.fromEntries(
    manifest.bundleDependencies.map(name => [
      name,
      manifest.dependencies[name],
    ]),
  );
  const trimmed = { ...manifest, dependencies, devDependencies: undefined };
  writeFileSync(MANIFEST, `${JSON.stringify(trimmed, null, 2)}\n`);
} else if (existsSync(WHOLE)) {
  renameSync(WHOLE, MANIFEST);
}
