import type { RentalRole } from '@slr/contract'
import { lastAnswerDay } from '@slr/rules'
import { Attachments } from '@/components/attachments'
import { NudgeButton } from '@/components/notifications/NudgeButton'
import { Fact, Notice, Section, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { ConditionColumns } from './Condition'
import { LeadButtons } from './LeadButtons'
import type { RentalProps } from './parts'

const TONES = { agreed: 'good', disagreed: 'bad', unanswered: 'neutral', not_received: 'bad' } as const

const Settlement = ({ rental }: RentalProps) => {
  const { t, term, money, format } = useRentalWords(rental)
  const { settlement, owner, renter = owner } = rental
  if (!settlement) {
    return null
  }
  const { by, keptMinor, towardRentMinor, returnedMinor, note, files, answer, answerNote, answerFiles = [] } = settlement
  const said = (role: RentalRole, words?: string) => !!words && (
    <Text variant="small" selectable>{term('reasonOf', { person: format.person({ owner, renter }[role]), note: words })}</Text>
  )
  const isAlone = by === 'renter' || (renter.deleted && (answer ?? 'unanswered') === 'unanswered')
  return (
    <>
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
  const { id, deposit, heldMinor, settlement, depositOutcome, outcome, open, canNudge } = rental
  const isShown = outcome ? open || settlement || rental.actions.includes('confirm_payment') : deposit || heldMinor > 0
  return isShown && (
    <Section title={outcome ? t('moneyPaid') : term('deposit')} icon="savings">
      {!outcome && deposit && deposit.owedMinor > 0 && <Fact label={t('toPay')} value={money(deposit.owedMinor)} />}
      {heldMinor > 0 && <Fact label={settlement || !open ? t('paid') : term('held')} value={money(heldMinor)} />}
      {!settlement && depositOutcome && <Text color="muted">{t(`deposit_${depositOutcome}`)}</Text>}
      <Settlement rental={rental} />
      <LeadButtons rental={rental} subject="settlement" also={settlement && !settlement.answer ? ['close'] : []} />
      {outcome && <LeadButtons rental={rental} />}
      {outcome && canNudge && <NudgeButton kind="rental" refId={id} />}
    </Section>
  )
}
