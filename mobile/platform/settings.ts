import { Linking } from 'react-native'

/** Opens this app's page in the device's settings. */
export const openSettings: (() => void) | undefined = () => void Linking.openSettings()
