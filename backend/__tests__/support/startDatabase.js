import path from 'node:path'
import { require as requireSource } from 'tsx/cjs/api'

export default async () => {
  const backend = path.resolve('.')
  process.env.TSX_TSCONFIG_PATH = path.join(backend, 'tsconfig.json')
  const { openThrowawayDatabase } = requireSource('./src/setup/managedDatabase/throwaway.ts', path.join(backend, 'package.json'))
  globalThis.testDatabase = await openThrowawayDatabase()
  process.env.TEST_MONGODB_URI = globalThis.testDatabase.uri
}
