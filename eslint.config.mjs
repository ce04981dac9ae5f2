// Lints e2e/ and scripts/. The app has its own configuration in mobile/.
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig([
  { ignores: ['e2e/.build/'] },
  typescriptEslint.configs.recommended,
  {
    files: ['scripts/**', 'e2e/support/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
  { files: ['e2e/support/test.ts'], rules: { 'no-empty-pattern': 'off' } },
  // A test requests a fixture for its side effect by destructuring it as `family: _family`.
  { files: ['e2e/**'], rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] } },
]);
