import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NO_TOOLING = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const NO_FIREBASE = { regex: '^firebase', message: 'Only app/services and the server import Firebase.' };
const NO_SERVER = {
  regex: '^@batchslate/functions(?!/domain/)',
  message: 'The app imports only functions/domain.',
};
const NO_SERVICES = { regex: '/services/', message: 'Screens and components reach services through hooks.' };
const NO_SCREENS = { regex: '/screens/', message: 'Shared code must not import a screen.' };
const NO_UI = {
  regex: '/(hooks|components|navigation)/',
  message: 'Services and utils must not import UI code.',
};
const DOMAIN_ONLY = {
  regex: '^(node:|react|expo)|/(commands|server)/',
  message: 'Domain code is pure and runs on every platform.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] } };
}

export default [
  { ignores: ['.local/', '**/.expo/', '**/dist/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: {
      ecmaVersion: 'latest',
      globals: { ...globals['shared-node-browser'], requestAnimationFrame: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
    },
  },
  { files: ['*.{js,cjs}', '{functions,dev,test,bench}/**'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.web.js', 'dev/app/**', 'test/e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js', 'functions/**'], []),
  restrictImports(['functions/domain/**'], [NO_FIREBASE, DOMAIN_ONLY]),
  restrictImports(['app/**'], [NO_SERVER, NO_FIREBASE, NO_SERVICES]),
  restrictImports(['app/components/**'], [NO_SERVER, NO_FIREBASE, NO_SERVICES, NO_SCREENS]),
  restrictImports(['app/App.js', 'app/screens/**/use*.js'], [NO_SERVER, NO_FIREBASE]),
  restrictImports(['app/hooks/**'], [NO_SERVER, NO_FIREBASE, NO_SCREENS]),
  restrictImports(['app/{utils,stores}/**'], [NO_SERVER, NO_FIREBASE, NO_SERVICES, NO_SCREENS, NO_UI]),
  restrictImports(['app/services/**'], [NO_SERVER, NO_SCREENS, NO_UI]),
];
