import { LoanCard } from '@/components/loans/LoanCard'
import { LoanTotalsCard } from '@/components/loans/LoanTotalsCard'
import { Button, ButtonRow, EmptyState, PagedList, Screen, Stack, Text } from '@/components/ui'
import { groupOf, useLoans } from '@/hooks/loans/useLoans'
import { useTexts } from '@/hooks/useTexts'
import { linkTexts } from '@/lang/links'
import { loanListTexts } from '@/lang/loans/list'
import type { ScreenProps } from '@/navigation/types'

const LoansScreen = ({ navigation }: ScreenProps<'Loans'>) => {
  const t = useTexts(loanListTexts)
  const links = useTexts(linkTexts)
  const { pages, totals } = useLoans()
  const { items = [] } = pages
  const small = items.length > 0
  const request = <Button needsServer small={small} icon="call-received" label={t('request')} onPress={() => navigation.navigate('NewLoan', { role: 'borrower' })} />
  const lend = <Button needsServer small={small} variant="secondary" icon="call-made" label={t('lend')} onPress={() => navigation.navigate('NewLoan', { role: 'lender' })} />
  return (
    <Screen title={t('loans')} scroll={false} footer={items.length > 0 && <ButtonRow>{request}{lend}</ButtonRow>}>
      <PagedList
        pages={pages}
        header={!!totals?.currencies.length && <LoanTotalsCard totals={totals} />}
        empty={(
          <EmptyState icon="handshake" title={t('empty')} message={t('emptyHint')}>
            {request}
            {lend}
            <Button variant="text" label={links('enterCode')} onPress={() => navigation.navigate('EnterCode')} />
          </EmptyState>
        )}
        renderItem={(loan, index) => {
          const above = items[index - 1]
          return (
            <Stack gap="sm">
              {(!above || groupOf(above) !== groupOf(loan)) && <Text variant="label" color="muted" role="heading" aria-level={2}>{t(groupOf(loan))}</Text>}
              <LoanCard loan={loan} />
            </Stack>
          )
        }}
      />
    </Screen>
  )
}

export default LoansScreen
