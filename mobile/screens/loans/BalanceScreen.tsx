import { Badges, ReportAndBlock } from '@/components/badges'
import { LoanCard } from '@/components/loans/LoanCard'
import { NewLoanButtons } from '@/components/loans/NewLoanButtons'
import { CurrencyBalance, SetOffs } from '@/components/loans/SettleUp'
import { Card, Initials, Notice, Pending, Row, RowWindow, Screen, Text } from '@/components/ui'
import { useBalance } from '@/hooks/loans/useBalance'
import { inListOrder } from '@/hooks/loans/useLoans'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { balanceTexts } from '@/lang/loans/balance'
import type { ScreenProps } from '@/navigation/types'
import { space } from '@/theme'

const FIRST_SHOWN = 10

/** What stands between two people: the net figure in each currency, settling up, and their loans. */
const BalanceScreen = ({ navigation, route: { params: { userId } } }: ScreenProps<'Balance'>) => {
  const t = useTexts(balanceTexts)
  const format = useFormat()
  const query = useBalance(userId)
  const balance = query.data
  if (!balance) {
    return <Screen title={t('between')}><Pending query={query} /></Screen>
  }
  const { person, currencies, loans } = balance
  const { username, displayName, deleted } = person
  const name = format.person(person)
  return (
    <Screen
      title={t('youAnd', { name })}
      onRefresh={query.refetch}
      actions={!deleted && <ReportAndBlock person={person} />}
      footer={!deleted && <NewLoanButtons username={username} />}
    >
      <Card>
        <Row
          left={<Initials person={person} />}
          title={displayName || name}
          detail={deleted ? undefined : t('seeProfile')}
          right={<Badges owner={person} compact plain />}
          onPress={deleted ? undefined : () => navigation.navigate('PersonProfile', { username })}
        />
      </Card>
      {currencies.length === 0 && <Notice tone="good" message={t('nothingOwed')} />}
      {currencies.map((sums) => <CurrencyBalance key={sums.currency} person={person} sums={sums} loans={loans} />)}
      {loans.length > 0 && <Text variant="label" color="muted" role="heading" aria-level={2}>{t('yourLoans')}</Text>}
      <RowWindow
        rows={inListOrder(loans)}
        first={FIRST_SHOWN}
        style={{ gap: space.gap }}
        renderRow={(loan) => <LoanCard key={loan.id} loan={loan} />}
      />
      <SetOffs balance={balance} />
    </Screen>
  )
}

export default BalanceScreen
