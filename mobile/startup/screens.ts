import { Platform } from 'react-native'
import { preloadScreens } from '@/navigation/lazyScreen'
import { onSignIn } from '@/stores/session'

/** Leaves the network to the first screen's own data. */
const PRELOAD_DELAY_MS = 1000

// A phone has every screen in its bundle, and gains nothing from running them early.
if (Platform.OS === 'web') {
  onSignIn(() => setTimeout(preloadScreens, PRELOAD_DELAY_MS))
}
