import { useState } from 'react'
import { Button, EmptyState, Inline, PagedList, Tag } from '@/components/ui'
import { useRentals } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { CarriedDetails } from './CarriedDetails'
import { RentalCard } from './RentalCard'

const ROLES = [undefined, 'renter', 'owner'] as const

interface MyRentalsProps {
  onBrowse: () => void
}

/** A person's rentals, as renter and as owner. It fills a screen that does not scroll. */
export const MyRentals = ({ onBrowse }: MyRentalsProps) => {
  const t = useTexts(rentalTexts)
  const [shown, setShown] = useState<(typeof ROLES)[number]>()
  const pages = useRentals(shown)
  const filters = (
    <Inline>
      {ROLES.map((role) => (
        <Tag key={role ?? 'all'} label={t(role ? `as_${role}` : 'all')} selected={role === shown} onPress={() => setShown(role)} />
      ))}
    </Inline>
  )
  return (
    <PagedList
      pages={pages}
      header={(shown || pages.items?.length !== 0) && <>{filters}{(pages.isPaused || !pages.items) && <CarriedDetails />}</>}
      renderItem={(rental) => <RentalCard rental={rental} />}
      empty={(
        <EmptyState icon="vpn-key" title={t('empty')} message={t('emptyHint')}>
          {shown !== 'owner' && <Button label={t('findSomething')} onPress={onBrowse} />}
        </EmptyState>
      )}
    />
  )
}
