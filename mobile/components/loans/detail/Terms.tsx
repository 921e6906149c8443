import { useNavigation } from '@react-navigation/native'
import type { Loan } from '@slr/contract'
import { beganOutside, describeLoanTerms, offerChanges, sumOf } from '@slr/rules'
import { BeforeAndAfter } from '@/components/ledger/BalanceChange'
import { Button, ButtonRow, Fact, Notice, Section, Stack, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'
import type { LoanPartProps } from './MoveButton'

const CHANGES = [{ action: 'edit', route: 'EditLoan' }, { action: 'propose', route: 'ReviseLoan' }] as const

/** Each term that an edit has changed in a pending offer. */
export const OfferChanges = ({ loan }: { loan: Loan }) => {
  const { language, locale } = useFormat()
  return offerChanges(loan, language, locale).map((change) => <BeforeAndAfter key={change.label} {...change} />)
}

export const Terms = ({ loan, ask }: LoanPartProps) => {
  const navigation = useNavigation()
  const { t, term, money } = useLoanWords(loan)
  const moves = useTexts(loanMoveTexts)
  const { language, locale } = useFormat()
  const repaid = { count: loan.payments.length, amount: money(sumOf(loan.payments, (payment) => payment.amountMinor)) }
  const look = { small: true, needsServer: true, variant: 'secondary' } as const
  return (
    <Section title={term('terms')} icon="description">
      {loan.state === 'pending' && beganOutside(loan) && <Notice tone="waiting" icon="info-outline" message={t('beganOutside', repaid)} />}
      <Stack gap="xs">
        {!!loan.title && <Fact label={term('purpose')} value={loan.title} />}
        {describeLoanTerms(loan, language, locale).map(([label, value], position) => <Fact key={position} label={label} value={value} />)}
      </Stack>
      {!!loan.annualRatePpm && loan.state === 'pending' && <Text variant="small" color="muted">{term('interestLaw')}</Text>}
      <ButtonRow>
        {CHANGES.map(({ action, route }) => loan.actions.includes(action) && (
          <Button key={action} {...look} label={moves(action)} onPress={() => navigation.navigate(route, { id: loan.id })} />
        ))}
        {loan.actions.includes('propose') && loan.state === 'repaying' && (
          <Button {...look} label={moves(`more_${loan.viewerRole}`)} onPress={() => ask({ action: 'lend-more' })} />
        )}
      </ButtonRow>
    </Section>
  )
}
