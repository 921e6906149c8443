import { Refusal, type EventType, type Turn } from '@slr/contract'
import type { Problem } from '@slr/lang'
import { payingTurns } from '../trust/measures'

export interface Wait {
  turn: Turn
  /** What the wait is about, where that is not the whole deal. */
  amountMinor?: number
  /** Its day has not come: it is in nobody's Inbox yet, though the other party can nudge. */
  later?: boolean
}

/** One row of a table of moves. An action can have several rows; the first that is open to a party is theirs. */
export interface MoveRow<Action extends string, Role extends string, State extends string, Facts> {
  action: Action
  by: readonly Role[] | ((facts: Facts) => readonly Role[])
  from: readonly State[]
  /** Absent where the state stays, or the move decides it. */
  to?: State
  event: EventType
  when?: (facts: Facts, role: Role) => boolean
  /** What the refusal says where `when` does not hold. */
  otherwise?: Problem | ((facts: Facts) => Problem)
  /** Set where the deal waits for this move. */
  waits?: Turn | ((facts: Facts, role: Role) => Wait | undefined)
  /** A suspended person can still make it, because it concerns money or things that have already changed hands. */
  evenSuspended?: true
}

interface Table<Action extends string, Role extends string, State extends string, Facts> {
  roles: readonly Role[]
  stateOf: (facts: Facts) => State
  /** A party who has deleted their account, and so has no moves and no turns. */
  goneOf?: (facts: Facts) => Role | undefined
  /** A measure of staff means that nobody is asked to pay. */
  isPaused: (facts: Facts) => boolean
  /** Those that are waited for stand in the order of their urgency. */
  rows: readonly MoveRow<Action, Role, State, Facts>[]
}

interface Actor {
  suspended?: boolean
}

/** Reads a table of moves. The server's checks, the buttons, the Inbox and nudges all come from here. */
export const defineMoves = <Action extends string, Role extends string, State extends string, Facts>(
  { roles, stateOf, goneOf, isPaused, rows }: Table<Action, Role, State, Facts>,
) => {
  type Row = MoveRow<Action, Role, State, Facts>
  type Waiting = Wait & { role: Role }
  const awaited = rows.filter(({ waits }) => waits)

  const actorsOf = ({ by }: Row, facts: Facts) => (typeof by === 'function' ? by(facts) : by)
  const isInState = (row: Row, facts: Facts) => row.from.includes(stateOf(facts))
  const isOpen = (row: Row, facts: Facts, role: Role) =>
    isInState(row, facts) && role !== goneOf?.(facts) && actorsOf(row, facts).includes(role) && (row.when?.(facts, role) ?? true)

  const refusalOf = (named: Row[], facts: Facts, role: Role) => {
    const own = named.filter((row) => actorsOf(row, facts).includes(role))
    const isOthers = named.some((row) => roles.some((other) => other !== role && isOpen(row, facts, other) && !own.includes(row)))
    if (isOthers || (own.length === 0 && named.some((row) => actorsOf(row, facts).length > 0))) {
      return new Refusal('not_your_turn')
    }
    const { otherwise } = named.find((row) => row.otherwise && isInState(row, facts)) ?? {}
    return new Refusal('wrong_state', typeof otherwise === 'function' ? otherwise(facts) : otherwise)
  }

  return {
    rows,

    /** What a party may do now. */
    actions: (facts: Facts, role: Role, { suspended }: Actor = {}) =>
      [...new Set(rows.filter((row) => (!suspended || row.evenSuspended) && isOpen(row, facts, role)).map(({ action }) => action))],

    /** Whom the deal waits for and why, the most pressing first. */
    turns: (facts: Facts) => awaited.filter((row) => isInState(row, facts)).flatMap((row) => roles.flatMap((role): Waiting[] => {
      const wait = isOpen(row, facts, role) && (typeof row.waits === 'string' ? { turn: row.waits } : row.waits?.(facts, role))
      return wait && !(payingTurns.includes(wait.turn) && isPaused(facts)) ? [{ role, ...wait }] : []
    })),

    /** The row for a party's move, or a refusal that says whether the party or the moment is wrong. */
    assert: (facts: Facts, role: Role, action: Action, { suspended }: Actor = {}) => {
      const named = rows.filter((row) => row.action === action)
      const row = named.find((candidate) => isOpen(candidate, facts, role))
      if (!row) {
        throw refusalOf(named, facts, role)
      }
      if (suspended && !row.evenSuspended) {
        throw new Refusal('forbidden', 'suspended')
      }
      return row
    },

    /** Whether a suspended person can ever make this move. */
    allowsSuspended: (action: Action) => rows.some((row) => row.action === action && row.evenSuspended),
  }
}

/** The turns that belong in an Inbox today. */
export const dueTurns = <Waiting extends Wait>(turns: Waiting[]) => turns.filter(({ later }) => !later)

/** Only someone who is waiting for the other party can nudge them. */
export const mayNudge = <Role extends string>(turns: readonly { role: Role }[], role: Role) => turns.some((turn) => turn.role !== role)
