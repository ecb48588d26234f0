import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const MAY_IMPORT = {
  screens: ['store', 'components', 'utils'],
  components: ['utils'],
  store: ['services', 'db', 'utils'],
  services: ['utils'],
  db: ['utils'],
  utils: [],
};
const WITHOUT_REACT = ['services', 'db', 'utils'];
const TESTS = ['**/*.test.*', 'e2e/**', 'testing/**'];

const importDirections = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const barred = Object.keys(MAY_IMPORT).filter(
    other => other !== folder && !allowed.includes(other),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...barred, 'App', 'scripts', 'testing'].join('|')})(/|$)`,
      message: `${folder} may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    {
      regex: '^lucide-react-native$',
      message: 'Import icons one by one; the barrel adds 2.3 MB of bytecode.',
    },
  ];
  const paths = WITHOUT_REACT.includes(folder) ? ['react'] : [];
  return {
    files: [`src/${folder}/**`],
    // The store and the components share this one context.
    ignores: [...TESTS, 'src/utils/IsShown.ts'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
});

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'dist',
    'build',
    'coverage',
    '.cache',
    'src/db/generated',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importDirections,
);
