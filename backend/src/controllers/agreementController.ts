import type { agreementApi } from '@slr/contract'
import { presentAgreement } from '@/presenters/agreement'
import { presentAgreementPdf } from '@/presenters/agreementPdf'
import { readAgreement } from '@/services/agreement/readAgreement'
import { signAgreement } from '@/services/agreement/signAgreement'
import type { Handler } from './handler'

type Api = typeof agreementApi

export const open: Handler<Api['open']> = async ({ tx, body, user, language }) =>
  presentAgreement(await readAgreement(body.refId, user._id, language, { kind: body.kind, tx }))

export const get: Handler<Api['get']> = async ({ params, query, user, language }) =>
  presentAgreement(await readAgreement(params.id, user._id, language, query))

export const sign: Handler<Api['sign']> = async ({ tx, params, body, user, language }) =>
  presentAgreement(await signAgreement(tx, params.id, user._id, body, language))

export const pdf: Handler<Api['pdf']> = async ({ params, query, user, language, res }) => {
  const agreement = await readAgreement(params.id, user._id, language, query)
  const file = await presentAgreementPdf(agreement, language)
  res.attachment(`agreement-v${agreement.termsVersion}.pdf`).send(file)
}
