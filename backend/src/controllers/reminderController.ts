import type { reminderApi } from '@slr/contract'
import { presentLoan } from '@/presenters/loan'
import { presentRental } from '@/presenters/rental'
import * as devices from '@/services/notification/devices'
import { listUpcoming } from '@/services/reminder/listUpcoming'
import * as nudges from '@/services/reminder/nudge'
import * as overdue from '@/services/reminder/setRecurringOverdue'
import type { Handler } from './handler'

type Api = typeof reminderApi

export const nudgeLoan: Handler<Api['nudgeLoan']> = async ({ tx, user, params }) =>
  presentLoan(await nudges.nudgeLoan(tx, params.id, user._id), user._id)

export const nudgeRental: Handler<Api['nudgeRental']> = async ({ tx, user, params }) =>
  presentRental(await nudges.nudgeRental(tx, params.id, user._id), user._id)

export const setRecurringOverdue: Handler<Api['setRecurringOverdue']> = async ({ tx, user, params, body }) =>
  presentLoan(await overdue.setRecurringOverdue(tx, params.id, user._id, body.enabled), user._id)

export const upcoming: Handler<Api['upcoming']> = async ({ user }) => ({ items: await listUpcoming(user), nextCursor: null })

export const markScheduled: Handler<Api['markScheduled']> = ({ tx, user, sessionId, body }) =>
  devices.markScheduled(tx, user._id, sessionId, body.ids)
