import { buildIfStale, buildNames } from './lib/builds'

const asked = process.argv.slice(2)
const unknown = asked.find((name) => !buildNames.some((known) => known === name))
if (unknown) {
  console.error(`Unknown part "${unknown}". Choose from: ${buildNames.join(', ')}.`)
  process.exit(2)
}

const results = await Promise.allSettled(buildNames.filter((name) => asked.length === 0 || asked.includes(name)).map(buildIfStale))
for (const result of results) {
  if (result.status === 'rejected') {
    console.error(result.reason.message)
    process.exitCode = 1
  }
}
