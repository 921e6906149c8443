import { availableParallelism } from 'node:os'
import { findMongod } from '../backend/src/setup/managedDatabase/program'
import { compareOnHermes } from './hermes/compare'
import { ensureChromium, ensureEngines } from './lib/browsers'
import { buildIfStale } from './lib/builds'
import { run, secondsSince } from './lib/run'
import { runSteps, withNeeds, type Step } from './lib/steps'

const cores = availableParallelism()
const half = Math.min(4, Math.max(1, Math.floor(cores / 2)))

const shell = (command: string) => () => run(command)
const playwright = (project: string, workers = 1) => shell(`playwright test --config e2e --project=${project} --workers=${workers}`)
const everythingBuilt = ['build:server', 'build:app', 'build:admin', 'mongodb']

const preparation: Step[] = [
  { name: 'build:app', cores: half, run: () => buildIfStale('app') },
  { name: 'build:server', run: () => buildIfStale('server') },
  { name: 'build:admin', run: () => buildIfStale('admin') },
  { name: 'mongodb', run: findMongod },
  { name: 'chromium', run: ensureChromium },
  // After Chromium, since apt installs one thing at a time.
  { name: 'webkit+firefox', needs: ['chromium'], run: ensureEngines },
]

// The longest come first, so that they start first.
const tests: Step[] = [
  { name: 'browser', cores: half, needs: [...everythingBuilt, 'chromium'], run: playwright('browser', half) },
  { name: 'api', cores: half, needs: ['build:server', 'mongodb'], run: shell(`npm test -w backend -- --maxWorkers ${half}`) },
  { name: 'screens', cores: half, needs: ['build:server', 'mongodb'], run: shell(`npm test -w mobile -- --maxWorkers ${half}`) },
  { name: 'system', needs: everythingBuilt, run: playwright('system') },
  { name: 'rules', run: shell('npm test -w packages/rules -- --runInBand') },
]

const checks: Step[] = [
  {
    name: 'faults',
    needs: ['build:server', 'mongodb'],
    run: () => run('playwright test --config e2e --project=faults --grep "short form"'),
  },
  { name: 'engines', cores: half, needs: [...everythingBuilt, 'webkit+firefox'], run: playwright('engines') },
  { name: 'phones', needs: ['build:app'], run: shell('npm run build:phones -w mobile') },
  { name: 'types', run: shell('npm run typecheck') },
  { name: 'lint', run: shell('npm run lint') },
  { name: 'package', needs: [...everythingBuilt, 'chromium'], run: playwright('package') },
  { name: 'hermes', run: compareOnHermes },
  { name: 'unused', run: shell('knip --no-progress') },
]

const steps = [...preparation, ...tests, ...checks]
const known = steps.map(({ name }) => name)
const groups: Record<string, Step[]> = { tests, checks }
const asked = process.argv.slice(2).flatMap((word) => groups[word]?.map(({ name }) => name) ?? [word])
if (asked.some((name) => !known.includes(name))) {
  console.error(`Choose from: tests, checks, ${known.join(', ')}.`)
  process.exit(2)
}

const begun = Date.now()
const failed = await runSteps(asked.length > 0 ? withNeeds(steps, asked) : steps, cores)
console.log(failed.length > 0 ? `\nDid not pass: ${failed.join(', ')}` : `\nAll passed in ${secondsSince(begun)}.`)
process.exitCode = failed.length > 0 ? 1 : 0
