import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const tests = ['**/*.test.*', '**/__tests__/**']

/** Forbids imports that run against the layers. Types may cross them. */
const forbid = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }] },
})
const layers = (...names) => names.flatMap((name) => [`@/${name}/**`, `**/../${name}/**`])
const io = ['node:*', 'react', 'react-native', 'express', 'mongoose', 'axios', '**/backend/**', '**/mobile/**', '**/admin/**']

const serverOrder = 'Imports run routes → controllers → services → realtime → models → utils → config.'
const aboveRealtime = ['routes', 'controllers', 'sockets', 'jobs', 'services', 'presenters']
const appOrder = 'Imports run screens → components → hooks → stores → services → platform.'
const aboveStores = ['screens', 'components', 'hooks']

export default tseslint.config(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.cache/',
      '.data*/',
      '**/coverage/',
      '**/test-results/',
      '**/playwright-report/',
      'mobile/ios/',
      'mobile/android/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  stylistic.configs.customize({ arrowParens: true, braceStyle: '1tbs', quoteProps: 'as-needed' }),
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@stylistic/max-len': ['error', { code: 140, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: [...tests, '**/jest.setup.*', '**/__mocks__/**'], languageOptions: { globals: globals.jest } },
  {
    // Jest's mock factories and CommonJS tool settings can only use require.
    files: ['mobile/__tests__/**', 'mobile/**/*.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**', 'admin/**'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**', 'packages/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'groupBy', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes on iOS lacks it or mislabels the parts.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use a dialog.' },
      ],
    },
  },
  forbid(['packages/lang/**'], [...io, '@slr/*'], 'Texts depend on nothing.'),
  forbid(['packages/contract/**'], [...io, '@slr/rules'], 'Imports run apps → rules → contract.'),
  forbid(['packages/rules/**'], io, 'Rules are pure.'),
  forbid(['backend/src/routes/**'], layers('services', 'models', 'presenters'), serverOrder),
  forbid(['backend/src/controllers/**'], layers('routes', 'models'), serverOrder),
  forbid(['backend/src/services/**'], layers('routes', 'controllers', 'sockets', 'jobs'), serverOrder),
  forbid(['backend/src/realtime/**', 'backend/src/gateways/**'], layers(...aboveRealtime), serverOrder),
  forbid(['backend/src/models/**'], layers(...aboveRealtime, 'realtime', 'gateways'), serverOrder),
  forbid(['backend/src/utils/**'], layers(...aboveRealtime, 'realtime', 'gateways', 'models'), serverOrder),
  forbid(['backend/src/config/**'], layers(...aboveRealtime, 'realtime', 'gateways', 'models', 'utils'), serverOrder),
  forbid(['mobile/screens/**'], layers('services'), appOrder),
  forbid(['mobile/components/**'], layers('screens', 'services'), appOrder),
  forbid(['mobile/hooks/**'], layers('screens', 'components'), appOrder),
  forbid(['mobile/stores/**'], layers(...aboveStores), appOrder),
  forbid(['mobile/services/**'], layers(...aboveStores, 'stores'), appOrder),
  forbid(['mobile/platform/**'], layers(...aboveStores, 'stores', 'services'), appOrder),
  forbid(['mobile/stores/tracker/**'], [...layers(...aboveStores, 'services'), 'axios'], 'The Tracker never touches the network.'),
)
