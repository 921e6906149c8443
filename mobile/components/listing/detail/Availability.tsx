import { useState } from 'react'
import type { Listing } from '@slr/contract'
import { addDays, type DateRange, type PickedDates } from '@slr/rules'
import { Quote } from '@/components/rental/Quote'
import { Button, IconButton, Pending, Placeholders, Row, Section, Text } from '@/components/ui'
import { useBlockedDates, useListingCalendar } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import { ownListingTexts } from '@/lang/ownListings'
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
  const { startDate, endDate } = value
  return (
    <Section icon="event" title={t('availability')}>
      {calendar.data
        ? <RangeCalendar {...calendar.data} value={value} onChange={onChange} />
        : <Pending query={calendar} placeholder={<Placeholders count={1} />} />}
      {startDate && endDate
        ? <Quote terms={listing} dates={{ startDate, endDate }} />
        : <Text variant="small" color="muted">{t(startDate ? 'pickEnd' : 'pickStart')}</Text>}
    </Section>
  )
}

/** The taken dates, where the owner blocks and frees their own. */
export const OwnerCalendar = ({ listingId }: { listingId: string }) => {
  const t = useTexts(ownListingTexts)
  const detail = useTexts(listingDetailTexts)
  const { day } = useFormat()
  const calendar = useListingCalendar(listingId)
  const [picked, setPicked] = useState<PickedDates>({})
  const { block, unblock } = useBlockedDates(listingId, () => setPicked({}))
  const range = picked.startDate ? { startDate: picked.startDate, endDate: addDays(picked.endDate ?? picked.startDate, 1) } : undefined
  const nameOf = ({ startDate, endDate }: DateRange) => [...new Set([startDate, addDays(endDate, -1)])].map((date) => day(date, 'short')).join(' – ')

  return (
    <Section icon="event" title={detail('availability')}>
      {calendar.data
        ? <RangeCalendar {...calendar.data} holdsLastDay value={picked} onChange={setPicked} />
        : <Pending query={calendar} placeholder={<Placeholders count={1} />} />}
      {range
        ? <Button small needsServer variant="secondary" icon="event-busy" label={t('block', { dates: nameOf(range) })} busy={block.busy} onPress={() => block.run(range)} />
        : <Text variant="small" color="muted">{t('blockHint')}</Text>}
      {calendar.data?.taken.map(({ blockId, ...dates }) => blockId && (
        <Row
          key={blockId}
          icon="event-busy"
          title={nameOf(dates)}
          detail={t('blocked')}
          right={<IconButton needsServer icon="close" color="muted" label={t('unblock', { dates: nameOf(dates) })} onPress={() => unblock.run(blockId)} />}
        />
      ))}
    </Section>
  )
}
