import { StyleSheet, View } from 'react-native'
import type { Listing } from '@slr/contract'
import { listingTexts, problemTexts, productTexts } from '@slr/lang'
import { AttachmentPicker } from '@/components/attachments'
import { DateField, TextField } from '@/components/form'
import { RangeCalendar } from '@/components/listing/RangeCalendar'
import { Quote } from '@/components/rental/Quote'
import { RentalHeading } from '@/components/rental/RentalHeading'
import { Button, Card, Notice, Pending, Screen, Section, Text } from '@/components/ui'
import { useListing, useListingCalendar } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useRentalRequest } from '@/hooks/useRentalRequest'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import type { RentalParams } from '@/navigation/routes/rentals'
import type { ScreenProps } from '@/navigation/types'
import { space } from '@/theme'

interface RequestFormProps {
  listing: Listing
  params: RentalParams['RentalRequest']
}

const RequestForm = ({ listing, params }: RequestFormProps) => {
  const t = useTexts(rentalTexts)
  const words = useTexts(listingTexts)
  const problems = useTexts(problemTexts)
  const product = useTexts(productTexts)
  const format = useFormat()
  const { id, title, photoKeys: [cover = ''], priceMinor, currency, period, requiredDocs, takesRequests } = listing
  const { linkToken } = params
  const { form, uploads, dates, pickDates, blocked, busy, submit } = useRentalRequest(listing, linkToken, params)
  const { startDate, endDate } = dates
  const calendar = useListingCalendar(id, linkToken).data
  const person = format.person(listing.owner)

  const footer = (
    <>
      {blocked && <Text variant="small" color="muted" center>{problems('documents_missing')}</Text>}
      <Button shared label={t('sendRequest')} disabled={blocked || !takesRequests} busy={busy} onPress={submit} />
    </>
  )

  return (
    <Screen title={t('requestTitle')} footer={footer}>
      <Card>
        <RentalHeading listingId={id} photoKey={cover} linkToken={linkToken} type={listing.type} title={title}>
          <Text variant="small" color="muted">{t('from_owner', { person })}</Text>
          <Text>{format.money(priceMinor, currency)} {words(`per_${period}`)}</Text>
        </RentalHeading>
      </Card>
      {!takesRequests && <Notice tone="waiting" message={problems('rental_listing_paused')} />}
      <Section title={t('dates')} icon="event">
        <View style={styles.dates}>
          <DateField form={form} name="startDate" label={t('firstDay')} min={calendar?.today} style={styles.date} />
          <DateField form={form} name="endDate" label={t('returnDay')} min={startDate ?? calendar?.today} style={styles.date} />
        </View>
        {!!calendar?.taken.length && <RangeCalendar key={startDate?.slice(0, 7)} {...calendar} value={dates} onChange={pickDates} />}
        <Text variant="small" color="muted">{t('datesHint')}</Text>
        {startDate && endDate && startDate <= endDate && <Quote terms={listing} dates={{ startDate, endDate }} />}
      </Section>
      {requiredDocs.length > 0 && (
        <Section title={t('documents')} icon="badge">
          <Text variant="small" color="muted">{t('documentsHint', { person })}</Text>
          {requiredDocs.map((kind) => <AttachmentPicker key={kind} uploads={uploads[kind]} label={words(`needs_${kind}`)} />)}
        </Section>
      )}
      <Card>
        <TextField form={form} name="message" label={t('message')} multiline />
      </Card>
      <Text variant="caption" color="muted" center>{product('disclaimer')}</Text>
    </Screen>
  )
}

const RentalRequestScreen = ({ route: { params } }: ScreenProps<'RentalRequest'>) => {
  const t = useTexts(rentalTexts)
  const query = useListing(params.listingId, params.linkToken)
  return query.data ? <RequestForm listing={query.data} params={params} /> : <Screen title={t('requestTitle')}><Pending query={query} /></Screen>
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  date: { flexGrow: 1, flexBasis: 150 },
})

export default RentalRequestScreen
