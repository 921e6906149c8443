import type { Listing } from '@slr/contract'
import { listingTexts, problemTexts, productTexts } from '@slr/lang'
import type { Availability } from '@slr/rules'
import { RequestDocuments } from '@/components/badges/RequestDocuments'
import { LeaveGuard, TextField } from '@/components/form'
import { Later } from '@/components/Later'
import { RentalHeading } from '@/components/rental/RentalHeading'
import { RequestDates } from '@/components/rental/RequestDates'
import { Button, Card, Notice, Pending, Screen, Text } from '@/components/ui'
import { useListing, useListingCalendar } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useRentalRequest } from '@/hooks/useRentalRequest'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import type { RentalParams } from '@/navigation/routes/rentals'
import type { ScreenProps } from '@/navigation/types'

interface RequestFormProps {
  listing: Listing
  calendar?: Availability
  params: RentalParams['RentalRequest']
}

const RequestForm = ({ listing, calendar, params }: RequestFormProps) => {
  const t = useTexts(rentalTexts)
  const words = useTexts(listingTexts)
  const problems = useTexts(problemTexts)
  const product = useTexts(productTexts)
  const format = useFormat()
  const { id, title, photoKeys: [cover = ''], priceMinor, currency, period, takesRequests } = listing
  const { linkToken } = params
  const { form, uploads, requiredDocs, blocked, busy, submit } = useRentalRequest(listing, linkToken, params)
  const person = format.person(listing.owner)

  const footer = (
    <>
      {blocked && <Text variant="small" color="muted" center>{problems('documents_missing')}</Text>}
      <Button needsServer label={t('sendRequest')} disabled={blocked || !takesRequests} busy={busy} onPress={submit} />
    </>
  )

  return (
    <Screen title={t('requestTitle')} footer={footer}>
      <LeaveGuard form={form} holdsFiles={Object.values(uploads).some(({ held }) => held)} />
      <Card>
        <RentalHeading listingId={id} photoKey={cover} linkToken={linkToken} type={listing.type} title={title}>
          <Text variant="small" color="muted">{t('from_owner', { person })}</Text>
          <Text>{format.money(priceMinor, currency)} {words(`per_${period}`)}</Text>
        </RentalHeading>
      </Card>
      {!takesRequests && <Notice tone="waiting" message={problems('rental_listing_paused')} />}
      <RequestDates form={form} listing={listing} calendar={calendar} />
      <Later inSight={!calendar?.taken.length}>
        <RequestDocuments listing={listing} asked={requiredDocs} uploads={uploads} />
        <Card>
          <TextField form={form} name="message" label={t('message')} multiline />
        </Card>
        <Text variant="caption" color="muted" center>{product('disclaimer')}</Text>
      </Later>
    </Screen>
  )
}

const RentalRequestScreen = ({ route: { params } }: ScreenProps<'RentalRequest'>) => {
  const t = useTexts(rentalTexts)
  const query = useListing(params.listingId, params.linkToken)
  const calendar = useListingCalendar(params.listingId, params.linkToken).data
  return query.data ? (
    <RequestForm listing={query.data} calendar={calendar} params={params} />
  ) : (
    <Screen title={t('requestTitle')}>
      <Pending query={query} />
    </Screen>
  )
}

export default RentalRequestScreen
