import { findFaults } from './checks';

const statutes = {
  meta: { isSample: false },
  articles: [
    { id: 'kite-1', text: '风筝应当系线。' },
    { id: 'kite-2', text: '线应当结实。' },
  ],
};
const utf16 = text => Buffer.from(text, 'utf16le');
const good = {
  sources: ['index.ts', 'node_modules/react-native/index.js'],
  bytecode: Buffer.concat([
    Buffer.alloc(3),
    utf16('风筝应当系线。线应当结实。'),
  ]),
};

it('passes a small bundle with every article', () => {
  expect(findFaults(good, statutes)).toEqual([]);
});

it.each([
  'node_modules/react-native-web/dist/index.js',
  'node_modules/react-dom/client.js',
  'src/db/deviceStorage.web.ts',
  'web/main.tsx',
])('names the web-only module %s', path => {
  expect(findFaults({ ...good, sources: [path] }, statutes)).toEqual([
    expect.stringContaining(path),
  ]);
});

it('names a missing article', () => {
  expect(
    findFaults({ ...good, bytecode: utf16('风筝应当系线。') }, statutes),
  ).toEqual([expect.stringContaining('kite-2')]);
});

it('refuses the sample', () => {
  expect(findFaults(good, { ...statutes, meta: { isSample: true } })).toEqual([
    expect.stringContaining('sample'),
  ]);
});

it('refuses 8 MB', () => {
  const bytecode = Buffer.concat([good.bytecode], 8_000_000);
  expect(findFaults({ ...good, bytecode }, statutes)).toEqual([
    expect.stringContaining('limit'),
  ]);
});
