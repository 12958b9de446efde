const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_DIRECTORIES = [
  './app',
  './components',
  './constants',
  './hooks',
  './lib',
  './stores',
  './index.ts',
];
const TOOLING_DIRECTORIES = ['./dev', './test', './bench', './scripts'];

/** A server module imports only modules on a lower floor. */
const MODULE_FLOORS = [
  ['audit', 'health', 'live', 'report-totals'],
  ['catalog', 'media', 'people'],
  ['finance', 'notifications', 'points'],
  ['courses', 'stock'],
  ['booking', 'customers', 'leave', 'news', 'orders', 'promotions', 'rota'],
  [
    'absences',
    'dashboard',
    'desk',
    'exports',
    'imports',
    'payroll',
    'reminders',
    'statements',
    'till',
    'waitlist',
  ],
  ['account-deletion'],
];

const toModulePath = (name) => `./server/modules/${name}`;
const floorZones = MODULE_FLOORS.flatMap((floor, floorIndex) =>
  floor.map((name) => ({
    target: toModulePath(name),
    from: MODULE_FLOORS.slice(floorIndex)
      .flat()
      .filter((other) => other !== name)
      .map(toModulePath),
  })),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './contract', from: [...APP_DIRECTORIES, './server', ...TOOLING_DIRECTORIES] },
            { target: './server', from: [...APP_DIRECTORIES, ...TOOLING_DIRECTORIES] },
            { target: APP_DIRECTORIES, from: ['./server', ...TOOLING_DIRECTORIES] },
            {
              target: ['./app', './components'],
              from: './lib/api/client.ts',
              message: 'Screens reach the server through query hooks.',
            },
            { target: './components/ui', from: './hooks/queries', message: 'Primitives know no domain.' },
            ...floorZones,
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
