import type { Rental } from '@slr/contract'
import { quoteRental, type DateRange } from '@slr/rules'
import { Card, Inline, Stack, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'

interface QuoteProps {
  terms: Pick<Rental, 'priceMinor' | 'currency' | 'period' | 'depositMinor'>
  dates: DateRange
}

/** What some dates cost, and the deposit apart. */
export const Quote = ({ terms, dates }: QuoteProps) => {
  const t = useTexts(rentalTexts)
  const { money } = useFormat()
  const { priceMinor, currency, period, depositMinor } = terms
  const { periods, totalMinor } = quoteRental(terms, dates)
  return (
    <Card tone="good">
      <Inline spread>
        <Stack gap="xs">
          <Text variant="strong" tone="good">{t('total')}</Text>
          <Text variant="small" tone="good">{t(period, { price: money(priceMinor, currency), count: periods })}</Text>
        </Stack>
        <Text variant="amount" tone="good">{money(totalMinor, currency)}</Text>
      </Inline>
      {depositMinor > 0 && (
        <Inline spread>
          <Text variant="small" tone="good">{t('depositApart')}</Text>
          <Text variant="label" tone="good">{money(depositMinor, currency)}</Text>
        </Inline>
      )}
    </Card>
  )
}
