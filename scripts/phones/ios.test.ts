/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import app from '../../app.json';
import { version } from '../../package.json';
import {
  darkColors,
  fonts,
  lightColors,
} from '../../src/components/theme/tokens';

const ASSETS = 'LawReader/Images.xcassets';
const read = path => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(read('LawReader/Info.plist'));
const project = read('LawReader.xcodeproj/project.pbxproj');

it("has the app's names, language, version and entry file", () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: app.displayName,
    CFBundleDevelopmentRegion: 'zh-Hans',
    CFBundleLocalizations: ['zh-Hans'],
  });
  expect(read('LawReader/SceneDelegate.swift')).toContain(`"${app.name}"`);
  expect(project).toContain(`MARKETING_VERSION = ${version};`);
  expect(read('.xcode.env')).toContain('export ENTRY_FILE=index.ts');
});

it('asks for no permission and declares no collection', () => {
  expect(Object.keys(info).filter(key => /UsageDescription/.test(key))).toEqual(
    [],
  );
  expect(plist.parse(read('LawReader/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
});

it('rotates, follows the system theme and opens lawreader:// links', () => {
  expect(info.UISupportedInterfaceOrientations).toHaveLength(3);
  expect(info.UIUserInterfaceStyle).toBeUndefined();
  expect(info.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: ['lawreader'] },
  ]);
});

it('compiles every Swift file', () => {
  const compiled = project.match(/\w+\.swift(?= in Sources \*\/,)/g);
  expect(compiled).toEqual(
    readdirSync('ios/LawReader').filter(name => name.endsWith('.swift')),
  );
});

it('registers the fonts that the theme names', () => {
  expect(info.UIAppFonts).toEqual(
    Object.values(fonts).map(family => `${family}.ttf`),
  );
});

it.each([
  ['Paper', 'background'],
  ['Accent', 'accent'],
])("has the theme's colours in %s", (name, token) => {
  const { colors } = JSON.parse(
    read(`${ASSETS}/${name}.colorset/Contents.json`),
  );
  expect(
    colors.map(({ color: { components: c } }) =>
      `#${c.red}${c.green}${c.blue}`.replaceAll('0x', ''),
    ),
  ).toEqual([lightColors[token], darkColors[token]]);
});

it('has an icon that the App Store takes: 1024 pixels and no alpha', () => {
  const RGB = 2;
  const png = readFileSync(`ios/${ASSETS}/AppIcon.appiconset/icon.png`);
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);
});
