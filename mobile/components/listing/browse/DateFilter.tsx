import { useState } from 'react'
import { useController } from 'react-hook-form'
import { dayIn, type PickedDates } from '@slr/rules'
import { Button, Dialog, Tag, Text } from '@/components/ui'
import type { FilterForm } from '@/hooks/listing/useBrowse'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { listingDetailTexts } from '@/lang/listingDetail'
import { deviceTimeZone } from '@/platform/locale'
import { useDatesName } from '../parts'
import { RangeCalendar } from '../RangeCalendar'

/** The first day and the day of return, in two taps on a calendar. */
export const DateFilter = ({ form }: { form: FilterForm }) => {
  const t = useTexts(browseTexts)
  const detail = useTexts(listingDetailTexts)
  const nameOf = useDatesName()
  const { value: dates, onChange } = useController({ control: form.control, name: 'dates' }).field
  const [picked, setPicked] = useState<PickedDates>()

  const settle = (chosen: PickedDates | null) => {
    setPicked(undefined)
    onChange(chosen)
  }
  const pick = (next: PickedDates) => (next.endDate ? settle(next) : setPicked(next))

  return (
    <>
      <Tag icon="event" label={dates ? nameOf(dates) : t('anyDates')} lit={Boolean(dates)} onPress={() => setPicked(dates ?? {})} />
      {picked && (
        <Dialog title={t('dates')} onClose={() => setPicked(undefined)}>
          <Text variant="small" color="muted" aria-live="polite">
            {picked.startDate && !picked.endDate ? detail('pickEnd') : t('pickStart')}
          </Text>
          <RangeCalendar today={dayIn(new Date(), deviceTimeZone())} taken={[]} value={picked} onChange={pick} />
          {dates && <Button small variant="secondary" label={t('clearDates')} onPress={() => settle(null)} />}
        </Dialog>
      )}
    </>
  )
}
