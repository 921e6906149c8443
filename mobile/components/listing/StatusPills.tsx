import type { Listing } from '@slr/contract'
import { Pill } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { ownListingTexts } from '@/lang/ownListings'

/** A listing's status and visibility, for its owner. */
export const StatusPills = ({ listing: { status, visibility, takenDown } }: { listing: Listing }) => {
  const t = useTexts(ownListingTexts)
  return (
    <>
      {takenDown ? <Pill tone="bad" label={t('takenDown')} /> : <Pill tone={status === 'active' ? 'good' : 'neutral'} label={t(status)} />}
      <Pill icon={visibility === 'public' ? 'public' : 'lock'} label={t(visibility)} />
    </>
  )
}
