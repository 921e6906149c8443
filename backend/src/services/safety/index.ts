export { assertNotBlocked, blockedIdsFor } from './blocks'
export { eraseSafety } from './eraseSafety'
