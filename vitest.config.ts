import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('src/mobile/src', import.meta.url)) },
  },
  test: {
    include: ['{src,dev,tests,bin}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/build/**', '**/*.native.test.ts'],
    // The default leaves a core idle, which doubles the duration on two cores.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
