import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test as base } from '@playwright/test'

interface Fixtures {
  /** An empty folder outside the project. */
  folder: string
  /** Has something stopped after the test, the last to start first. */
  using: <Running extends { stop: () => unknown }>(starting: Running | Promise<Running>) => Promise<Running>
}

/** For tests that start their own processes and need no browser. */
export const test = base.extend<Fixtures>({
  folder: async ({ browserName: _ }, use) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'slr-test-'))
    await use(folder)
    await rm(folder, { recursive: true, force: true })
  },
  using: async ({ folder: _ }, use) => {
    const started: { stop: () => unknown }[] = []
    await use(async (starting) => {
      const running = await starting
      started.unshift(running)
      return running
    })
    for (const running of started) {
      await running.stop()
    }
  },
})
