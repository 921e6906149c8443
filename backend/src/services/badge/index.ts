export { eraseVerifications } from './cases'
export { closeOwnershipReviews, recheckOwnership, startOwnershipReview } from './ownership'
