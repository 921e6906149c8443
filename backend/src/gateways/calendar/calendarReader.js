// The thread's entry when the server runs from its sources. The build writes a bundle of this name in its place.
import { tsImport } from 'tsx/esm/api'

await tsImport('./serveReading.ts', import.meta.url)
