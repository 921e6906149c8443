import { useWatch } from 'react-hook-form'
import { daySchema, type Listing } from '@slr/contract'
import { listingTexts, productTexts, rentalTermTexts } from '@slr/lang'
import { AmountField, CheckboxField, ChoiceField, DateField, LeaveGuard, TextField } from '@/components/form'
import { Quote } from '@/components/rental/Quote'
import { RentalHeading } from '@/components/rental/RentalHeading'
import { Button, Card, Inline, Pending, Screen, Section, Tag, Text } from '@/components/ui'
import { useListing, useListingCalendar } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useRentalOffer, type RentalOfferForm } from '@/hooks/useRentalOffer'
import { useTexts } from '@/hooks/useTexts'
import { useUserSearch } from '@/hooks/useUserSearch'
import { offerTexts } from '@/lang/rentalOffer'
import type { ScreenProps } from '@/navigation/types'

interface OfferProps {
  listing: Listing
  /** Where the owner lives. */
  today?: string
}

const MAX_SUGGESTIONS = 5

const Who = ({ form }: { form: RentalOfferForm }) => {
  const t = useTexts(offerTexts)
  const { person } = useFormat()
  const [shareLink, typed] = useWatch({ control: form.control, name: ['shareLink', 'counterpartyUsername'] })
  const { people } = useUserSearch(typed)
  const ways = [
    { value: false, label: t('byUsername'), icon: 'alternate-email' },
    { value: true, label: t('byLink'), icon: 'link' },
  ] as const
  return (
    <Section title={t('who')} icon="person">
      <ChoiceField form={form} name="shareLink" label={t('who')} hideLabel options={ways} />
      {shareLink ? (
        <Text variant="small" color="muted">
          {t('linkHint')}
        </Text>
      ) : (
        <TextField form={form} name="counterpartyUsername" label={t('username')} icon="search" autoCapitalize="none" autoCorrect={false} />
      )}
      {!shareLink && people.length > 0 && (
        <Inline gap="xs">
          {people.slice(0, MAX_SUGGESTIONS).map((found) => (
            <Tag
              key={found.id}
              label={person(found)}
              selected={found.username === typed}
              onPress={() => form.setValue('counterpartyUsername', found.username, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Inline>
      )}
    </Section>
  )
}

const Terms = ({ form, listing, today = '' }: OfferProps & { form: RentalOfferForm }) => {
  const t = useTexts(offerTexts)
  const term = useTexts(rentalTermTexts)
  const period = useTexts(listingTexts)(`per_${listing.period}`)
  const typed = useWatch({ control: form.control })
  const [startDate, endDate] = [typed.startDate, typed.endDate].map((day) => daySchema.safeParse(day).data)
  const { currency } = listing
  const terms = {
    ...listing,
    depositMinor: typed.depositMinor || 0,
    ...!!typed.priceMinor && { priceMinor: typed.priceMinor, longStay: null },
  }
  return (
    <>
      <Section title={t('terms')} icon="event">
        <DateField form={form} name="startDate" label={term('firstDay')} helper={t('startHint')} />
        <DateField form={form} name="endDate" label={term('returnDay')} min={startDate} />
        <AmountField form={form} name="priceMinor" label={t('price', { period })} helper={t('priceHint')} currency={currency} />
        <AmountField form={form} name="depositMinor" label={term('deposit')} currency={currency} allowZero />
        {startDate && endDate && startDate <= endDate && <Quote terms={terms} dates={{ startDate, endDate }} />}
      </Section>
      {startDate && startDate < today && (
        <Section title={t('running')} icon="history">
          <DateField form={form} name="paidUntil" label={t('paidUntil')} helper={t('paidUntilHint')} min={startDate} />
          {terms.depositMinor > 0 && <CheckboxField form={form} name="depositPaid" label={t('depositPaid')} />}
        </Section>
      )}
    </>
  )
}

const OfferForm = ({ listing, today }: OfferProps) => {
  const t = useTexts(offerTexts)
  const product = useTexts(productTexts)
  const { form, busy, submit } = useRentalOffer(listing, today)
  const { id, title, type, photoKeys: [cover = ''] } = listing
  return (
    <Screen title={t('title')} footer={<Button needsServer label={t('send')} busy={busy} onPress={submit} />}>
      <LeaveGuard form={form} />
      <Card>
        <RentalHeading listingId={id} photoKey={cover} type={type} title={title}>
          <Text variant="small" color="muted">{t('hint')}</Text>
        </RentalHeading>
      </Card>
      <Who form={form} />
      <Terms form={form} listing={listing} today={today} />
      <Card><TextField form={form} name="message" label={t('message')} multiline /></Card>
      <Text variant="caption" color="muted" center>{product('disclaimer')}</Text>
    </Screen>
  )
}

const RentalOfferScreen = ({ route: { params: { listingId } } }: ScreenProps<'RentalOffer'>) => {
  const t = useTexts(offerTexts)
  const query = useListing(listingId)
  const today = useListingCalendar(listingId).data?.today
  return query.data ? <OfferForm listing={query.data} today={today} /> : <Screen title={t('title')}><Pending query={query} /></Screen>
}

export default RentalOfferScreen
