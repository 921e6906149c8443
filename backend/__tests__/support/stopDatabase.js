export default () => globalThis.testDatabase.stop()
