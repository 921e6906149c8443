import { ComingUpRow } from '@/components/comingUp/ComingUpRow'
import { LoanCard } from '@/components/loans/LoanCard'
import { LoanTotalsCard } from '@/components/loans/LoanTotalsCard'
import { NewLoanButtons } from '@/components/loans/NewLoanButtons'
import { TermsCard } from '@/components/operator/TermsCard'
import { Button, EmptyState, PagedList, Screen, Stack, Text } from '@/components/ui'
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
  return (
    <Screen title={t('loans')} scroll={false} footer={items.length > 0 && <NewLoanButtons />}>
      <PagedList
        pages={pages}
        header={(
          <>
            <TermsCard />
            <ComingUpRow />
            {!!totals?.currencies.length && <LoanTotalsCard totals={totals} />}
          </>
        )}
        empty={(
          <EmptyState icon="handshake" title={t('empty')} message={t('emptyHint')}>
            <NewLoanButtons stacked />
            <Button variant="text" label={links('enterCode')} onPress={() => navigation.navigate('EnterCode')} />
          </EmptyState>
        )}
        renderItem={(loan, index) => {
          const above = items[index - 1]
          return (
            <Stack gap="sm">
              {(!above || groupOf(above) !== groupOf(loan)) && (
                <Text variant="label" color="muted" role="heading" aria-level={2}>{t(groupOf(loan))}</Text>
              )}
              <LoanCard loan={loan} />
            </Stack>
          )
        }}
      />
    </Screen>
  )
}

export default LoansScreen
