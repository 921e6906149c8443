import { Refusal, type Agreement as Agreed, type DealKind, type Signature } from '@slr/contract'
import { productTexts, type Language } from '@slr/lang'
import { loanAgreementText, rentalAgreementText } from '@slr/rules'
import { Agreement, agreementId } from '@/models/Agreement'
import type { LoanDeal } from '@/models/Loan'
import type { RentalRecord } from '@/models/Rental'
import { defineLookup, readById, type Tx } from '@/models/transaction'
import { usernameOnRecord, type UserRecord } from '@/models/User'
import { findDeal } from '@/services/deal/findDeal'
import { behaviourOf } from '@/services/deal/kinds'
import { partyIn } from '@/services/loan/findLoan'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'

type AnyDeal = LoanDeal | RentalRecord

/** One version of an agreement, as one party reads it. */
export interface AgreementView {
  deal: AnyDeal
  users: Map<string, UserRecord>
  termsVersion: number
  text: string
  signatures: Signature[]
  canSign: boolean
  ended?: Agreed['ended']
  voidedVersions: number[]
}

export const partyName = (users: AgreementView['users'], id: string | undefined, language: Language) => {
  const username = usernameOnRecord(users.get(id ?? ''))
  return username ? `@${username}` : productTexts(language, 'deletedUser')
}

const generateText = (deal: AnyDeal, users: AgreementView['users'], language: Language) => {
  const name = (id?: string) => partyName(users, id, language)
  return deal.kind === 'loan'
    ? loanAgreementText(deal, { lender: name(partyIn(deal, 'lender')), borrower: name(partyIn(deal, 'borrower')) }, language)
    : rentalAgreementText(deal, { owner: name(deal.ownerId), renter: name(deal.renterId) }, language)
}

const signedVersionsOf = defineLookup(Agreement, {
  filter: (ids: string[]) => ({ refId: { $in: ids } }),
  belongs: ({ refId }, id) => refId === id,
  fields: ['refId', 'termsVersion'],
})

interface ReadOptions {
  kind?: DealKind
  /** Defaults to the current one. */
  version?: number
  tx?: Tx
}

export const readAgreement = async (
  id: string,
  userId: string,
  language: Language,
  { kind, version, tx }: ReadOptions = {},
): Promise<AgreementView> => {
  const deal = await findDeal<AnyDeal>(id, userId, { kind, tx })
  if (deal.parties.length < 2) {
    throw new Refusal('wrong_state', 'agreement_needs_party')
  }
  const termsVersion = version ?? deal.termsVersion
  const isCurrent = termsVersion === deal.termsVersion
  const signedVersions = (await signedVersionsOf(id, tx)).map((signed) => signed.termsVersion).sort((a, b) => b - a)
  const isSigned = signedVersions.includes(termsVersion)
  const signatures = (isSigned ? await readById(Agreement, agreementId(id, termsVersion), tx) : undefined)?.signatures ?? []
  const users = await recallUsers(deal.parties)

  // What was signed is shown as it was signed, whatever has changed in the wording since.
  const own = signatures.find((signature) => signature.userId === userId)
  const kept = own ?? signatures.find((signature) => signature.language === language)
  const text = kept?.text ?? (isCurrent ? generateText(deal, users, language) : signatures[0]?.text)
  if (text === undefined) {
    throw new Refusal('not_found')
  }
  return {
    deal,
    users,
    termsVersion,
    text,
    signatures,
    canSign: isCurrent && !own && behaviourOf(deal.kind).canSign(deal, clock.now()),
    ended: behaviourOf(deal.kind).outcome(deal, clock.now()),
    voidedVersions: signedVersions.filter((signed) => signed < deal.termsVersion),
  }
}
