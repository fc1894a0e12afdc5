const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'features', 'services', 'repositories', 'shared'];
const PRODUCTION_FILES = ['index.ts', `{${LAYERS.join(',')},modules}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**', 'bench/screens/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'ios',
      'android',
      'shared/api/generated',
      'e2e/results',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: '.',
              from: ['./dev', './e2e', './bench'],
              message: 'Production code never imports development code.',
            },
            {
              target: '.',
              from: './server',
              except: ['./packages/core'],
              message: 'The app takes only the generated client and @dayleaf/core from the server.',
            },
          ],
        },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: [...TEST_FILES, 'shared/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Colour literals belong in shared/constants.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Font sizes belong in shared/constants.',
        },
      ],
    },
  },
  // Playwright's fixtures must destructure their first parameter, and call one named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
