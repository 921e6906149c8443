import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { runInNewContext } from 'node:vm'
import { transformAsync } from '@babel/core'
import { build } from 'esbuild'
import { inProject } from '../lib/project.js'
import { run } from '../lib/run'

const engines: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
}

/** Runs the same samples of the rules on Node and on Hermes, the phone's engine, and fails if they differ. */
export const compareOnHermes = async () => {
  const engine = engines[`${process.platform} ${process.arch}`]
  if (!engine) {
    return 'Tests: none, since Hermes has no command-line build for this processor'
  }
  const {
    outputFiles: [bundle],
  } = await build({ entryPoints: [inProject('scripts/hermes/samples.ts')], bundle: true, write: false, target: 'es2020' })
  assert(bundle)
  const lowered = await transformAsync(bundle.text, {
    filename: 'samples.js',
    configFile: false,
    compact: true,
    presets: [['@react-native/babel-preset', { enableBabelRuntime: false }]],
  })
  const script = inProject('.cache/hermes-samples.js')
  await writeFile(script, lowered?.code ?? '')

  let onNode = ''
  runInNewContext(bundle.text, { print: (text: string) => onNode = text })
  const onHermes = await run(`"${inProject(`node_modules/hermes-engine-cli/${engine}/hermes`)}" -w "${script}"`)
  assert.deepEqual(JSON.parse(onHermes), JSON.parse(onNode))
  return `Tests: ${Object.keys(JSON.parse(onNode)).length} groups of samples agree`
}
