import { defineConfig } from 'vitest/config'
import unitTestConfig from './vitest.config.ts'

const BUILD_TIMEOUT_MS = 20 * 60_000

export default defineConfig({
  resolve: unitTestConfig.resolve,
  test: {
    include: ['{src,tests}/**/*.native.test.ts'],
    exclude: ['**/node_modules/**', '**/build/**'],
    testTimeout: BUILD_TIMEOUT_MS,
    hookTimeout: BUILD_TIMEOUT_MS,
  },
})
