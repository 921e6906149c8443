import { readFile, rm, writeFile } from 'node:fs/promises'
import { bundleServer } from './bundleServer'
import { fingerprint, precompress } from './files'
import { cutIconFont } from './iconFont'
import { exclusively } from './lock.js'
import { inProject } from './project.js'
import { run, secondsSince } from './run'

const buildPages = async (workspace: string, settings?: Record<string, string>) => {
  await run(`npm run build -w ${workspace}`, settings)
  await precompress(inProject(`${workspace}/dist`))
}

const buildApp = async (workspace: string) => buildPages(workspace, { ICON_FONT: await cutIconFont() })

const sharedPackages = ['client', 'contract', 'lang', 'rules'].map((name) => `packages/${name}`)
const sharedSources = ['package.json', 'package-lock.json', 'scripts/lib', ...sharedPackages]

const builds = {
  server: { label: 'the server', workspace: 'backend', make: bundleServer },
  app: { label: 'the web app', workspace: 'mobile', make: buildApp },
  admin: { label: 'the staff console', workspace: 'admin', make: buildPages },
}
export type BuildName = keyof typeof builds
export const buildNames = Object.keys(builds) as BuildName[]

/** Expo writes these settings into the app as it builds. */
const builtInSettings = () => JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')).sort())

/** Builds one part, unless its sources are what they were at the last build. */
export const buildIfStale = (name: BuildName) => exclusively(`build-${name}`, async () => {
  const { label, workspace, make } = builds[name]
  const stamp = inProject(`${workspace}/dist/.sources`)
  const sources = fingerprint([workspace, ...sharedSources].map(inProject), name === 'app' ? builtInSettings() : '')
  if (sources === await readFile(stamp, 'utf8').catch(() => '')) {
    return
  }
  const start = Date.now()
  console.error(`Building ${label}…`)
  await rm(stamp, { force: true })
  await make(workspace)
  await writeFile(stamp, sources)
  console.error(`Built ${label} in ${secondsSince(start)}`)
})
