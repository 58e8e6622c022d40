import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const APP = 'apps/mobile';
const API = 'apps/api/src';
const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**'];

/** Each folder may import only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'lib', 'constants'];

const zones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `${APP}/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((above) => `${APP}/${above}`),
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  })),
  { target: APP, from: 'apps/api', message: 'The app reaches the API only over HTTP.' },
  { target: 'apps/api', from: APP, message: 'What both need belongs in packages/core.' },
  { target: 'packages', from: 'apps', message: 'Packages know nothing of the apps.' },
  { target: 'packages/core', from: 'packages/lessons', message: 'Lessons build on the core.' },
  {
    target: `${API}/*/!(index|*[rR]outes|*.test).ts`,
    from: `${API}/*/*[rR]outes.ts`,
    message: 'Imports run one way: routes → service → queries.',
  },
  {
    target: `${API}/*/*[qQ]ueries.ts`,
    from: `${API}/*/*[sS]ervice.ts`,
    message: 'Imports run one way: routes → service → queries.',
  },
];

const WHOLE_PACKAGES = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import each icon and font weight by its own path, or all of them are bundled.',
};
const BILLING = { regex: '[bB]illing', message: 'Only a parent’s screens may use Billing.' };
const PORTAL = { regex: 'components/portal/', message: 'Only a parent’s screens may use these.' };
const refuseImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  globalIgnores([
    '**/dist',
    'test-results',
    '**/.expo',
    `${APP}/{ios,android}`,
    `${APP}/expo-env.d.ts`,
  ]),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/${APP}/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: [`${API}/testing/**`], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: [`${APP}/**`], rules: refuseImports(WHOLE_PACKAGES, BILLING, PORTAL) },
  {
    files: [
      `${APP}/app/[(]parent[)]/**`,
      `${APP}/components/portal/**`,
      `${APP}/lib/**/[bB]illing*`,
    ],
    rules: refuseImports(WHOLE_PACKAGES),
  },
  {
    files: ['packages/*/src/**'],
    ignores: TESTS,
    rules: {
      ...refuseImports({ regex: '^(node:|react)', message: 'Rules do no I/O and draw nothing.' }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as an argument.' },
      ],
    },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: refuseImports({
      group: ['@playwright/test'],
      importNames: ['test'],
      message: 'The `test` of ./support/test also watches for errors and other hosts.',
    }),
  },
  { files: ['apps/api/**', 'e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
]);
