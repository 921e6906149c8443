import type { Charge, Rate } from '@slr/contract'
import type { Credit } from './credits'
import { NEVER } from './entries'
import { earnedBy, ONE_PERIOD, type Accrual } from './interest'

export interface Part {
  credit: Credit
  principalMinor: number
  interestMinor: number
  feeMinor: number
}

/** One charge, with what has been added to it and paid on it. Rent and deposits count as principal. */
export interface Account {
  charge: Charge
  dueDate: string
  principalMinor: number
  interestMinor: number
  /** Absent once its interest is fixed. */
  accrual?: Accrual
  /** The day at whose end a fee is due, or was. */
  lastFreeDay: string
  assessed: boolean
  feeMinor: number
  waivedMinor: number
  principalPaid: number
  interestPaid: number
  feePaid: number
  parts: Part[]
}

const accrualOf = ({ earnsFrom, dueDate, periods = ONE_PERIOD, baseMinor = 0, carriedMinor = 0 }: Charge, rate?: Rate) =>
  (rate && earnsFrom && dueDate ? { rate, from: earnsFrom, to: dueDate, periods, baseMinor, carriedMinor, paidOffMinorDays: 0 } : undefined)

export const openAccount = (charge: Charge, rate?: Rate): Account => ({
  charge,
  dueDate: charge.dueDate ?? NEVER,
  principalMinor: charge.amountMinor - (charge.interestMinor ?? 0),
  interestMinor: charge.interestMinor ?? 0,
  accrual: accrualOf(charge, rate),
  lastFreeDay: charge.graceEndsOn ?? NEVER,
  assessed: false,
  feeMinor: 0,
  waivedMinor: 0,
  principalPaid: 0,
  interestPaid: 0,
  feePaid: 0,
  parts: [],
})

export const principalLeft = (account: Account) => account.principalMinor - account.principalPaid

export const interestLeft = (account: Account) => account.interestMinor - account.interestPaid

export const amountLeft = (account: Account) => principalLeft(account) + interestLeft(account)

export const feeLeft = (account: Account) => account.feeMinor - account.waivedMinor - account.feePaid

export const owedOn = (account: Account) => amountLeft(account) + feeLeft(account)

/** The part of its interest that is still to be earned after a day. */
export const unearnedOn = ({ accrual, interestMinor }: Account, day: string) =>
  (accrual && day < accrual.to ? interestMinor - earnedBy(accrual, day) : 0)

export const addPart = (account: Account, part: Part) => {
  account.principalPaid += part.principalMinor
  account.interestPaid += part.interestMinor
  account.feePaid += part.feeMinor
  account.parts.push(part)
}

export const totalOf = (part: Omit<Part, 'credit'>) => part.principalMinor + part.interestMinor + part.feeMinor
