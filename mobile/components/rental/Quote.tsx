import { listingTexts, rentalTermTexts } from '@slr/lang'
import { isPaidEachPeriod, quoteRental, type DateRange, type Rate } from '@slr/rules'
import { Card, Inline, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'

interface QuoteProps {
  terms: Rate & { currency: string, depositMinor: number }
  dates: DateRange
}

const Line = ({ label, value }: { label: string, value: string }) => (
  <Inline spread>
    <Text variant="small" tone="good">{label}</Text>
    <Text variant="label" tone="good">{value}</Text>
  </Inline>
)

/** What some dates cost, and the deposit apart. Rent that is paid each period leads with what is due before the keys. */
export const Quote = ({ terms, dates }: QuoteProps) => {
  const t = useTexts(rentalTexts)
  const term = useTexts(rentalTermTexts)
  const words = useTexts(listingTexts)
  const format = useFormat()
  const { currency, period, depositMinor } = terms
  const money = (minor: number) => format.money(minor, currency)
  const { periods, priceMinor, totalMinor, firstMinor } = quoteRental(terms, dates)
  const isEach = isPaidEachPeriod(terms) && periods > 1
  const price = money(priceMinor)
  const rate = isPaidEachPeriod(terms) ? `${price} ${words(`per_${period}`)}` : t(period, { price, count: periods })
  return (
    <Card tone="good">
      <Inline spread>
        <Stack gap="xs">
          <Text variant="strong" tone="good">{isEach ? t('firstRent') : term('total')}</Text>
          <Text variant="small" tone="good">{isEach ? t('thenRate', { rate }) : rate}</Text>
        </Stack>
        <Text variant="amount" tone="good">{money(firstMinor)}</Text>
      </Inline>
      {depositMinor > 0 && <Line label={term('depositApart')} value={money(depositMinor)} />}
      {isEach && <Line label={t('inAll', { count: periods })} value={money(totalMinor)} />}
    </Card>
  )
}
