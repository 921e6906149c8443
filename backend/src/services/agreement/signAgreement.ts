import { hash } from 'node:crypto'
import { Refusal, type Signature, type Signing } from '@slr/contract'
import { agreementTexts, type Language } from '@slr/lang'
import { Agreement, agreementId } from '@/models/Agreement'
import type { Tx } from '@/models/transaction'
import { behaviourOf } from '@/services/deal/kinds'
import { readAgreement, type AgreementView } from './readAgreement'

export const signAgreement = async (tx: Tx, id: string, userId: string, signing: Signing, language: Language): Promise<AgreementView> => {
  const agreement = await readAgreement(id, userId, language, { tx })
  const { deal, text, termsVersion } = agreement
  if (signing.termsVersion !== termsVersion) {
    throw new Refusal('stale_terms', 'stale_terms', { values: { termsVersion } })
  }
  if (deal.signedBy.includes(userId)) {
    return agreement
  }
  if (!agreement.canSign) {
    throw new Refusal('wrong_state', 'agreement_not_signable')
  }

  const signature: Signature = {
    userId,
    typedName: signing.typedName,
    signedAt: tx.now.toISOString(),
    language,
    text,
    textHash: hash('sha256', text),
    consent: agreementTexts(language, 'consent'),
  }
  const _id = agreementId(id, termsVersion)
  tx.update(Agreement, { _id }, { $setOnInsert: { refId: id, termsVersion }, $push: { signatures: signature } }, { upsert: true })
  await behaviourOf(deal.kind).sign(tx, deal, userId)
  return { ...agreement, signatures: [...agreement.signatures, signature], canSign: false }
}
