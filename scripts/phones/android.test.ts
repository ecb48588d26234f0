/** @jest-environment node */
import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import app from '../../app.json';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/components/theme/tokens';

const read = path => readFileSync(`android/app/${path}`, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const xml = path => parser.parse(read(`src/${path}.xml`), true);
const manifest = variant => xml(`${variant}/AndroidManifest`).manifest;
const { application } = manifest('main');
const gradle = read('build.gradle');

it('asks for the network in debug builds alone, and for nothing else', () => {
  const name = 'android.permission.INTERNET';
  expect(manifest('main')['uses-permission']).toBeUndefined();
  expect(manifest('release')['uses-permission']).toEqual({
    name,
    node: 'remove',
  });
  expect(manifest('debug')['uses-permission']).toEqual({ name });
  expect(manifest('debugOptimized')['uses-permission']).toEqual({ name });
});

it('keeps the store out of cloud backup and device transfer', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = xml('main/res/xml/data_extraction_rules')[
    'data-extraction-rules'
  ];
  const store = {
    exclude: expect.arrayContaining(
      ['root', 'file', 'database'].map(domain => ({ domain, path: '.' })),
    ),
  };
  expect(rules).toEqual({ 'cloud-backup': store, 'device-transfer': store });
});

it('does not restart on rotation or a change of theme or text size', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenSize',
      'uiMode',
      'fontScale',
    ]),
  );
});

it('opens lawreader:// links in the running activity', () => {
  expect(application.activity.launchMode).toBe('singleTask');
  expect(application.activity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [
      { name: 'android.intent.category.DEFAULT' },
      { name: 'android.intent.category.BROWSABLE' },
    ],
    data: { scheme: 'lawreader' },
  });
});

it("has the app's names, version and entry file", () => {
  expect(xml('main/res/values/strings').resources.string['#text']).toBe(
    app.displayName,
  );
  expect(read('src/main/java/org/lawreader/app/MainActivity.kt')).toContain(
    `"${app.name}"`,
  );
  expect(gradle).toContain(`versionName "${version}"`);
  expect(gradle).toContain('entryFile = file("../../index.ts")');
});

it.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("launches in the theme's colours: %s", (folder, colors) => {
  expect(xml(`main/res/${folder}/colors`).resources.color).toEqual([
    { name: 'paper', '#text': colors.background },
    { name: 'accent', '#text': colors.accent },
  ]);
});

it('has well-formed resources, and every one that is referred to', () => {
  const files = readdirSync('android/app/src/main', { recursive: true })
    .filter(path => /\.(xml|png)$/.test(path))
    .map(path => `main/${path}`);
  const defined = files.map(path =>
    path.replace(/.*res\/([a-z]+).*\/(\w+)\..*/, '@$1/$2'),
  );
  const used = [];
  for (const path of files.filter(path => path.endsWith('.xml'))) {
    const text = read(`src/${path}`);
    expect(() => parser.parse(text, true)).not.toThrow();
    for (const [, type, name] of text.matchAll(
      /<(color|string|style) name="(\w+)"/g,
    )) {
      defined.push(`@${type}/${name}`);
    }
    // Names that start with abc_ are AppCompat's.
    used.push(...(text.match(/@[a-z]+\/(?!abc_)\w+/g) ?? []));
  }
  expect(used).toContain('@drawable/ic_launcher_monochrome');
  expect(defined).toEqual(expect.arrayContaining(used));
});

it('never signs a release with the debug key', () => {
  const releaseType = gradle.match(/buildTypes[^]*?release \{([^}]*)\}/)[1];
  expect(releaseType.trim()).toBe('signingConfig signingConfigs.release');
  expect(gradle.match(/signingConfigs\.debug|debug\.keystore/g)).toHaveLength(
    2,
  );
});
