export default {
  roots: ['<rootDir>/src', '<rootDir>/../contract/src', '<rootDir>/../lang/src'],
  transform: { '\\.ts$': '@swc/jest' },
}
