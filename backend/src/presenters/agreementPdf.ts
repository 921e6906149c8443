import type { Signature } from '@slr/contract'
import { agreementTexts, productTexts, type Language } from '@slr/lang'
import { agreementOutline } from '@slr/rules'
import { renderPdf, type PdfBlock } from '@/gateways/pdf'
import { partyName, type AgreementView } from '@/services/agreement/readAgreement'

const heading = (text: string): PdfBlock => ({ type: 'heading', text })
const paragraph = (text: string): PdfBlock => ({ type: 'paragraph', text })

const sectionsOf = (text: string) =>
  agreementOutline(text).sections.flatMap((section) => [heading(section.heading), ...section.lines.map(paragraph)])

const inUtc = (instant: string) => `${instant.slice(0, 19).replace('T', ' ')} UTC`

const signatureFacts = ({ typedName, signedAt, consent, textHash }: Signature, language: Language): PdfBlock => ({
  type: 'facts',
  rows: [
    [agreementTexts(language, 'typedName'), typedName],
    [agreementTexts(language, 'signedAt'), inUtc(signedAt)],
    [agreementTexts(language, 'ticked'), consent],
    [agreementTexts(language, 'hash'), textHash],
  ],
})

/** The agreement with its signatures, followed by the text of any that was given in another language. */
export const presentAgreementPdf = ({ deal, users, termsVersion, text, signatures, ended }: AgreementView, language: Language) => {
  const headingFor = (key: 'signatureOf' | 'otherText', userId: string) =>
    heading(agreementTexts(language, key, { name: partyName(users, userId, language) }))

  return renderPdf({
    title: agreementOutline(text).title,
    subtitle: agreementTexts(language, 'version', { version: termsVersion }),
    footer: `${productTexts(language, 'appName')} · ${deal._id}`,
    language,
    blocks: [
      ...termsVersion < deal.termsVersion ? [paragraph(agreementTexts(language, 'voided'))] : [],
      ...ended ? [paragraph(agreementTexts(language, `ended_${ended}`))] : [],
      ...sectionsOf(text),
      ...deal.parties.flatMap((id) => {
        const signature = signatures.find(({ userId }) => userId === id)
        return [
          headingFor('signatureOf', id),
          signature ? signatureFacts(signature, language) : paragraph(agreementTexts(language, 'unsigned')),
        ]
      }),
      ...signatures.filter((signature) => signature.text !== text).flatMap((signature) => [
        headingFor('otherText', signature.userId),
        paragraph(agreementOutline(signature.text).title),
        ...sectionsOf(signature.text),
      ]),
    ],
  })
}
