import { useWatch } from 'react-hook-form'
import { ledgerMoveSchemas, type Payment } from '@slr/contract'
import { AmountField, DateField } from '@/components/form'
import { Notice } from '@/components/ui'
import { useMovePreview } from '@/hooks/ledger/useLedger'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import type { LedgerView } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { BalanceChange } from './BalanceChange'
import { MoveDialog } from './MoveDialog'

const schema = ledgerMoveSchemas.confirm.required({ amountMinor: true, paidOn: true })

interface ConfirmProps {
  view: LedgerView
  payment: Payment
}

const Outcome = ({ view, payment, form }: ConfirmProps & { form: Form<ReturnType<typeof schema.parse>> }) => {
  const t = useTexts(ledgerMoveTexts)
  const { money, name } = useLedgerWords(view)
  const [amountMinor, paidOn] = useWatch({ control: form.control, name: ['amountMinor', 'paidOn'] })
  const preview = useMovePreview(view, 'confirm', schema.safeParse({ paymentId: payment.id, amountMinor, paidOn }).data, payment.index ?? 0)
  return (
    <>
      {amountMinor < payment.amountMinor && (
        <Notice message={t('restNotReceived', { amount: money(payment.amountMinor - amountMinor), name })} />
      )}
      <BalanceChange view={view} preview={preview} />
    </>
  )
}

/** Confirms a marked payment, with the amount and the day that really arrived. */
export const ConfirmDialog = ({ view, payment, onClose }: ConfirmProps & { onClose: () => void }) => {
  const t = useTexts(ledgerMoveTexts)
  const { money, day, name } = useLedgerWords(view)
  const { id: paymentId, index = 0, amountMinor, paidOn } = payment
  const move = useMoveForm({
    dealId: view.dealId,
    schema,
    start: { amountMinor, paidOn },
    send: (body) => view.send('confirm', { ...body, paymentId }, index),
    onDone: onClose,
  })
  const hint = t('confirm_hint', { name, amount: money(amountMinor), date: day(paidOn) })
  return (
    <MoveDialog move={move} title={t('confirm')} hint={hint} files="optional" note="note" onClose={onClose}>
      <AmountField form={move.form} name="amountMinor" label={t('amountArrived')} currency={view.currency} />
      <DateField form={move.form} name="paidOn" label={t('paidOn')} max={view.standing.today} />
      <Outcome view={view} payment={payment} form={move.form} />
    </MoveDialog>
  )
}
