import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const testCode = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const missingOnHermes = 'Hermes lacks this or gets it wrong, and browser tests will not notice.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Temporal', 'Buffer'].map((name) => ({ name, message: missingOnHermes })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'supportedValuesOf' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
    ].map((member) => ({ ...member, message: missingOnHermes })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: "Property[key.name='signDisplay']", message: missingOnHermes },
    {
      selector:
        "JSXOpeningElement[name.name='FlashList']:not(:has(> JSXAttribute[name.name='CellRendererComponent']))",
      message: 'Without CellRendererComponent={ListCell}, a list that shrinks can crash the app.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'apps/mobile/{ios,android}']),
  { files: ['**/*.{js,mjs,ts}'], ignores: ['apps/mobile/**'], extends: [tseslint.configs.strict] },
  {
    files: ['{packages/*,apps/server,apps/cli}/src/**/*.ts'],
    ignores: testCode,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    // The type checker covers these, much faster.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'packages/{core,provisioning}/src/**'],
    ignores: testCode,
    rules: hermesRules,
  },
  {
    files: testCode,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
