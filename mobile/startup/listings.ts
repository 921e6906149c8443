import { eraseListingDrafts } from '@/stores/listingDrafts'
import { onSignOut } from '@/stores/session'

onSignOut(({ id }) => eraseListingDrafts(id))
