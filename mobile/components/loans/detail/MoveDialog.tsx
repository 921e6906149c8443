import { useNavigation } from '@react-navigation/native'
import { useWatch } from 'react-hook-form'
import { loanMoveSchemas, type Loan } from '@slr/contract'
import { dueNow, MAX_AMOUNT_MINOR, owedAsOf, unpaidFee } from '@slr/rules'
import { AttachmentPicker } from '@/components/attachments'
import { AmountField, DateField, TextField } from '@/components/form'
import { Button, Dialog, Notice, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { takesAmount, useMoveForm, type AskedAction, type AskedMove } from '@/hooks/loans/useMoveForm'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'

interface MoveDialogProps {
  loan: Loan
  move: AskedMove
  onClose: () => void
}

const DRASTIC: AskedAction[] = ['decline', 'cancel', 'funds-not-received', 'withdraw-funds', 'not-received', 'retract', 'void', 'forgive']

const amountAtStake = (loan: Loan, { action, index = 0, payment }: AskedMove) => {
  if (action === 'waive-fee') {
    return unpaidFee(loan, index)
  }
  return payment?.amountMinor ?? (action === 'forgive' ? loan.balanceMinor : loan.amountMinor)
}

interface PaymentFieldsProps extends Omit<MoveDialogProps, 'onClose'> {
  form: ReturnType<typeof useMoveForm>['form']
}

const PaymentFields = ({ loan, move: { action, index = 0 }, form }: PaymentFieldsProps) => {
  const t = useTexts(loanMoveTexts)
  const { money } = useLoanWords(loan)
  const [amountMinor, paidOn] = useWatch({ control: form.control, name: ['amountMinor', 'paidOn'] })
  const allMinor = loan.balanceMinor - loan.markedMinor
  const thenMinor = owedAsOf(loan, index, paidOn ?? loan.today)
  const feeWaits = unpaidFee(loan, index) > 0 && (amountMinor ?? 0) < dueNow(loan) && dueNow(loan) > (loan.installments[index]?.owedMinor ?? 0)
  return (
    <>
      <AmountField form={form} name="amountMinor" label={t('amountPaid')} currency={loan.currency} helper={feeWaits ? t('feesLast') : undefined} />
      {action === 'paid' && amountMinor !== allMinor && allMinor <= MAX_AMOUNT_MINOR && (
        <Button small variant="text" label={t('payAll', { amount: money(allMinor) })} onPress={() => form.setValue('amountMinor', allMinor, { shouldValidate: true })} />
      )}
      {action === 'record' && <DateField form={form} name="paidOn" label={t('paidOn')} max={loan.today} />}
      {action === 'record' && (amountMinor ?? 0) >= loan.balanceMinor && <Notice tone="waiting" message={t('completes')} />}
      {action === 'record' && thenMinor !== loan.installments[index]?.owedMinor && <Notice message={t('feeFalls', { amount: money(thenMinor) })} />}
    </>
  )
}

/** Says what a move does, and takes the inputs that its schema has. */
export const MoveDialog = ({ loan, move, onClose }: MoveDialogProps) => {
  const t = useTexts(loanMoveTexts)
  const navigation = useNavigation()
  const { money, day, name } = useLoanWords(loan)
  const { form, files, paysOut, busy, submit } = useMoveForm(loan, move, onClose)
  const { action, index = 0 } = move
  const { shape } = loanMoveSchemas[action]
  const missedDate = action === 'funds-sent' && loan.next && loan.next.dueDate < loan.today ? loan.next.dueDate : undefined
  const moveSchedule = () => {
    onClose()
    navigation.navigate('ReviseLoan', { id: loan.id })
  }
  const disabled = files.pending || (action === 'attach' && files.ids.length === 0)
  return (
    <Dialog title={t(action)} closeLabel={t('back')} onClose={onClose} action={{ label: t(action), onPress: submit, busy, disabled, needsServer: true, danger: DRASTIC.includes(action) }}>
      <Text>{t(`${action}_hint`, { name, amount: money(amountAtStake(loan, move)), number: index + 1 })}</Text>
      {missedDate && loan.actions.includes('propose') && (
        <Notice tone="waiting" message={t('scheduleBehind', { date: day(missedDate) })} action={{ label: t('moveSchedule'), onPress: moveSchedule }} />
      )}
      {takesAmount(action) && <PaymentFields loan={loan} move={move} form={form} />}
      {'proofIds' in shape && <AttachmentPicker uploads={files} label={t(paysOut ? 'proof' : 'receipt')} helper={action === 'attach' ? undefined : t('optional')} />}
      {'note' in shape && <TextField form={form} name="note" label={t('note')} maxLength={280} />}
    </Dialog>
  )
}
