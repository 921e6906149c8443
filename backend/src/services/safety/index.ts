export { assertMayOpenDeal, assertNoBlockOn, assertNotBlocked, blockedIdsFor } from './blocks'
export { eraseSafety } from './eraseSafety'
export { screenListing } from './screenListing'
