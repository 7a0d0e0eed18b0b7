import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', 'apps/mobile/test/**'];

/** The tables that a module's index shares for reading and joining. The import rules hide the rest. */
const SHARED_TABLES = {
  identity: 'users',
  cities: 'cities',
  billing: 'bills|walletTransactions',
  rides: 'trips',
};

function forbidWrites(owners) {
  const tables = owners.map((owner) => SHARED_TABLES[owner]).join('|');
  const selector = `CallExpression[callee.property.name=/^(insert|update|delete)$/] > Identifier[name=/^(${tables})$/]`;
  return {
    'no-restricted-syntax': ['error', { selector, message: 'Only its own module writes a table.' }],
  };
}

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', '.sandbox/', 'test-results/', 'apps/mobile/public/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [
      '{apps,packages}/*/src/**/*.{ts,tsx}',
      '{cli,scripts,bench,reliability,upgrades}/**/*.ts',
    ],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  ...['*', ...Object.keys(SHARED_TABLES)].map((name) => ({
    files: [`apps/server/src/modules/${name}/**/*.ts`],
    ignores: tests,
    rules: forbidWrites(Object.keys(SHARED_TABLES).filter((owner) => owner !== name)),
  })),
  {
    files: ['apps/{mobile,backoffice}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro finds images and fonts by `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: '@scooter/core/api',
          allowTypeImports: true,
          message: 'Import only types: the schemas would put zod in the phone bundle.',
        },
      ],
    },
  },
  {
    // Expo's tools and Jest's mock factories load CommonJS.
    files: [
      '**/*.cjs',
      'apps/mobile/*.js',
      'apps/mobile/test/**',
      'apps/mobile/**/*.test.{ts,tsx}',
    ],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
