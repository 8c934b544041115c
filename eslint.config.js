import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const PLATFORM = ['node:*', 'react', 'react-*', '@react-*', 'expo*']

function forbidImports (files, group, message) {
  return {
    files,
    ignores: ['**/*.spec.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] }
  }
}

export default [
  ...neostandard({ ignores: ['android', 'ios', 'dist', 'data', '.cache', 'test-results'] }),
  {
    languageOptions: { ecmaVersion: 'latest' },
    // It rejects react-hook-form's `field.onChange`.
    rules: { 'react/jsx-handler-names': 'off' }
  },
  {
    files: ['index.js', 'src/**', 'web/**'],
    languageOptions: { globals: { __DEV__: 'readonly', XMLHttpRequest: 'readonly' } },
    plugins: { 'react-hooks': reactHooks },
    rules: { 'no-console': 'error', 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  { files: ['**/*.web.*', 'web/**', 'test/browser/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.spec.*', 'test/**'], languageOptions: { globals: globals.jest } },
  forbidImports(['lib/**'], [...PLATFORM, '**/src/**', '**/server/**'], 'lib/ runs everywhere and does no I/O.'),
  forbidImports(['server/**'], ['**/src/**'], 'The server shares code with the app only through lib/.'),
  forbidImports(
    ['src/store/**'],
    [...PLATFORM, '**/device/**', '**/screens/**', '**/ui/**', '**/server/**'],
    'The store is handed a device, so that it also runs under Node.'
  )
]
