export { expect } from '@playwright/test'
export * from './checks'
export * from './fixtures'
