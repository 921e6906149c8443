import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sumOf } from '@slr/rules'
import { Fact, RowWindow, Stack, Text } from '@/components/ui'
import type { PastPayment } from '@/hooks/loans/offerValues'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { ledgerTexts } from '@/lang/ledger/words'
import { loanFormTexts } from '@/lang/loans/form'
import { space } from '@/theme'

interface PaymentListProps {
  payments: PastPayment[]
  currency: string
  renderEnd?: (payment: PastPayment) => ReactNode
}

const FIRST_SHOWN = 5

/** Past payments under their count and sum. */
export const PaymentList = ({ payments, currency, renderEnd }: PaymentListProps) => {
  const t = useTexts(loanFormTexts)
  const ledger = useTexts(ledgerTexts)
  const { money, day } = useFormat()
  return (
    <Stack gap="xs">
      <Fact
        strong
        label={t('paymentCount', { count: payments.length })}
        value={money(sumOf(payments, (one) => one.amountMinor), currency)}
      />
      <RowWindow
        rows={payments.map((payment, key) => ({ payment, key }))}
        first={FIRST_SHOWN}
        labels={{ before: ledger('showEarlier'), after: ledger('showLater') }}
        renderRow={({ payment, key }) => (
          <View key={key} style={styles.row}>
            <Text color="muted" style={styles.day}>{day(payment.paidOn)}</Text>
            <Text>{money(payment.amountMinor, currency)}</Text>
            {renderEnd?.(payment)}
          </View>
        )}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  day: { flex: 1 },
})
