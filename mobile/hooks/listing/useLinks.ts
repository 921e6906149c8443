import { useEffect, useEffectEvent } from 'react'
import { dealKindSchema, type DealKind, type Listing } from '@slr/contract'
import { linkTexts } from '@/lang/links'
import { inviteService, listingService } from '@/services/listingService'
import { confirm } from '@/stores/confirm'
import { listingKeys, showListing } from '@/stores/listings'
import { refreshDealLists } from '@/stores/queries'
import { useAction } from '../useAction'
import { useRead } from '../useRead'
import { useTexts } from '../useTexts'

/** Claims an invite as soon as it is opened. Its creator, or whoever claimed it before, is taken to it all the same. */
export const useClaim = (token: string, arrive: (kind: DealKind, refId: string, rentalId?: string) => void) => {
  const claim = useAction(() => inviteService.claim(token), {
    onDone: ({ kind, refId, rentalId }) => {
      void refreshDealLists()
      arrive(kind, refId, rentalId)
    },
    onFailure: ({ details }) => {
      const { data: kind } = dealKindSchema.safeParse(details?.kind)
      if (kind) {
        arrive(kind, String(details?.refId), details?.rentalId?.toString())
      }
      return true
    },
  })
  const start = useEffectEvent(claim.run)
  useEffect(() => void start(), [token])
  return claim
}

export const useInvites = (id: string) => useRead({ key: listingKeys.invites(id), read: () => inviteService.list(id) })

/** What an owner does with a listing's link and its one-person invites. */
export const useListingLinks = ({ id, visibility }: Listing, invites: ReturnType<typeof useInvites>) => {
  const t = useTexts(linkTexts)
  const onDone = () => invites.refetch()
  const replace = useAction(async () => showListing(await listingService.replaceLink(id)), { success: t('replaced') })
  const withdraw = useAction(inviteService.withdraw, { success: t('withdrawn'), onDone })

  return {
    invite: useAction(() => inviteService.create(id), { onDone }),
    replace: async () =>
      await confirm({ title: t('replaceTitle'), message: t(`replace_${visibility}`), confirmLabel: t('replace'), danger: true })
      && replace.run(),
    withdraw: async (token: string) =>
      (await confirm({ title: t('withdrawTitle'), message: t('withdrawMessage'), confirmLabel: t('withdraw'), danger: true }))
      && withdraw.run(token),
  }
}
