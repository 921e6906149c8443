import { preloadScreens } from '@/navigation/lazyScreen'
import { prepareForOffline } from '@/platform/offlineShell'
import { onSignIn } from '@/stores/session'

onSignIn(() => prepareForOffline(preloadScreens))
