import type { ReminderTiming, ReminderType } from '@slr/contract'
import { addDays, dayIn, instantAt } from '../calendar'

/** An installment that is not yet confirmed. */
export interface Debt {
  dueDate: string
  /** The last day of grace. */
  lastDay: string
  owedMinor: number
  /** What is left once the payer's marks are counted. */
  unmarkedMinor: number
  /** Whether missing the last day costs, or has cost, a fee. */
  feeAtStake: boolean
  /** That fee, until it is part of what is owed. */
  comingFeeMinor: number
}

/** A day of a rental that both parties are reminded of. `date` is the day that its words name. */
export interface StayDay {
  day: string
  type: ReminderType
  date: string
}

/** All that reminders need to know of a loan or a rental. */
export interface ReminderFacts {
  timeZone: string
  recurringOverdue: boolean
  debts: Debt[]
  unconfirmedMarks: { day: string, amountMinor: number }[]
  stayDays?: StayDay[]
}

export interface Reminded {
  side: 'payer' | 'receiver'
  timeZone: string
  timing: ReminderTiming
}

interface Content {
  type: ReminderType
  dueDate: string
  /** Zero where it is not about money. */
  amountMinor: number
}

/** A person gets at most one reminder a day for a deal. */
export interface PlannedReminder extends Content {
  day: string
  at: Date
}

const daysToConfirm = 2
const endOfCivilHours = '21:00'
const hour = 3_600_000

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0)

/** The reminders that belong to one day each. Where two share a day, the more pressing is set last. */
const datedReminders = ({ debts, unconfirmedMarks, stayDays = [] }: ReminderFacts, { side, timing }: Reminded) => {
  const byDay = new Map<string, Content>()
  const unpaid = side === 'payer' ? debts.filter((debt) => debt.unmarkedMinor > 0).reverse() : []
  const set = (day: string, type: ReminderType, debt: Debt) =>
    byDay.set(day, { type, dueDate: debt.dueDate, amountMinor: debt.unmarkedMinor })
  unpaid.forEach((debt) => timing.leadDays.forEach((lead) => set(addDays(debt.dueDate, -lead), 'due_soon', debt)))
  for (const { day, amountMinor } of side === 'receiver' ? unconfirmedMarks : []) {
    byDay.set(addDays(day, daysToConfirm), { type: 'mark_unconfirmed', dueDate: day, amountMinor })
  }
  stayDays.forEach(({ day, type, date }) => byDay.set(day, { type, dueDate: date, amountMinor: 0 }))
  unpaid.forEach((debt) => set(debt.dueDate, 'due_today', debt))
  unpaid.filter((debt) => debt.feeAtStake).forEach((debt) => set(debt.lastDay, 'fee_tomorrow', debt))
  return byDay
}

/** The daily reminder: to the payer, or to the receiver while marks cover all that is overdue. */
const overdueReminder = ({ debts, recurringOverdue }: ReminderFacts, { side }: Reminded, day: string): Content | undefined => {
  const overdue = recurringOverdue ? debts.filter((debt) => debt.lastDay < day) : []
  const unmarked = overdue.filter((debt) => debt.unmarkedMinor > 0)
  if (side === 'payer') {
    const amountMinor = sum(unmarked.map((debt) => debt.unmarkedMinor + debt.comingFeeMinor))
    return unmarked[0] && { type: 'overdue', dueDate: unmarked[0].dueDate, amountMinor }
  }
  return overdue[0] && !unmarked[0]
    ? { type: 'mark_unconfirmed', dueDate: overdue[0].dueDate, amountMinor: sum(overdue.map((debt) => debt.owedMinor)) }
    : undefined
}

/** A mark that is made now can give its receiver no reminder before this instant. */
export const earliestAfterMark = ({ recurringOverdue, timeZone }: Pick<ReminderFacts, 'recurringOverdue' | 'timeZone'>, now: Date) =>
  (recurringOverdue ? now : instantAt(addDays(dayIn(now, timeZone), daysToConfirm), '00:00', timeZone))

/** The moment of the deal's day at which the person's own clock shows their time, so that "today" is true and the hour is civil. */
const slotOn = (day: string, facts: ReminderFacts, { timing, timeZone }: Reminded) => {
  for (const shift of [0, -1, 1]) {
    const slot = instantAt(addDays(day, shift), timing.time, timeZone)
    if (dayIn(slot, facts.timeZone) === day) {
      return slot
    }
  }
  return instantAt(day, '00:00', facts.timeZone)
}

/** The next reminders at or after an instant, if nothing about the deal changes. */
export const upcomingReminders = (facts: ReminderFacts, person: Reminded, from: Date, limit: number) => {
  const dated = datedReminders(facts, person)
  const turningDays = [...dated.keys(), ...facts.recurringOverdue ? facts.debts.map((debt) => addDays(debt.lastDay, 1)) : []].sort()
  const found: PlannedReminder[] = []
  let next: string | undefined = dayIn(from, facts.timeZone)
  while (next && found.length < limit) {
    const day: string = next
    const daily = overdueReminder(facts, person, day)
    const own = dated.get(day)
    const content = own && own.type !== 'due_soon' ? own : daily ?? own
    const at = content && slotOn(day, facts, person)
    if (at && at >= from) {
      found.push({ ...content, day, at })
    }
    next = daily ? addDays(day, 1) : turningDays.find((later) => later > day)
  }
  return found
}

/** What a reminder that names its day becomes once that day has passed, if anything. */
const onALaterDay: Partial<Record<ReminderType, ReminderType | undefined>> = {
  due_today: 'due_missed',
  fee_tomorrow: 'due_missed',
  handover_tomorrow: undefined,
  return_today: 'return_late',
}

/** The one reminder that stands for all those missed between two days, in words that are still true. */
const latestMissed = (facts: ReminderFacts, person: Reminded, firstDay: string, today: string): Content | undefined => {
  const missed = [...datedReminders(facts, person)]
    .filter(([day]) => firstDay <= day && day < today)
    .sort(([a], [b]) => b.localeCompare(a))[0]?.[1]
  const type = missed && (missed.type in onALaterDay ? onALaterDay[missed.type] : missed.type)
  return missed && type && { ...missed, type }
}

interface ReminderStep {
  send?: PlannedReminder
  /** Reminders before this instant are dealt with. */
  since: Date
  /** When to look again. Absent while nothing is to come. */
  nextAt?: Date
}

/** What to do now about the reminders from `since` on. However many were missed, one is sent, and never at night. */
export const stepReminders = (facts: ReminderFacts, person: Reminded, since: Date, now: Date): ReminderStep => {
  const today = dayIn(now, facts.timeZone)
  const [first] = upcomingReminders(facts, person, since, 1)
  if (!first || first.at > now) {
    const startOfToday = instantAt(today, '00:00', facts.timeZone)
    return { since: since > startOfToday ? since : startOfToday, nextAt: first?.at }
  }

  const slot = slotOn(today, facts, person)
  const bedtime = Math.max(instantAt(dayIn(slot, person.timeZone), endOfCivilHours, person.timeZone).getTime(), slot.getTime() + hour)
  if (now < slot || now.getTime() >= bedtime) {
    return { since, nextAt: now < slot ? slot : slotOn(addDays(today, 1), facts, person) }
  }

  const [own] = upcomingReminders(facts, person, slot, 1)
  const content = own?.day === today ? own : latestMissed(facts, person, first.day, today)
  const tomorrow = instantAt(addDays(today, 1), '00:00', facts.timeZone)
  return {
    send: content && { ...content, day: today, at: slot },
    since: tomorrow,
    nextAt: upcomingReminders(facts, person, tomorrow, 1)[0]?.at,
  }
}
