import { amountLimitApi, balanceApi, loanActionSchema, loanApi, loanMoveApi } from '@slr/contract'
import { amountLimits } from '@/config/amountLimits'
import * as loans from '@/controllers/loanController'
import { pdfs } from '@/middlewares/shares'
import { defineLimit } from '@/utils/rateLimit'
import { route, type Route } from './route'

// Each new loan notifies someone, and cancelling frees the plan's allowance at once.
const newLoans = defineLimit({ name: 'new-loans', points: 600, seconds: 3600, batch: 5 })
const statements = defineLimit({ name: 'statements', points: 30, seconds: 60 })

export const loanRoutes: Route[] = [
  route(loanApi.create, loans.offer, { limit: ({ user }) => newLoans(user._id) }),
  route(loanApi.list, loans.list),
  route(loanApi.totals, loans.totals),
  route(loanApi.get, loans.get),
  route(loanApi.ledger, loans.ledger),
  route(loanApi.statement, loans.statement, { limit: ({ user }) => statements(user._id), turns: pdfs }),
  ...loanActionSchema.options.map((action) => route(loanMoveApi[action], loans.move(action))),
  route(balanceApi.get, loans.balance),
  route(balanceApi.propose, loans.proposeSettling),
  ...(['accept', 'decline', 'withdraw'] as const).map((answer) => route(balanceApi[answer], loans.answerSettling(answer))),
  route(amountLimitApi.get, () => ({ limits: amountLimits })),
]
