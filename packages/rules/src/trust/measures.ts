import type { DealKind, Restraint, Turn } from '@slr/contract'

export type Measure = 'block' | Restraint['measure']

/**
 * How far a deal has come. A `request` is unanswered, `unpaid` is agreed with no money ever marked, `paid` has money marked
 * ahead of the receipt or handover, and `running` is past that.
 */
export type DealStage = 'request' | 'unpaid' | 'paid' | 'running' | 'closed'

/** A deal that `pauses` stays open, so that what has really happened can be recorded, but nobody is asked to pay into it. */
type Effect = 'ends' | 'pauses' | 'goes_on'

const effects: Record<DealKind, Partial<Record<Measure, Record<Exclude<DealStage, 'closed'>, Effect>>>> = {
  loan: {
    block: { request: 'ends', unpaid: 'goes_on', paid: 'goes_on', running: 'goes_on' },
    suspension: { request: 'ends', unpaid: 'pauses', paid: 'goes_on', running: 'goes_on' },
  },
  rental: {
    block: { request: 'ends', unpaid: 'goes_on', paid: 'goes_on', running: 'goes_on' },
    suspension: { request: 'ends', unpaid: 'ends', paid: 'pauses', running: 'goes_on' },
    take_down: { request: 'ends', unpaid: 'ends', paid: 'pauses', running: 'goes_on' },
  },
}

/** What a measure does to a deal. Nothing, where the deal is closed or the measure does not concern its kind. */
export const effectOf = (measure: Measure, kind: DealKind, stage: DealStage) =>
  stage === 'closed' ? undefined : effects[kind][measure]?.[stage]

export const isPaymentPaused = (kind: DealKind, stage: DealStage, restraints: readonly Restraint[] = []) =>
  restraints.some(({ measure }) => effectOf(measure, kind, stage) === 'pauses')

/** The turns that ask for money. */
export const payingTurns: readonly Turn[] = ['send_funds', 'prove_payment', 'pay_installment', 'resolve_payment']

/** A suspended person could not accept new terms, and the owner of a listing that is down may not ask for more. */
export const mayPropose = (restraints: readonly Restraint[] = [], isOwner = false) =>
  !restraints.some(({ measure }) => measure === 'suspension' || isOwner)
