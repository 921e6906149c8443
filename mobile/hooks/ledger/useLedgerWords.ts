import type { LedgerStanding, Payment, Relief, Side } from '@slr/contract'
import { loanTexts } from '@slr/lang'
import { ledgerTexts } from '@/lang/ledger/words'
import { useFormat } from '../useFormat'
import { useTexts } from '../useTexts'
import type { LedgerView } from './view'

type Correction = Omit<LedgerStanding['disagreements'][number], 'declinedOn'>

/** What nearly every part of a ledger needs in order to speak of it. `name` is the other party. */
export const useLedgerWords = ({ currency, other, side, standing, nameOf }: LedgerView) => {
  const format = useFormat()
  const t = useTexts(ledgerTexts)
  const name = other ? format.person(other) : t('someone')
  const money = (minor: number) => format.money(minor, currency)

  const installmentName = (index = 0) => {
    const installment = standing.installments[index]
    return installment && nameOf ? nameOf(installment) : t('installment', { number: index + 1 })
  }
  const entryName = (entry: Payment | Relief) => ('paidOn' in entry
    ? t('entry_payment', { amount: money(entry.amountMinor), date: format.day(entry.paidOn) })
    : t(`entry_${entry.kind}`, { amount: money(entry.amountMinor), date: format.day(entry.on) }))

  /** What a correction is about, and what it says of it. */
  const correctionWords = ({ paymentId, reliefId, amountMinor = 0, paidOn = '', principalMinor }: Correction) => {
    if (principalMinor !== undefined) {
      return { subject: t('sumLent'), claim: t('claim_amount', { amount: money(principalMinor) }) }
    }
    const entry = [...standing.payments, ...standing.reliefs].find(({ id }) => id === (paymentId ?? reliefId))
    const claim = paymentId
      ? t('claim_payment', { amount: money(amountMinor), date: format.day(paidOn) })
      : t('claim_amount', { amount: money(amountMinor) })
    return { subject: entry ? entryName(entry) : t('anEntry'), claim: amountMinor === 0 ? t('claim_never') : claim }
  }

  const byWhom = (actor: Side) => (actor === side ? 'you' as const : 'them' as const)
  return { t, term: useTexts(loanTexts), money, day: format.day, name, installmentName, entryName, correctionWords, byWhom }
}
