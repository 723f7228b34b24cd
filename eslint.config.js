import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports point one way: code in `folders` may not import from `above`, nor any of `packages`. */
function layer(folders, above, packages = []) {
  const patterns = [
    above.length && { regex: `^(\\.\\./)+(${above.join('|')})(/|$)`, message: 'Imports point one way.' },
    packages.length && { regex: `^(${packages.join('|')})(/|$)`, message: 'This layer may not use that package.' },
  ].filter(Boolean);
  return {
    files: folders.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NETWORK = ['axios', 'socket.io-client'];
const VIEWS = ['screens', 'navigation', 'components'];
const ENTRY_POINTS = ['http', 'sites', 'jobs', 'cli'];

export default defineConfig([
  globalIgnores(['dist', '**/.expo', 'frontend/dist', 'data', 'demo-data', 'test-results', 'playwright-report']),
  { files: ['frontend/**'], extends: [expo], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  {
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-control-regex': 'error',
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // A promise dropped here is a mark or a write that nobody waited for.
    files: ['backend/src/**', 'frontend/offline/**'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  { files: ['frontend/*.js', 'frontend/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  layer(['core/src'], ['backend', 'frontend'], ['node:.*', 'react', 'react-native']),
  layer(['frontend/screens', 'frontend/components', 'frontend/navigation'], ['services'], NETWORK),
  layer(['frontend/hooks', 'frontend/store'], VIEWS, NETWORK),
  layer(['frontend/offline'], [...VIEWS, 'hooks', 'store'], [...NETWORK, 'react', 'react-native']),
  layer(['frontend/services'], [...VIEWS, 'hooks', 'store', 'offline']),
  layer(['frontend/platform'], [...VIEWS, 'hooks', 'store', 'offline', 'services'], NETWORK),
  layer(['backend/src/http', 'backend/src/sites'], ['database'], ['drizzle-orm']),
  layer(['backend/src/services', 'backend/src/listeners', 'backend/src/documents'], ENTRY_POINTS, ['fastify']),
  layer(['backend/src/policies', 'backend/src/gateways'], [...ENTRY_POINTS, 'services'], ['fastify']),
  layer(['backend/src/database'], [...ENTRY_POINTS, 'services', 'policies'], ['fastify']),
]);
