import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** App layers from top to bottom. A layer imports only from its own row and the rows below. */
const LAYERS = [
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/store', 'src/data'],
  ['src/lib'],
  ['src/domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'throwIfAborted' },
].map((entry) => ({ ...entry, message: 'React Native on Hermes does not implement it.' }));

const OVERSIZED_IMPORTS = [
  'lucide-react-native',
  '@expo-google-fonts/inter',
  'date-fns',
  'date-fns/locale',
  '@certame/contract/schemas',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'It adds the whole package to the app bundle. Import a subpath or only types.',
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  javascript.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{src,contract,backend/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: '.', from: ['dev', 'test', 'bench', 'backend/test'] },
            { target: ['index.ts', 'src', 'contract'], from: 'backend' },
            { target: ['backend', 'contract'], from: 'src' },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.ts', '{src,contract}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Worker', 'window', 'document', 'localStorage'],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
    },
  },
  {
    files: ['src/{data,domain}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'The data and domain layers run without React and native modules.',
            },
          ],
        },
      ],
    },
  },
  {
    // Declaration merging needs interfaces.
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
);
