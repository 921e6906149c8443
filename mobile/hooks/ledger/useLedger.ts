import { useDeferredValue, useMemo } from 'react'
import type { Ledger, LedgerAction, LedgerMoveBody } from '@slr/contract'
import { previewLedgerMove } from '@slr/rules'
import { queryKeys } from '@/stores/queries'
import { previewOf } from '../previewOf'
import { useRead } from '../useRead'
import type { LedgerView } from './view'

/** What a rule makes of the ledger and of what is typed. The ledger is read only now, and each key is drawn before the rule runs. */
export const useLedgerPreview = <Input, Value>(
  view: LedgerView,
  input: Input | undefined,
  rule: (ledger: Ledger, input: Input) => Value,
) => {
  const key = queryKeys.deal(view.dealId, 'ledger', view.side, view.updatedAt)
  const { data: ledger } = useRead({ key, read: view.readLedger, temporary: true })
  const typed = useDeferredValue(JSON.stringify(input))
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a rule follows from the ledger and its input alone
  return useMemo(() => previewOf(() => (ledger && typed ? rule(ledger, JSON.parse(typed)) : undefined)), [ledger, typed])
}

/** What a move comes to, once it is agreed. Without a body there is nothing to try yet. */
export const useMovePreview = <Action extends LedgerAction>(
  view: LedgerView,
  action: Action,
  body?: LedgerMoveBody<Action>,
  index?: number,
) => useLedgerPreview(view, body && { action, body, index }, (ledger, tried) => previewLedgerMove(ledger, tried, view.standing.today))
