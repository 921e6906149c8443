import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { MAX_REVIEW_PAGES, type CheckedListing, type Verification } from '@slr/contract'
import { clearsOwnerBadge } from '@slr/rules'
import { verificationTexts } from '@/lang/badges'
import { commonTexts } from '@/lang/common'
import { badgeService } from '@/services/badgeService'
import { confirm } from '@/stores/confirm'
import { queryClient } from '@/stores/queries'
import { refreshUser } from '@/stores/session'
import { useAction } from './useAction'
import { useRead } from './useRead'
import { useTexts } from './useTexts'
import { useUploads } from './useUploads'
import { useUser } from './useUser'
import { useAskBeforeLeaving } from './useZodForm'

const refresh = () => queryClient.invalidateQueries({ queryKey: ['verification'] })

/** Whether documents can be sent now. */
export const takesDocuments = ({ status, renewable = false }: Verification) => status !== 'pending' && (status !== 'verified' || renewable)

/** Where the person's identity review stands. It and the account's badge each bring the other up to date. */
export const useIdentity = () => {
  const { identityVerified } = useUser()
  const identity = useRead({ key: ['verification', 'identity'], read: () => badgeService.verification() })
  const disagree = identity.data !== undefined && (identity.data.status === 'verified' || !!identity.data.expiresOn) !== identityVerified

  useEffect(() => {
    if (disagree) {
      void Promise.allSettled([refreshUser(), refresh()])
    }
  }, [disagree])
  return identity
}

/** The pages of an ID on their way to review. Back leads from the last look to the pages, and leaving those unsent asks first. */
export const useIdentityPages = () => {
  const uploads = useUploads({ kind: 'id', max: MAX_REVIEW_PAGES })
  const [looking, setLooking] = useState(false)
  useAskBeforeLeaving(uploads.held && !looking)
  usePreventRemove(looking, () => setLooking(false))

  const onDone = async () => {
    await refresh()
    uploads.clear()
    setLooking(false)
  }
  const send = useAction(badgeService.sendIdentity, { onDone })
  return { uploads, looking, setLooking, busy: send.busy, send: () => send.run({ docIds: uploads.ids }) }
}

/** Where a listing's ownership review stands. A listing that is not saved yet has none. */
export const useOwnership = (listingId: string | undefined) =>
  useRead({
    key: ['verification', 'listing', listingId],
    read: () => badgeService.verification(listingId),
    enabled: listingId !== undefined,
  })

/** Takes the documents of a listing, or else the person's ID, out of review after asking. */
export const useWithdrawal = (listingId?: string) => {
  const t = useTexts(verificationTexts)
  const { run, busy } = useAction(() => badgeService.withdraw(listingId), { onDone: refresh })
  const withdraw = async () =>
    (await confirm({ title: t('withdrawTitle'), message: t('withdrawHint'), confirmLabel: t('withdraw'), danger: true })) && run()
  return { withdraw, busy }
}

/** Gives a check for the editor to await before saving: true to go on, after a warning if the edit ends Owner-verified. */
export const useOwnerBadgeWarning = (listingId: string | undefined) => {
  const t = useTexts(verificationTexts)
  const common = useTexts(commonTexts)
  const { refetch } = useOwnership(listingId)

  return async (edited: CheckedListing) => {
    // The badge may have been granted while the editor was open.
    const checked = listingId && (await refetch()).data?.checkedListing
    return (
      !checked
      || !clearsOwnerBadge(checked, edited)
      || confirm({
        title: t('loseBadgeTitle'),
        message: t('loseBadgeHint'),
        confirmLabel: t('loseBadge'),
        cancelLabel: common('keepEditing'),
        danger: true,
      })
    )
  }
}
