import { Refusal, type DealKind } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import { readRevised, type Tx } from '@/models/transaction'

/** Loads a deal for one of its parties. To anyone else it does not exist. */
export const findDeal = async <Row extends DealRecord = DealRecord>(
  id: string,
  userId: string,
  { kind, tx }: { kind?: DealKind, tx?: Tx } = {},
) => {
  const deal = await readRevised(Deal, id, tx)
  if (!deal?.parties.includes(userId) || (kind && deal.kind !== kind)) {
    throw new Refusal('not_found')
  }
  return deal as Row
}

/** The party who is not this person, once there is one. */
export const otherParty = (deal: Pick<DealRecord, 'parties'>, userId: string) => deal.parties.find((party) => party !== userId)
