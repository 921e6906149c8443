import { readFile, rm, writeFile } from 'node:fs/promises'
import { build } from 'esbuild'
import manifest from '../../package.json'
import { inProject } from './project.js'
import { shareShapes } from './shareShapes'

/** Bundles the `shared-loan-rental` command. Whatever it imports lazily gets a chunk of its own, and costs no memory until used. */
export const bundleServer = async () => {
  await rm(inProject('backend/dist'), { recursive: true, force: true })
  const { metafile } = await build({
    entryPoints: {
      index: inProject('backend/src/index.ts'),
      typesetter: inProject('backend/src/gateways/pdf/serveTypesetting.ts'),
      calendarReader: inProject('backend/src/gateways/calendar/serveReading.ts'),
    },
    outdir: inProject('backend/dist/bin'),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    // Non-ASCII comments would double the memory that V8 keeps the source in.
    legalComments: 'external',
    // So would those characters in a tagged template, the one place where they are not escaped.
    supported: { 'template-literal': false },
    // Packages with native code or data files cannot be bundled. They are the installed package's only dependencies.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: 'import { createRequire as createBundleRequire } from "node:module"; const require = createBundleRequire(import.meta.url);',
    },
    logLevel: 'error',
    metafile: true,
  })
  for (const file of Object.keys(metafile.outputs).filter((name) => name.endsWith('.js'))) {
    await writeFile(file, shareShapes(await readFile(file, 'utf8')))
  }
}
