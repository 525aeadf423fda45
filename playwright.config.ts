import { defineConfig } from '@playwright/test'
import { CHROMIUM_LAUNCH_OPTIONS } from './tests/support/drivers/chromiumLaunchOptions'

const port = Number(process.env.E2E_PORT ?? 4173)

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: `test-results/${port}`,
  reporter: 'list',
  workers: 2,
  projects: [
    { name: 'interface', testIgnore: 'audio/**', fullyParallel: true },
    // These measure audio in real time, and a second browser would make it miss its deadline.
    {
      name: 'audio',
      testDir: 'tests/e2e/audio',
      workers: 1,
      dependencies: ['interface'],
    },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 1200, height: 900 },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
  webServer: {
    command: `tsx tests/e2e/support/serveApp.ts ${port}`,
    port,
    reuseExistingServer: 'E2E_PORT' in process.env,
    timeout: 300_000,
  },
})
