import { useNavigation } from '@react-navigation/native'
import type { Loan } from '@slr/contract'
import { beganOutside, describeLoanTerms } from '@slr/rules'
import { Button, Fact, Notice, Section, Stack } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'

interface TermsProps {
  loan: Loan
}

const CHANGES = [{ action: 'edit', route: 'EditLoan' }, { action: 'propose', route: 'ReviseLoan' }] as const

export const Terms = ({ loan }: TermsProps) => {
  const navigation = useNavigation()
  const { t, term } = useLoanWords(loan)
  const moves = useTexts(loanMoveTexts)
  const { language, locale } = useFormat()
  return (
    <Section title={term('terms')} icon="description">
      {loan.state === 'pending' && beganOutside(loan) && <Notice tone="waiting" icon="info-outline" message={t('beganOutside')} />}
      <Stack gap="xs">
        {!!loan.title && <Fact label={term('purpose')} value={loan.title} />}
        {describeLoanTerms(loan, language, locale).map(([label, value]) => <Fact key={label} label={label} value={value} />)}
      </Stack>
      {CHANGES.map(({ action, route }) => loan.actions.includes(action) && (
        <Button key={action} small needsServer variant="secondary" label={moves(action)} onPress={() => navigation.navigate(route, { id: loan.id })} />
      ))}
    </Section>
  )
}
