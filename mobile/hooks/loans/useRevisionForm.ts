import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { loanMoveSchemas, type Loan, type LoanMoveBody, type LoanRevision } from '@slr/contract'
import { nthRepeat, previewRevision } from '@slr/rules'
import { toast } from '@/stores/toasts'
import { useLedgerPreview } from '../ledger/useLedger'
import { useAction } from '../useAction'
import { useZodForm } from '../useZodForm'
import { formSchemaFor } from './formSchema'
import { splitFault, splitOf, type SplitValues } from './offerValues'
import { ledgerViewOf, sendMove } from './useLoan'

interface RevisionValues extends SplitValues {
  dates: 'keepDates' | 'newDates' | 'noDates'
  lateFeeMinor: number
  graceDays?: number
  otherTerms: string
  note?: string
}

/** The terms as they stand. A due date that is past cannot be proposed again, so the form offers one an interval from today. */
const valuesOf = (loan: Loan): RevisionValues => {
  const { today, next, interval = 'month', lateFeeMinor, graceDays, otherTerms = '' } = loan
  const left = loan.installments.filter(({ owedMinor }) => owedMinor > 0).length
  return {
    dates: loan.onDemand ? 'keepDates' : 'newDates',
    firstDueDate: next?.dueDate && next.dueDate >= today ? next.dueDate : nthRepeat(today, interval, 1),
    ...(loan.installmentMinor ? { installmentMinor: loan.installmentMinor } : { installmentCount: left }),
    interval,
    lateFeeMinor,
    graceDays,
    otherTerms,
  }
}

/** Only what differs from the loan is proposed, so that nothing else can move. */
const schemaFor = (loan: Loan) => {
  const asAgreed = JSON.stringify(splitOf({ ...valuesOf(loan), firstDueDate: loan.next?.dueDate }))
  const toInput = (values: RevisionValues) => {
    const { dates, lateFeeMinor, graceDays = 0, otherTerms, note } = values
    return {
      ...(dates === 'newDates' && JSON.stringify(splitOf(values)) !== asAgreed && splitOf(values)),
      ...(dates === 'noDates' && { onDemand: true }),
      ...(lateFeeMinor !== loan.lateFeeMinor && { lateFeeMinor }),
      ...(graceDays !== loan.graceDays && { graceDays }),
      ...(otherTerms.trim() !== (loan.otherTerms ?? '') && { otherTerms }),
      note,
    }
  }
  return formSchemaFor(loanMoveSchemas.propose, toInput, (values: RevisionValues) => ({
    firstDueDate: values.dates === 'newDates' && !values.firstDueDate && 'required',
    installmentCount: values.dates === 'newDates' && splitFault(values),
  }))
}

/** Proposes new terms. It starts from the installments that are left. */
export const useRevisionForm = (loan: Loan, onDone: () => unknown) => {
  const [schema] = useState(() => schemaFor(loan))
  const form = useZodForm(schema, valuesOf(loan))
  const propose = useAction((revision: LoanMoveBody<'propose'>) => sendMove(loan, 'propose', revision), {
    form,
    onDone,
    // "Nothing changed" is said of a field that may not be on show.
    onFailure: ({ fields }) => {
      const message = form.getValues('dates') !== 'newDates' && fields?.firstDueDate
      if (message) {
        toast.error(message)
      }
      return Boolean(message)
    },
  })
  return { form, schema, busy: propose.busy, submit: form.handleSubmit(propose.run) }
}
export type Revising = Pick<ReturnType<typeof useRevisionForm>, 'form' | 'schema'>

/** The loan as accepting a revision would leave it. */
export const useRevisedStanding = (loan: Loan, revision?: LoanRevision) =>
  useLedgerPreview(ledgerViewOf(loan), revision, (ledger, typed) => previewRevision(loan, ledger, typed, loan.today))

/** The same for what is typed, once that changes anything. */
export const useRevisionPreview = (loan: Loan, { form, schema }: Revising) => {
  const revision = useWatch({
    control: form.control,
    compute: (values: RevisionValues) => schema.safeParse({ ...values, note: undefined }).data,
  })
  const { otherTerms: _words, ...figures } = revision ?? {}
  return useRevisedStanding(loan, Object.values(figures).some((value) => value !== undefined) ? figures : undefined)
}
