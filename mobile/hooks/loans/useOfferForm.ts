import { useWatch } from 'react-hook-form'
import { newLoanSchema, type Loan, type LoanInterval, type LoanRole, type NewLoan } from '@slr/contract'
import { dayIn, loanStanding, offerLoan } from '@slr/rules'
import { deviceTimeZone } from '@/platform/locale'
import { loanService } from '@/services/loanService'
import { showDeal } from '@/stores/queries'
import { useAction } from '../useAction'
import { useZodForm, type Form } from '../useZodForm'
import { formSchemaFor, previewOf } from './formSchema'
import { sendMove } from './useLoan'

export interface OfferValues {
  role: LoanRole
  shareLink: boolean
  counterpartyUsername: string
  title: string
  amountMinor?: number
  currency: string
  startDate: string
  inInstallments: boolean
  dueDate?: string
  installmentCount?: number
  interval: LoanInterval
  lateFeeMinor: number
  graceDays?: number
  alreadyFunded: boolean
  priorPayments: { amountMinor?: number, paidOn?: string }[]
  timeZone: string
}

export type OfferForm = Form<OfferValues, NewLoan>

/** The form keeps what was typed under every choice. Only what is on show is sent. */
const toInput = ({ inInstallments, dueDate, installmentCount, interval, counterpartyUsername, priorPayments, ...rest }: OfferValues) => ({
  ...rest,
  ...(inInstallments ? { installmentCount, interval } : { dueDate }),
  counterpartyUsername: rest.shareLink ? undefined : counterpartyUsername,
  priorPayments: rest.alreadyFunded ? priorPayments : [],
})

const offerSchema = formSchemaFor(newLoanSchema, toInput, ({ inInstallments, shareLink, alreadyFunded, priorPayments }) => [
  'startDate',
  inInstallments ? 'installmentCount' : 'dueDate',
  ...(shareLink ? [] : ['counterpartyUsername' as const]),
  ...(alreadyFunded ? priorPayments.map((_, index) => `priorPayments.${index}.paidOn` as const) : []),
])

export const useNewLoan = (start: Pick<OfferValues, 'role' | 'counterpartyUsername' | 'currency'>, onDone: (loan: Loan) => unknown) => {
  const timeZone = deviceTimeZone()
  const form = useZodForm(offerSchema, {
    ...start,
    shareLink: false,
    title: '',
    startDate: dayIn(new Date(), timeZone),
    inInstallments: false,
    interval: 'month',
    lateFeeMinor: 0,
    alreadyFunded: false,
    priorPayments: [],
    timeZone,
  })
  const create = useAction(loanService.create, {
    form,
    onDone: (loan) => {
      showDeal(loan)
      onDone(loan)
    },
  })
  return { form, busy: create.busy, submit: form.handleSubmit(create.run) }
}

export const useEditedOffer = (loan: Loan, onDone: () => unknown) => {
  const { role, title = '', amountMinor, currency, startDate, dueDate, installmentCount, interval = 'month', lateFeeMinor, graceDays, timeZone } = loan
  const { priorPayments = [], alreadyFunded } = loan
  const form = useZodForm(offerSchema, {
    role,
    title,
    amountMinor,
    currency,
    startDate,
    dueDate,
    installmentCount,
    interval,
    lateFeeMinor,
    graceDays,
    timeZone,
    priorPayments,
    // The other party cannot be changed, so the form asks for none.
    shareLink: true,
    inInstallments: !dueDate,
    alreadyFunded: alreadyFunded || priorPayments.length > 0,
  })
  const save = useAction((terms: NewLoan) => sendMove(loan, 'edit', terms), { form, onDone })
  return { form, busy: save.busy, submit: form.handleSubmit(save.run) }
}

/** The loan as it would stand today, once enough is typed to tell. */
export const useOfferPreview = (form: OfferForm) => {
  useWatch({ control: form.control, compute: ({ title, counterpartyUsername, ...terms }: OfferValues) => terms })
  const { data: terms } = offerSchema.safeParse({ ...form.getValues(), shareLink: true })
  return previewOf(() => {
    const { role, timeZone } = form.getValues()
    const today = dayIn(new Date(), timeZone)
    return terms && loanStanding(offerLoan(role, terms, timeZone, today), today)
  })
}
