import { useState } from 'react'
import { loanTermsOfDebt } from '@slr/rules'
import { trackerTexts } from '@/lang/tracker'
import { archiveItem, deviceToday, findItem } from '@/stores/tracker'
import type { OfferValues } from './loans/offerValues'
import { useTexts } from './useTexts'
import { useTrackerAction } from './useTracker'

const offerOf = (id?: string): Partial<OfferValues> => {
  const item = id ? findItem(id) : undefined
  if (!item) {
    return {}
  }
  const terms = loanTermsOfDebt(item, deviceToday())
  return {
    ...terms,
    alreadyFunded: true,
    inInstallments: 'interval' in terms,
    repaid: terms.priorPayments.length > 0 ? 'as_listed' : 'nothing',
  }
}

/** A Tracker debt as the values of a loan offer. `archive` keeps it from being counted twice once the offer is sent. */
export const useSharedDebt = (id?: string) => {
  const t = useTexts(trackerTexts)
  const [offer] = useState(() => offerOf(id))
  const { run } = useTrackerAction(archiveItem, { success: t('shared', { title: offer.title ?? '' }) })
  return { offer, archive: () => id && offer.title && run(id) }
}
