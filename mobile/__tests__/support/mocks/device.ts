// Stand-ins for the native modules. A test file can replace any of them with a jest.mock of its own.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-get-random-values', () => ({}))

jest.mock('react-native-keychain', () => {
  const entries = new Map()
  return {
    entries,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => entries.set(service, { username, password })),
    resetGenericPassword: jest.fn(async ({ service }) => entries.delete(service)),
  }
})

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('DateTimePicker', { ...props, testID: 'date-picker' }),
  DateTimePickerAndroid: { open: jest.fn() },
}))

jest.mock('@expo/vector-icons/MaterialIcons', () => ({
  __esModule: true,
  default: Object.assign((props) => require('react').createElement('Icon', props), { loadFont: async () => {} }),
}))
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({ __esModule: true, default: () => null }))

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn(), captureException: jest.fn(), wrap: (app) => app }))

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', currencyCode: 'USD' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
}))

// The library keeps the last link that reached the app until it is cleared.
jest.mock('expo-linking', () => {
  const received = { url: null }
  return {
    received,
    getLinkingURL: () => received.url,
    clearInitialURL: () => Object.assign(received, { url: null }),
    addEventListener: jest.fn(),
  }
})
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })) }))

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}))

jest.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate: jest.fn() } }))

jest.mock('expo-file-system', () => {
  const files = new Map()
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/')
  class Entry {
    uri
    constructor(...parts) {
      this.uri = join(parts)
    }

    within = () => [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`))
    create = () => files.set(this.uri, '')
    write = (content) => files.set(this.uri, content)
    bytes = async () => new Uint8Array(Buffer.from(files.get(this.uri)))
    text = async () => Buffer.from(files.get(this.uri)).toString()
    delete = () => this.within().forEach((uri) => files.delete(uri))

    get contentUri() {
      return this.uri.replace('file://', 'content://app')
    }

    get exists() {
      return this.within().length > 0
    }

    get size() {
      return files.get(this.uri)?.length ?? 0
    }
  }
  return { files, File: Entry, Directory: Entry, Paths: { cache: 'file:///cache', document: 'file:///documents' } }
})

// React Native's FormData streams a file from its address. This one does the same for Node's HTTP.
const NodeFormData = require('form-data')
globalThis.FormData = class extends NodeFormData {
  append(name, value) {
    const { files } = require('expo-file-system')
    return value.uri
      ? super.append(name, Buffer.from(files.get(value.uri)), { filename: value.name, contentType: value.type })
      : super.append(name, value)
  }
}
