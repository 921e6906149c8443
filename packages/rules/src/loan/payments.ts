import type { LoanPayment } from '@slr/contract'
import type { LoanRecord } from './record'

export interface Payment extends Omit<LoanPayment, 'index' | 'parts'> {
  /** The installment that it was made on. */
  key?: number
  /** Its place in the ledger, which orders the entries of one day. */
  position: number
}

/** Every payment, with what the later entries have made of it. */
export const paymentsOf = (loan: LoanRecord): Payment[] => {
  const payments = new Map<string, Payment>()
  loan.terms.priorPayments?.forEach(({ amountMinor, paidOn }, n) => {
    const id = `prior-${n}`
    payments.set(id, { id, amountMinor, paidOn, source: 'prior', status: loan.approvedOn ? 'confirmed' : 'marked', files: [], position: -1 })
  })
  loan.ledger.forEach((entry, position) => {
    if (entry.type === 'marked' || entry.type === 'recorded') {
      const { paymentId: id, type: source, key, amountMinor, paidOn, note, files } = entry
      payments.set(id, { id, key, amountMinor, paidOn, source, status: source === 'marked' ? 'marked' : 'confirmed', note, files, position })
      return
    }
    const payment = 'paymentId' in entry && entry.paymentId ? payments.get(entry.paymentId) : undefined
    if (payment && entry.type === 'answered') {
      payment.status = entry.status
    } else if (payment && entry.type === 'attached') {
      payment.files = [...payment.files, ...entry.files]
    }
  })
  return [...payments.values()]
}
