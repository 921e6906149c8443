import type { Listing, ListingCard } from '@slr/contract'
import { hasRoom, planLimits, type DateRange } from '@slr/rules'
import { ownListingTexts } from '@/lang/ownListings'
import { navigationRef } from '@/navigation/navigate'
import { listingService } from '@/services/listingService'
import { confirm } from '@/stores/confirm'
import { listingKeys, refreshListings, showListing } from '@/stores/listings'
import { findListed, queryClient } from '@/stores/queries'
import { refreshUser, useSession } from '@/stores/session'
import { useAction } from '../useAction'
import { READ_AHEAD_MS, readAhead, usePages, useRead } from '../useRead'
import { useTexts } from '../useTexts'

const readByLink = async (linkToken: string): Promise<Listing> => {
  const { calendar, ...listing } = await listingService.byLink(linkToken)
  queryClient.setQueryData(listingKeys.calendar(listing.id), calendar)
  return listing
}

/** What browse showed of a listing. */
export const browsedListing = (id?: string) => findListed<ListingCard>(listingKeys.browse(), id)

/** Asks for a listing as a finger lands on its card, so that the answer travels while its screen is drawn. */
export const readListingAhead = (id: string) => {
  readAhead({ key: listingKeys.record(id), read: () => listingService.read(id) })
  readAhead({ key: listingKeys.calendar(id), read: () => listingService.calendar(id) })
}

/** A listing by its id, its link or both. */
export const useListing = (id?: string, linkToken?: string) => useRead({
  key: listingKeys.record(id, linkToken),
  read: () => (id ? listingService.read(id, linkToken) : readByLink(linkToken ?? '')),
  standIn: () => findListed<Listing>(listingKeys.mine, id),
  enabled: Boolean(id ?? linkToken),
})

/** A screen can ask for it beside the listing, before the part that draws it is there. */
export const useListingCalendar = (id = '', linkToken?: string) =>
  useRead({
    key: listingKeys.calendar(id),
    read: () => listingService.calendar(id, linkToken),
    enabled: id !== '',
    staleTime: READ_AHEAD_MS,
  })

export const useMyListings = () => usePages({ key: listingKeys.mine, read: listingService.mine })

export const usePublicProfile = (username: string) =>
  useRead({ key: listingKeys.browse('profile', username.toLowerCase()), read: () => listingService.profile(username) })

const currentPlan = () => useSession.getState().user?.plan ?? 'free'

const hasRoomBeside = (listings: Listing[]) =>
  hasRoom(currentPlan(), 'listings', listings.filter(({ status }) => status === 'active').length)

/** Opens the editor, or the upgrade at once where the plan is full, so that nobody fills in a form only to be refused. */
export const useRentOut = () => {
  const { items: known } = useMyListings()
  return useAction(async () => {
    // Only a no is worth asking the server about, since it has the last word on saving.
    const [{ items }] = known && hasRoomBeside(known) ? [{ items: known }] : await Promise.all([listingService.mine(), refreshUser()])
    if (hasRoomBeside(items)) {
      navigationRef.navigate('ListingEditor')
    } else {
      navigationRef.navigate('Upgrade', { kind: 'listings', limit: planLimits[currentPlan()].listings, next: 'ListingEditor' })
    }
  })
}

/** Pauses an active listing and resumes a paused one. */
export const useToggleStatus = ({ id, status }: Listing) => {
  const t = useTexts(ownListingTexts)
  const next = status === 'active' ? 'paused' : 'active'
  return useAction(async () => showListing(await listingService.update(id, { status: next })), { success: t(`now_${next}`) })
}

export const useDeleteListing = (id: string, onDeleted: () => void) => {
  const t = useTexts(ownListingTexts)
  const remove = useAction(() => listingService.remove(id), {
    success: t('deleted'),
    onDone: () => {
      onDeleted()
      void refreshListings()
    },
  })
  return async () =>
    (await confirm({ title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('deleteListing'), danger: true }))
    && remove.run()
}

export const useBlockedDates = (id: string, onBlocked: () => void) => {
  const show = (calendar: unknown) => queryClient.setQueryData(listingKeys.calendar(id), calendar)
  return {
    block: useAction(async (range: DateRange) => show(await listingService.blockDates(id, range)), { onDone: onBlocked }),
    unblock: useAction(async (blockId: string) => show(await listingService.unblockDates(id, blockId))),
  }
}
