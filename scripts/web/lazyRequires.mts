import React from 'react';
import type { Plugin } from 'vite';

const SHARED_REACT = '\0shared-react';

// React is CommonJS, and each module that is evaluated on demand would make its own copy of the exports.
const sharedReact: Plugin = {
  name: 'shared-react',
  apply: 'build',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react$/ },
    handler: (_id, importer, { kind }) =>
      importer === SHARED_REACT || kind === 'require-call'
        ? null
        : SHARED_REACT,
  },
  load: {
    filter: { id: new RegExp(SHARED_REACT) },
    handler: () => `
      import React from 'react';
      export default React;
      export const { ${Object.keys(React).join()} } = React;`,
  },
};

/**
 * Has a build evaluate a module when its `require` runs, as Metro does.
 * One of these plugins turns each into an import, which only the dev server needs.
 */
export function withLazyRequires(plugins: (Plugin | Plugin[])[]): Plugin[] {
  return [sharedReact, ...plugins.flat()].map(plugin =>
    plugin.name === 'vite-plugin-commonjs'
      ? { ...plugin, apply: 'serve' }
      : plugin,
  );
}
