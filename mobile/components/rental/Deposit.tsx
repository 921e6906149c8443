import type { RentalRole, RentalSettlement } from '@slr/contract'
import { lastAnswerDay, settlementsOf } from '@slr/rules'
import { Attachments } from '@/components/attachments'
import { NudgeButton } from '@/components/notifications/NudgeButton'
import { Fact, Notice, Section, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { ConditionColumns } from './Condition'
import { LeadButtons } from './LeadButtons'
import type { RentalProps } from './parts'

const TONES = { agreed: 'good', disagreed: 'bad', unanswered: 'neutral', not_received: 'bad' } as const

const Settlement = ({ rental, settlement }: RentalProps & { settlement: RentalSettlement }) => {
  const { t, term, money, format } = useRentalWords(rental)
  const { owner, renter = owner } = rental
  const { by, keptMinor, towardRentMinor, returnedMinor, note, files, answer, answerNote, answerFiles = [] } = settlement
  const said = (role: RentalRole, words?: string) => !!words && (
    <Text variant="small" selectable>{term('reasonOf', { person: format.person({ owner, renter }[role]), note: words })}</Text>
  )
  const isAlone = by === 'renter' || (renter.deleted && (answer ?? 'unanswered') === 'unanswered')
  return (
    <>
      {rental.earlierSettlements && <Text variant="label">{term('settledOn', { date: format.day(settlement.on) })}</Text>}
      {keptMinor + returnedMinor > 0 && <Fact label={t('paid')} value={money(keptMinor + returnedMinor)} />}
      {keptMinor > 0 && <Fact label={term('kept')} value={money(keptMinor)} />}
      {towardRentMinor > 0 && <Fact label={term('towardRent')} value={money(towardRentMinor)} />}
      <Fact strong label={term('givenBack')} value={money(returnedMinor)} />
      {said(by, note)}
      <Attachments items={files} label={t('photos')} />
      {keptMinor > 0 && <ConditionColumns rental={rental} />}
      {isAlone && <Notice tone="neutral" message={term('ownStatement')} />}
      {!isAlone && answer && <Notice tone={TONES[answer]} message={term(answer)} />}
      {!answer && keptMinor > 0 && (
        <Notice
          tone="waiting"
          title={rental.role === 'owner' ? term('waiting') : t('yourTurn')}
          message={t('answerBy', { date: format.day(lastAnswerDay(settlement)) })}
        />
      )}
      {said('renter', answerNote)}
      <Attachments items={answerFiles} label={t('photos')} />
    </>
  )
}

/** The deposit, or on a cancelled rental all that was paid: what is held, and what became of it. */
export const Deposit = ({ rental }: RentalProps) => {
  const { t, term, money } = useRentalWords(rental)
  const { id, deposit, heldMinor, overpaidMinor, settlement, depositOutcome, outcome, open, canNudge } = rental
  const settlements = settlementsOf(rental)
  const isShown = settlements.length > 0 || (outcome ? open || rental.actions.includes('confirm_payment') : deposit || heldMinor > 0)
  const isOverpaid = !outcome && settlements.length === 0 && overpaidMinor > 0
  const showsPaid = isOverpaid || (!open && settlements.length === 0)
  return isShown && (
    <Section title={outcome ? t('moneyPaid') : term('deposit')} icon="savings">
      {!outcome && deposit && deposit.owedMinor > 0 && <Fact label={t('toPay')} value={money(deposit.owedMinor)} />}
      {showsPaid && !!deposit?.paidMinor && <Fact label={t('paid')} value={money(deposit.paidMinor)} />}
      {settlements.length === 0 && depositOutcome && <Text color="muted">{t(`deposit_${depositOutcome}`)}</Text>}
      {settlements.map((made, position) => <Settlement key={position} rental={rental} settlement={made} />)}
      {isOverpaid && <Fact label={t('credit')} value={money(overpaidMinor)} />}
      {!settlement && heldMinor > 0 && <Fact label={term('held')} value={money(heldMinor)} />}
      <LeadButtons rental={rental} subject="settlement" also={settlement && !settlement.answer ? ['close'] : []} />
      {outcome && <LeadButtons rental={rental} />}
      {outcome && canNudge && <NudgeButton kind="rental" refId={id} />}
    </Section>
  )
}
