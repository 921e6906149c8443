import { isQuestionThread, Refusal, SUPPORT_SENDER, supportedUserId, type DealKind } from '@slr/contract'
import { planLimits } from '@slr/rules'
import type { QuestionRecord } from '@/models/Question'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { findDeal, otherParty } from '@/services/deal/findDeal'
import { behaviourOf } from '@/services/deal/kinds'
import { findQuestion, isQuestionOpen } from '@/services/question/questions'
import { recallUser, readUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'

/** A person's place in a chat. */
export interface Seat {
  /** Their id, or "support" for staff. */
  reader: string
  otherReader?: string
  dealKind?: DealKind
  question?: QuestionRecord
  /** The rental whose chat a question has become. The rest is then their place in that chat. */
  movedTo?: string
  /** Why they cannot write, if they cannot. */
  barrier?: Refusal
}

const enterSupport = async (supportedId: string, user: UserRecord): Promise<Seat> => {
  if (supportedId === user._id) {
    const barrier = planLimits[user.plan].supportChat
      ? undefined
      : new Refusal('plan_limit', 'support_needs_pro', { values: { kind: 'supportChat', limit: 0 } })
    return { reader: user._id, otherReader: SUPPORT_SENDER, barrier }
  }
  const supported = (await readUser(user._id)).reviewer && !user.suspendedAt && await recallUser(supportedId)
  if (!supported || supported.deletedAt) {
    throw new Refusal('not_found')
  }
  return { reader: SUPPORT_SENDER, otherReader: supportedId }
}

const enterDeal = async (threadId: string, user: UserRecord, tx?: Tx): Promise<Seat> => {
  const deal = await findDeal(threadId, user._id, { tx })
  const otherReader = otherParty(deal, user._id)
  const seat = { reader: user._id, otherReader, dealKind: deal.kind }
  const open = behaviourOf(deal.kind).isOpen(deal, clock.now())
  if (open && !otherReader) {
    return { ...seat, barrier: new Refusal('wrong_state', 'chat_not_open') }
  }
  return open && !(await recallUser(otherReader ?? ''))?.deletedAt ? seat : { ...seat, barrier: new Refusal('wrong_state', 'chat_closed') }
}

const enterQuestion = async (threadId: string, user: UserRecord, tx?: Tx): Promise<Seat> => {
  const question = await findQuestion(threadId, user._id, tx)
  if (question.rentalId) {
    return { ...await enterDeal(question.rentalId, user, tx), movedTo: question.rentalId }
  }
  const barrier = await isQuestionOpen(question) ? undefined : new Refusal('wrong_state', 'chat_closed')
  return { reader: user._id, otherReader: otherParty(question, user._id), question, barrier }
}

/** Finds a person's place in a loan's, a rental's, a question's or a support chat. To anyone else it does not exist. */
export const enterThread = async (threadId: string, user: UserRecord, tx?: Tx): Promise<Seat> => {
  const supportedId = supportedUserId(threadId)
  const enter = isQuestionThread(threadId) ? enterQuestion : enterDeal
  const seat = await (supportedId === undefined ? enter(threadId, user, tx) : enterSupport(supportedId, user))
  return user.suspendedAt ? { ...seat, barrier: new Refusal('forbidden', 'suspended') } : seat
}
