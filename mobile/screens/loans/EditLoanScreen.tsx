import type { Loan } from '@slr/contract'
import { FundedFields, OfferFields } from '@/components/loans/form/OfferFields'
import { WhenAllowed } from '@/components/loans/form/WhenAllowed'
import { Button, Notice, Screen } from '@/components/ui'
import { useEditedOffer } from '@/hooks/loans/useOfferForm'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { loanFormTexts } from '@/lang/loans/form'
import type { ScreenProps } from '@/navigation/types'

interface OfferEditorProps {
  loan: Loan
  onDone: () => void
}

const OfferEditor = ({ loan, onDone }: OfferEditorProps) => {
  const t = useTexts(loanFormTexts)
  const common = useTexts(commonTexts)
  const { form, busy, submit } = useEditedOffer(loan, onDone)
  return (
    <Screen title={t('editOffer')} footer={<Button needsServer label={common('save')} busy={busy} onPress={submit} />}>
      <Notice message={t('editHint')} />
      <FundedFields form={form} />
      <OfferFields form={form} />
    </Screen>
  )
}

const EditLoanScreen = ({ navigation, route: { params: { id } } }: ScreenProps<'EditLoan'>) => {
  const t = useTexts(loanFormTexts)
  return (
    <WhenAllowed id={id} action="edit" title={t('editOffer')}>
      {(loan) => <OfferEditor loan={loan} onDone={() => navigation.popTo('Loan', { id })} />}
    </WhenAllowed>
  )
}

export default EditLoanScreen
