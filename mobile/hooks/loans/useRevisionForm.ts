import { useWatch } from 'react-hook-form'
import { loanMoveSchemas, type Loan, type LoanInterval, type LoanMoveBody } from '@slr/contract'
import { nthRepeat, planRevision } from '@slr/rules'
import { useAction } from '../useAction'
import { useZodForm } from '../useZodForm'
import { formSchemaFor, previewOf } from './formSchema'
import { sendMove } from './useLoan'

interface RevisionValues {
  newDates: boolean
  firstDueDate?: string
  installmentCount?: number
  interval: LoanInterval
  lateFeeMinor: number
  graceDays?: number
  note?: string
}

const revisionSchema = formSchemaFor(
  loanMoveSchemas.propose,
  ({ newDates, lateFeeMinor, graceDays = 0, note, ...dates }: RevisionValues) => ({ ...(newDates && dates), lateFeeMinor, graceDays, note }),
  ({ newDates }) => (newDates ? ['firstDueDate', 'installmentCount'] : []),
)

/** Proposes new terms. It starts from the installments that are left, moved on if the first is already past. */
export const useRevisionForm = (loan: Loan, onDone: () => unknown) => {
  const { today, next, interval = 'month', lateFeeMinor, graceDays } = loan
  const form = useZodForm(revisionSchema, {
    newDates: true,
    firstDueDate: next && next.dueDate >= today ? next.dueDate : nthRepeat(today, interval, 1),
    installmentCount: loan.installments.filter(({ owedMinor }) => owedMinor > 0).length,
    interval,
    lateFeeMinor,
    graceDays,
  })
  const propose = useAction((revision: LoanMoveBody<'propose'>) => sendMove(loan, 'propose', revision), { form, onDone })
  return { form, busy: propose.busy, submit: form.handleSubmit(propose.run) }
}
export type RevisionForm = ReturnType<typeof useRevisionForm>['form']

/** The new installments, once enough is typed to tell. */
export const useRevisionPreview = (loan: Loan, form: RevisionForm) => {
  useWatch({ control: form.control, name: ['firstDueDate', 'installmentCount', 'interval', 'lateFeeMinor', 'graceDays'] })
  const { data: revision } = revisionSchema.safeParse(form.getValues())
  return previewOf(() => revision && planRevision(loan, loan.currency, revision))
}
