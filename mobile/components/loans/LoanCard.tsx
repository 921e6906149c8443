import { useNavigation } from '@react-navigation/native'
import type { LoanRow } from '@slr/contract'
import { UnreadMark } from '@/components/conversation/UnreadMark'
import { Card, Inline, Stack, Text } from '@/components/ui'
import { isYourTurn } from '@/hooks/loans/useLoans'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { LoanParty } from './LoanParty'
import { LoanProgress } from './LoanProgress'
import { headlineOf } from './status'

interface LoanCardProps {
  loan: LoanRow
}

export const LoanCard = ({ loan }: LoanCardProps) => {
  const navigation = useNavigation()
  const { t, money } = useLoanWords(loan)
  const { label, minor } = headlineOf(loan)
  return (
    <Card onPress={() => navigation.navigate('Loan', { id: loan.id })}>
      <Stack>
        <LoanParty loan={loan} detail={loan.title || loan.other?.displayName} />
        <Inline spread>
          <Inline>
            <Text color="muted">{t(label)}</Text>
            <Text variant="amount">{minor === undefined ? t('nothingLeft') : money(minor)}</Text>
          </Inline>
          <Inline>
            <UnreadMark threadId={loan.id} />
            {isYourTurn(loan) && <Text variant="label" color="primary">{t('yourTurn')}</Text>}
          </Inline>
        </Inline>
        <LoanProgress loan={loan} />
      </Stack>
    </Card>
  )
}
