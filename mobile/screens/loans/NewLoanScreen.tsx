import { useWatch } from 'react-hook-form'
import { defaultCurrency } from '@/components/form'
import { CounterpartyFields } from '@/components/loans/form/CounterpartyFields'
import { FundedFields, OfferFields } from '@/components/loans/form/OfferFields'
import { Button, Screen } from '@/components/ui'
import { lastCurrency } from '@/hooks/loans/useLoans'
import { useNewLoan } from '@/hooks/loans/useOfferForm'
import { useFormat } from '@/hooks/useFormat'
import { useSharedDebt } from '@/hooks/useSharedDebt'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { loanDetailTexts } from '@/lang/loans/detail'
import { loanFormTexts } from '@/lang/loans/form'
import { loanListTexts } from '@/lang/loans/list'
import type { ScreenProps } from '@/navigation/types'

const NewLoanScreen = ({ navigation, route: { params } }: ScreenProps<'NewLoan'>) => {
  const t = useTexts(loanFormTexts)
  const list = useTexts(loanListTexts)
  const detail = useTexts(loanDetailTexts)
  const { money } = useFormat()
  const { share } = useSharing()
  const role = params?.role === 'lender' ? 'lender' : 'borrower'
  const start = { role, counterpartyUsername: params?.username ?? '', currency: lastCurrency() ?? defaultCurrency() } as const
  const debt = useSharedDebt(params?.debtId)

  const { form, busy, submit } = useNewLoan({ ...start, ...debt.offer }, async (loan) => {
    void debt.archive()
    navigation.replace('Loan', { id: loan.id })
    if (loan.invite) {
      await share(loan.invite.url, detail(`linkMessage_${role}`, { amount: money(loan.amountMinor, loan.currency) }))
    }
  })
  const shareLink = useWatch({ control: form.control, name: 'shareLink' })
  const send = role === 'lender' ? 'sendOffer' : 'sendRequest'

  return (
    <Screen
      title={list(role === 'lender' ? 'lend' : 'request')}
      footer={<Button needsServer label={t(shareLink ? 'createLink' : send)} busy={busy} onPress={submit} />}
    >
      <FundedFields form={form} />
      <CounterpartyFields form={form} />
      <OfferFields form={form} />
    </Screen>
  )
}

export default NewLoanScreen
