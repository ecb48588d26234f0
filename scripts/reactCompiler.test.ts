import { transformSync } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';

// Nothing is memoized by hand, and the compiler skips in silence what it cannot handle.
test('the React Compiler takes every component and hook', () => {
  const compiled = [];
  const skipped = [];
  const logger = {
    logEvent(file, { kind, fnLoc, detail }) {
      if (kind === 'CompileSuccess') compiled.push(file);
      else skipped.push(`${file}:${fnLoc?.start.line} ${detail?.reason}`);
    },
  };
  for (const path of readdirSync('src', { recursive: true })) {
    if (!/^(components|screens|store).*(?<!\.test)\.tsx?$/.test(path)) continue;
    transformSync(readFileSync(`src/${path}`, 'utf8'), {
      filename: `src/${path}`,
      configFile: false,
      code: false,
      parserOpts: {
        plugins: path.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'],
      },
      plugins: [['babel-plugin-react-compiler', { logger }]],
    });
  }
  expect(skipped).toEqual([]);
  expect(compiled.length).toBeGreaterThan(50);
});
