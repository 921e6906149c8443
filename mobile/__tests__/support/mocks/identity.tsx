const mockButton = ({ accessibilityLabel, onPress }) => {
  const { Pressable } = require('react-native')
  return <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} />
}

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: mockButton,
  isAvailableAsync: async () => require('react-native').Platform.OS === 'ios',
  signInAsync: jest.fn(),
}))

// The Google library's own JavaScript runs over these.
jest.mock('react-native-nitro-modules', () => {
  const google = { configure: jest.fn(), checkPlayServices: jest.fn(), presentExplicitSignIn: jest.fn(), signOut: jest.fn(async () => {}) }
  return { NitroModules: { createHybridObject: () => google }, getHostComponent: () => mockButton, callback: (handler) => handler }
})
