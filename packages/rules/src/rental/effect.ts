import type { Attachment, EventData, EventType, LedgerStanding, RentalMoveBody, RentalMoveName, RentalRole } from '@slr/contract'
import type { RentalFacts } from './facts'
import type { StoredRental } from './record'

/** One party's move, with what only the server can supply. */
export interface MoveInput<Body> {
  role: RentalRole
  body: Body
  /** The files that the body names. */
  files: Attachment[]
  newId: string
}

/** What a move changes, and what its line of history says. `event` replaces the one that its row names. */
export interface RentalEffect {
  changes?: Partial<StoredRental>
  data?: EventData
  event?: EventType
  /** The new standing, where the move has already worked it out. */
  standing?: LedgerStanding
}

export type RentalEffects<Action extends RentalMoveName> = {
  [Name in Action]: (facts: RentalFacts, input: MoveInput<RentalMoveBody<Name>>) => RentalEffect
}

export const idsOf = (files: Attachment[]) => (files.length > 0 ? files.map(({ id }) => id) : undefined)
