import { useState } from 'react'
import type { Listing } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { addDays, daysBetween, rangesOverlap, type PickedDates } from '@slr/rules'
import { Quote } from '@/components/rental/Quote'
import { Button, IconButton, Notice, Pending, Placeholders, Row, Section, Text } from '@/components/ui'
import { useBlockedDates, useListingCalendar } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import { ownListingTexts } from '@/lang/ownListings'
import { useDatesName } from '../parts'
import { RangeCalendar } from '../RangeCalendar'

interface RenterCalendarProps {
  listing: Listing
  linkToken?: string
  value: PickedDates
  onChange: (dates: PickedDates) => void
}

/** The taken dates, and the price of those that a renter chooses. */
export const RenterCalendar = ({ listing, linkToken, value, onChange }: RenterCalendarProps) => {
  const t = useTexts(listingDetailTexts)
  const calendar = useListingCalendar(listing.id, linkToken)
  const problems = useTexts(problemTexts)
  const { startDate, endDate } = value
  const dates = startDate && endDate ? { startDate, endDate } : undefined
  const isTaken = dates && calendar.data?.taken.some((taken) => rangesOverlap(taken, dates))
  const isShort = dates && daysBetween(dates.startDate, dates.endDate) < listing.minDays
  return (
    <Section icon="event" title={t('availability')}>
      {calendar.data
        ? <RangeCalendar {...calendar.data} value={value} onChange={onChange} />
        : <Pending query={calendar} placeholder={<Placeholders count={1} />} />}
      {isTaken && <Notice tone="waiting" icon="event-busy" message={problems('dates_taken')} />}
      {isShort && <Notice tone="waiting" message={problems('listing_min_days', { count: listing.minDays })} />}
      {dates
        ? <Quote terms={listing} dates={dates} />
        : <Text variant="small" color="muted">{t(startDate ? 'pickEnd' : 'pickStart')}</Text>}
    </Section>
  )
}

/** The taken dates, where the owner blocks and frees their own. */
export const OwnerCalendar = ({ listingId }: { listingId: string }) => {
  const t = useTexts(ownListingTexts)
  const detail = useTexts(listingDetailTexts)
  const nameOf = useDatesName()
  const calendar = useListingCalendar(listingId)
  const [picked, setPicked] = useState<PickedDates>({})
  const { block, unblock } = useBlockedDates(listingId, () => setPicked({}))
  const range = picked.startDate ? { startDate: picked.startDate, endDate: addDays(picked.endDate ?? picked.startDate, 1) } : undefined

  return (
    <Section icon="event" title={detail('availability')}>
      {calendar.data
        ? <RangeCalendar {...calendar.data} holdsLastDay value={picked} onChange={setPicked} />
        : <Pending query={calendar} placeholder={<Placeholders count={1} />} />}
      {range
        ? (
            <Button
              small
              needsServer
              variant="secondary"
              icon="event-busy"
              label={t('block', { dates: nameOf(range, true) })}
              busy={block.busy}
              onPress={() => block.run(range)}
            />
          )
        : <Text variant="small" color="muted">{t('blockHint')}</Text>}
      {calendar.data?.taken.map(({ blockId, ...dates }) => blockId && (
        <Row
          key={blockId}
          icon="event-busy"
          title={nameOf(dates, true)}
          detail={t('blocked')}
          right={(
            <IconButton
              needsServer
              icon="close"
              color="muted"
              label={t('unblock', { dates: nameOf(dates, true) })}
              onPress={() => unblock.run(blockId)}
            />
          )}
        />
      ))}
    </Section>
  )
}
