import { configure } from '@testing-library/react-native'

process.env.EXPO_PUBLIC_API_URL = process.env.TEST_SERVER_URL

// The first wait of a cold run also covers compiling the screen that it opens.
configure({ asyncUtilTimeout: 60_000 })

// Answers from a real server arrive outside act() by their nature. Tests wait on what they expect instead.
const logError = console.error
console.error = (...parts) => (/not wrapped in act/.test(String(parts[0])) ? undefined : logError(...parts))

// jest-expo's image loader takes a callback, where React Native asks it for a promise.
beforeEach(() => {
  require('react-native').Image.getSize = (_uri, onSize) => onSize(320, 240)
})

afterEach(async () => {
  await require('./device').resetDevice()
})
