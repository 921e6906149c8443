import type { Listing } from '@slr/contract'
import { reportReasonTexts } from '@slr/lang'
import { Notice, Pill } from '@/components/ui'
import { useOperator } from '@/hooks/useOperator'
import { useTexts } from '@/hooks/useTexts'
import { ownListingTexts } from '@/lang/ownListings'

type Withheld = NonNullable<Listing['withheld']>

const toneOf = ({ cause }: Withheld) => (cause === 'held' ? 'waiting' : 'bad')

/** A listing's status and visibility, for its owner. One that is withheld is visible to nobody. */
export const StatusPills = ({ listing: { status, visibility, withheld } }: { listing: Listing }) => {
  const t = useTexts(ownListingTexts)
  return withheld
    ? <Pill tone={toneOf(withheld)} icon="visibility-off" label={t(withheld.cause)} />
    : (
        <>
          <Pill tone={status === 'active' ? 'good' : 'neutral'} label={t(status)} />
          <Pill icon={visibility === 'public' ? 'public' : 'lock'} label={t(visibility)} />
        </>
      )
}

/** Why nobody can open a listing, and what its owner can do. */
export const WithheldNotice = ({ withheld }: { withheld: Withheld }) => {
  const t = useTexts(ownListingTexts)
  const reasons = useTexts(reportReasonTexts)
  const { contactEmail } = useOperator()
  const { cause, reason } = withheld
  const lines = [
    t(`${cause}_why`),
    reason && t('reason', { reason: reasons(reason) }),
    contactEmail && t('contest', { address: contactEmail }),
  ]
  return <Notice tone={toneOf(withheld)} message={lines.filter(Boolean).join(' ')} />
}
