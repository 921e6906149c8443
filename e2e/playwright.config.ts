import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { chromiumOnPath } from './support/chromium'

export default defineConfig({
  testMatch: '**/*.spec.ts',
  // Runs that go side by side would otherwise empty each other's folder.
  outputDir: `test-results/${process.env.RESULTS_NAME ??= String(process.pid)}`,
  fullyParallel: true,
  workers: Math.min(4, Math.max(1, Math.floor(availableParallelism() / 2))),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    { name: 'browser', testIgnore: ['system/**', 'drills/**', 'engines/**'] },
    { name: 'system', testDir: 'system' },
    { name: 'engines', testDir: 'engines', timeout: 600_000 },
    // Each of these has a command of its own.
    ...['faults', 'disk', 'package', 'nginx']
      .map((name) => ({ name, testDir: 'drills', testMatch: `${name}.spec.ts`, timeout: 1_200_000 })),
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumOnPath(), args: ['--disable-gpu', '--disable-quic'] },
  },
})
