/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const reactNative = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8', stdio: 'pipe' },
  );
const { dependencies, project } = JSON.parse(reactNative('config'));

it('finds both projects and autolinks every native module', () => {
  expect(project.android.packageName).toBe('org.lawreader.app');
  expect(project.ios.xcodeProject.name).toMatch(/^LawReader\./);
  expect(Object.keys(dependencies).sort()).toEqual(NATIVE_MODULES);
});

it.each(NATIVE_MODULES)(
  '%s links on both systems and adds no permission',
  name => {
    const { android, ios } = dependencies[name].platforms;
    expect(existsSync(ios.podspecPath)).toBe(true);
    expect(android.packageInstance).toMatch(/^new \w+\(/);
    expect(
      readFileSync(
        join(android.sourceDir, 'src/main/AndroidManifest.xml'),
        'utf8',
      ),
    ).not.toContain('uses-permission');
  },
);

it('generates the native interfaces of every module', () => {
  const output = mkdtempSync(join(tmpdir(), 'codegen-'));
  reactNative('codegen', '--platform=ios', `--outputPath=${output}`);
  const generated = readdirSync(output, { recursive: true }).join('\n');
  rmSync(output, { recursive: true });

  for (const name of NATIVE_MODULES) {
    const { codegenConfig } = JSON.parse(
      readFileSync(`node_modules/${name}/package.json`, 'utf8'),
    );
    expect(generated).toContain(codegenConfig.name);
  }
});
