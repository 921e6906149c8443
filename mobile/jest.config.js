const { readdirSync } = require('node:fs')

const mocks = readdirSync(`${__dirname}/__tests__/support/mocks`).map((file) => `<rootDir>/__tests__/support/mocks/${file}`)

const project = (platform) => {
  const {
    transformIgnorePatterns: [ignored, ...alsoIgnored],
    moduleNameMapper,
    setupFiles,
    watchPlugins: _,
    ...preset
  } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    // What it counts is the same on both platforms.
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'android' ? ['effort.test'] : [])],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Jest has no XMLHttpRequest, so axios goes through Node's own HTTP.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      ignored.replace('(.pnpm|', '(.pnpm|nanoid|@noble|country-to-currency|@sentry|make-plural|'),
      ...alsoIgnored,
      '/node_modules/axios/',
    ],
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [...mocks, '<rootDir>/__tests__/support/setup.ts'],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '@slr/testkit/jest/setup',
  globalTeardown: '@slr/testkit/jest/teardown',
  testTimeout: 180_000,
}
