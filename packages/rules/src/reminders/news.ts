import type { DealKind, NewsScreen, NewsType, NotificationKind } from '@slr/contract'

interface NewsRule {
  kind: NotificationKind
  /** `deal` and `agreement` stand for the loan's or the rental's own screen. */
  opens: 'deal' | 'agreement' | NewsScreen
  /** It can make it the person's turn. If it does, it is urgent, and an email follows unless they see it. */
  asks?: true
  /** It may stop the person from losing money, so it is as urgent as a turn, and no mute holds it back. */
  warns?: true
}

/** What each piece of news is and where it leads. Its words are under the same key in `newsTexts`. */
export const newsRules: Record<NewsType, NewsRule> = {
  loan_requested: { kind: 'request', opens: 'deal', asks: true },
  loan_offered: { kind: 'request', opens: 'deal', asks: true },
  loan_offer_edited: { kind: 'request', opens: 'deal', asks: true },
  terms_proposed: { kind: 'request', opens: 'deal', asks: true },
  terms_withdrawn: { kind: 'request', opens: 'deal' },
  rental_requested: { kind: 'request', opens: 'deal', asks: true },

  loan_approved: { kind: 'approval', opens: 'deal', asks: true },
  loan_declined: { kind: 'approval', opens: 'deal' },
  loan_cancelled: { kind: 'approval', opens: 'deal' },
  terms_accepted: { kind: 'approval', opens: 'deal', asks: true },
  terms_declined: { kind: 'approval', opens: 'deal' },
  rental_approved: { kind: 'approval', opens: 'deal', asks: true },
  rental_declined: { kind: 'approval', opens: 'deal' },
  rental_cancelled: { kind: 'approval', opens: 'deal', asks: true },
  rental_expired: { kind: 'approval', opens: 'deal' },

  funds_sent: { kind: 'payment', opens: 'deal', asks: true },
  funds_disputed: { kind: 'payment', opens: 'deal', asks: true },
  funds_withdrawn: { kind: 'payment', opens: 'deal' },
  funds_received: { kind: 'payment', opens: 'deal' },
  payment_marked: { kind: 'payment', opens: 'deal', asks: true },
  payment_confirmed: { kind: 'payment', opens: 'deal' },
  payment_not_received: { kind: 'payment', opens: 'deal', asks: true },
  payment_retracted: { kind: 'payment', opens: 'deal' },
  payment_recorded: { kind: 'payment', opens: 'deal' },
  pay_to_changed: { kind: 'payment', opens: 'deal', warns: true },
  receipt_added: { kind: 'payment', opens: 'deal' },
  fee_waived: { kind: 'payment', opens: 'deal' },
  loan_forgiven: { kind: 'payment', opens: 'deal' },
  payment_amended: { kind: 'payment', opens: 'deal', asks: true },
  payment_undone: { kind: 'payment', opens: 'deal', asks: true },
  part_forgiven: { kind: 'payment', opens: 'deal' },
  relief_undone: { kind: 'payment', opens: 'deal', asks: true },
  correction_proposed: { kind: 'payment', opens: 'deal', asks: true },
  correction_accepted: { kind: 'payment', opens: 'deal', asks: true },
  correction_declined: { kind: 'payment', opens: 'deal' },
  correction_withdrawn: { kind: 'payment', opens: 'deal' },
  corrected_alone: { kind: 'payment', opens: 'deal' },
  terms_lapsed: { kind: 'approval', opens: 'deal' },
  more_lent: { kind: 'approval', opens: 'deal' },
  settle_up_proposed: { kind: 'request', opens: 'deal', asks: true },
  settle_up_accepted: { kind: 'approval', opens: 'deal' },
  settle_up_declined: { kind: 'approval', opens: 'deal' },
  settle_up_withdrawn: { kind: 'request', opens: 'deal' },
  settle_up_voided: { kind: 'request', opens: 'deal' },
  reversal_proposed: { kind: 'request', opens: 'deal', asks: true },
  set_off_reversed: { kind: 'approval', opens: 'deal', asks: true },
  loan_closed_alone: { kind: 'progress', opens: 'deal' },
  loan_reopened: { kind: 'progress', opens: 'deal' },
  rental_payment_proof: { kind: 'payment', opens: 'deal', asks: true },
  rental_payment_confirmed: { kind: 'payment', opens: 'deal', asks: true },
  rental_payment_not_received: { kind: 'payment', opens: 'deal', asks: true },
  rental_receipt_added: { kind: 'payment', opens: 'deal' },

  rental_handover: { kind: 'progress', opens: 'deal', asks: true },
  rental_receipt_confirmed: { kind: 'progress', opens: 'deal' },
  rental_returned: { kind: 'progress', opens: 'deal', asks: true },
  rental_closed: { kind: 'progress', opens: 'deal' },
  rental_offered: { kind: 'request', opens: 'deal', asks: true },
  rental_offer_accepted: { kind: 'approval', opens: 'deal', asks: true },
  rental_dates_taken: { kind: 'approval', opens: 'deal' },
  rental_deposit_changed: { kind: 'agreement', opens: 'deal', asks: true },
  rental_end_proposed: { kind: 'request', opens: 'deal', asks: true },
  rental_rent_proposed: { kind: 'request', opens: 'deal', asks: true },
  rental_handover_disputed: { kind: 'progress', opens: 'deal', asks: true },
  rental_handover_undone: { kind: 'progress', opens: 'deal' },
  rental_condition_added: { kind: 'progress', opens: 'deal' },
  rental_return_undone: { kind: 'progress', opens: 'deal', asks: true },
  rental_deposit_kept: { kind: 'payment', opens: 'deal', asks: true },
  rental_deposit_agreed: { kind: 'payment', opens: 'deal' },
  rental_deposit_disagreed: { kind: 'payment', opens: 'deal' },
  rental_deposit_unanswered: { kind: 'payment', opens: 'deal' },
  rental_deposit_not_received: { kind: 'payment', opens: 'deal', asks: true },
  party_left: { kind: 'progress', opens: 'deal', asks: true },
  ended_by_suspension: { kind: 'progress', opens: 'deal', warns: true },
  party_suspended: { kind: 'progress', opens: 'deal', warns: true },
  party_reinstated: { kind: 'progress', opens: 'deal' },
  ended_by_take_down: { kind: 'progress', opens: 'deal', warns: true },
  listing_withdrawn: { kind: 'progress', opens: 'deal', warns: true },
  listing_reinstated: { kind: 'progress', opens: 'deal' },
  proposal_ended: { kind: 'request', opens: 'deal' },

  agreement_signed: { kind: 'agreement', opens: 'agreement', asks: true },
  rental_repriced: { kind: 'agreement', opens: 'deal', asks: true },

  chat_message: { kind: 'chat', opens: 'chat' },
  support_reply: { kind: 'chat', opens: 'support' },

  nudged: { kind: 'reminder', opens: 'deal', asks: true },
  due_soon: { kind: 'reminder', opens: 'deal' },
  due_today: { kind: 'reminder', opens: 'deal', asks: true },
  fee_tomorrow: { kind: 'reminder', opens: 'deal', asks: true },
  due_missed: { kind: 'reminder', opens: 'deal', asks: true },
  overdue: { kind: 'reminder', opens: 'deal', asks: true },
  mark_unconfirmed: { kind: 'reminder', opens: 'deal', asks: true },
  handover_tomorrow: { kind: 'reminder', opens: 'deal' },
  return_today: { kind: 'reminder', opens: 'deal', asks: true },
  return_late: { kind: 'reminder', opens: 'deal', asks: true },

  invite_claimed: { kind: 'claim', opens: 'deal' },

  identity_approved: { kind: 'badge', opens: 'identity' },
  identity_rejected: { kind: 'badge', opens: 'identity' },
  identity_revoked: { kind: 'badge', opens: 'identity' },
  identity_cleared: { kind: 'badge', opens: 'identity' },
  identity_expiring: { kind: 'badge', opens: 'identity', asks: true },
  identity_expired: { kind: 'badge', opens: 'identity' },
  ownership_approved: { kind: 'badge', opens: 'listing' },
  ownership_rejected: { kind: 'badge', opens: 'listing' },
  ownership_revoked: { kind: 'badge', opens: 'listing' },
  ownership_cleared: { kind: 'badge', opens: 'listing' },
  listing_taken_down: { kind: 'badge', opens: 'listing' },
  listing_restored: { kind: 'badge', opens: 'listing' },
  calendar_clash: { kind: 'request', opens: 'listing', asks: true },
  listing_released: { kind: 'badge', opens: 'listing' },
  user_suspended: { kind: 'badge', opens: 'notifications' },
  user_reinstated: { kind: 'badge', opens: 'notifications' },

  test: { kind: 'test', opens: 'notifications' },
}

/** The screen that a tap on this news opens. */
export const newsScreen = (type: NewsType, dealKind: DealKind = 'loan'): NewsScreen => {
  const { opens } = newsRules[type]
  if (opens === 'deal') {
    return dealKind
  }
  return opens === 'agreement' ? `${dealKind}_agreement` : opens
}

/** Who is told of a deal's event: every party but the one who caused it, and so both where time alone did. */
export const whoIsTold = (partyIds: readonly string[], actorId: string | null) => partyIds.filter((id) => id !== actorId)
