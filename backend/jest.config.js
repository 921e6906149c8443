export default {
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship only ES modules, and the MongoDB driver uses import(), which Jest cannot run untransformed.
  transformIgnorePatterns: ['/node_modules/(?!(nanoid|jose|file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit)/|mongodb/lib/runtime_adapters)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  globalSetup: '<rootDir>/__tests__/support/startDatabase.js',
  globalTeardown: '<rootDir>/__tests__/support/stopDatabase.js',
  setupFiles: ['<rootDir>/__tests__/support/settings.ts'],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
}
