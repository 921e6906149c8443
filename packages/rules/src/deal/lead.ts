import type { Turn } from '@slr/contract'

/** One row of a table of what a deal's screen leads with. */
export interface LeadRow<Action extends string, Subject extends string = string> {
  /** The row holds only while the viewer has this turn. Without one, it holds whenever one of its moves is open. */
  turn?: Turn
  /** What stands at the top and carries the buttons, where that is not the deal itself. */
  subject?: Subject
  primary?: Action
  secondary?: readonly Action[]
}

interface Viewed<Action extends string> {
  actions: readonly Action[]
  /** The viewer's own. */
  turns: readonly Turn[]
}

/** The first row that holds for a viewer, with only the moves that are open to them. */
export const leadOf = <Action extends string, Subject extends string>(
  rows: readonly LeadRow<Action, Subject>[],
  { actions, turns }: Viewed<Action>,
) => {
  const isOpen = (action?: Action) => action !== undefined && actions.includes(action)
  const row = rows.find(({ turn, primary, secondary }) => (turn ? turns.includes(turn) : isOpen(primary) || secondary?.some(isOpen)))
  return {
    subject: row?.subject,
    primary: isOpen(row?.primary) ? row?.primary : undefined,
    secondary: row?.secondary?.filter(isOpen) ?? [],
  }
}
