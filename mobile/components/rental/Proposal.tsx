import { rentOn } from '@slr/rules'
import { Fact, Section, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { LeadButtons } from './LeadButtons'
import type { RentalProps } from './parts'

/** A new day of return or a new rent that waits for an answer, with each figure before and after. */
export const Proposal = ({ rental }: RentalProps) => {
  const { t, term, money, format, person } = useRentalWords(rental)
  const { proposal, role } = rental
  if (!proposal) {
    return null
  }
  const { by, endDate, priceMinor, from, note, totalMinor, balanceMinor, overpaidMinor } = proposal
  const change = (before: number, after: number) => `${money(before)} → ${money(after)}`
  return (
    <Section title={t(by === role ? 'yourProposal' : 'theirProposal', { person })} icon="edit-calendar">
      {endDate && <Fact strong label={term('returnDay')} value={`${format.day(rental.endDate)} → ${format.day(endDate)}`} />}
      {from && priceMinor && (
        <Fact strong label={term('rentFrom', { date: format.day(from) })} value={change(rentOn(rental, from), priceMinor)} />
      )}
      <Fact label={term('total')} value={change(rental.totalMinor, totalMinor)} />
      <Fact label={t('toPay')} value={change(rental.balanceMinor, balanceMinor)} />
      {overpaidMinor > 0 && <Fact label={t('credit')} value={money(overpaidMinor)} />}
      {!!note && <Text selectable>{note}</Text>}
      <Text variant="small" color="muted">{t('proposalHint')}</Text>
      <LeadButtons rental={rental} subject="proposal" also={['accept_terms', 'decline_terms', 'withdraw_terms']} />
    </Section>
  )
}
