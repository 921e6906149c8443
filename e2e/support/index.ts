export { goBack, goOffline, iconsLoaded, offlineStartReady } from './browser'
export { expect } from '@playwright/test'
export * from './checks'
export * from './fixtures'
