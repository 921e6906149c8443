import { useState } from 'react'
import { loanMoveSchemas, MAX_LOAN_PROOFS, type Loan, type LoanAction, type LoanPayment } from '@slr/contract'
import { MAX_AMOUNT_MINOR, unmarkedOn } from '@slr/rules'
import { useAction } from '../useAction'
import { useUploads } from '../useUploads'
import { useZodForm } from '../useZodForm'
import { sendMove } from './useLoan'

export type AskedAction = Exclude<LoanAction, 'edit' | 'propose' | 'approve' | 'accept-terms' | 'decline-terms' | 'withdraw-terms'>

/** A move that a dialog asks about first. */
export interface AskedMove {
  action: AskedAction
  index?: number
  payment?: LoanPayment
  /** What a payment starts at, in place of what is owed on its installment. */
  amountMinor?: number
}

// Recording a payment takes every input that any move does. The server drops those that a move has no use for.
const plainSchema = loanMoveSchemas.record
const paymentSchema = plainSchema.required({ amountMinor: true, paidOn: true })

export const takesAmount = (action: AskedAction) => action === 'paid' || action === 'record'

/** The inputs of one move. A payment starts at what is still to pay on its installment. */
export const useMoveForm = (current: Loan, { action, index, payment, amountMinor }: AskedMove, onDone: () => void) => {
  // Terms that change while the dialog is open must not be agreed to unseen.
  const [loan] = useState(current)
  const installment = index === undefined ? undefined : loan.installments[index]
  const owedMinor = installment && Math.min(amountMinor || unmarkedOn(installment) || installment.owedMinor, MAX_AMOUNT_MINOR)
  const form = useZodForm(takesAmount(action) ? paymentSchema : plainSchema, takesAmount(action) ? { amountMinor: owedMinor, paidOn: loan.today } : {})

  const paysOut = action === 'funds-sent' || (loan.viewerRole === 'borrower' && action !== 'funds-received')
  const files = useUploads({ kind: paysOut ? 'proof' : 'receipt', refId: loan.id, max: MAX_LOAN_PROOFS })
  const send = useAction(
    (values: object) => sendMove(loan, action, { ...values, paymentId: payment?.id, proofIds: files.ids }, index ?? payment?.index),
    { form, onDone, onFailure: ({ reason }) => void (reason === 'stale_terms' && onDone()) },
  )
  return { form, files, paysOut, busy: send.busy, submit: form.handleSubmit(send.run) }
}
