// Packages that ship only ES modules: our own, then those behind web-push and PDFKit.
const esModules = 'nanoid jose web-push https-proxy-agent agent-base proxy-agent-negotiate fontkit linebreak restructure unicode-properties unicode-trie dfa png-js @noble'.split(' ')

export default {
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // The MongoDB driver uses import(), which Jest cannot run untransformed either.
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/|mongodb/lib/runtime_adapters)`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  globalSetup: '<rootDir>/__tests__/support/startDatabase.js',
  globalTeardown: '<rootDir>/__tests__/support/stopDatabase.js',
  setupFiles: ['<rootDir>/__tests__/support/settings.ts'],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
}
