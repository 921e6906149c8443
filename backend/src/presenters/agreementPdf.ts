import { agreementTexts, productTexts, type Language } from '@slr/lang'
import { agreementOutline } from '@slr/rules'
import { renderPdf, type PdfBlock } from '@/gateways/pdf'
import { partyName, type AgreementView } from '@/services/agreement/readAgreement'

const heading = (text: string): PdfBlock => ({ type: 'heading', text })
const paragraph = (text: string): PdfBlock => ({ type: 'paragraph', text })

const inUtc = (instant: string) => `${instant.slice(0, 19).replace('T', ' ')} UTC`

/** The agreement with its signatures, followed by the text of any that was given in another language. */
export const presentAgreementPdf = ({ deal, users, termsVersion, text, signatures }: AgreementView, language: Language) => {
  const { title, sections } = agreementOutline(text)
  const signatureLines = deal.parties.flatMap((id) => {
    const name = partyName(users, id, language)
    const signature = signatures.find(({ userId }) => userId === id)
    return signature
      ? [
          agreementTexts(language, 'signed', { name, typedName: signature.typedName, at: inUtc(signature.signedAt) }),
          `“${signature.consent}”`,
          agreementTexts(language, 'hash', { hash: signature.textHash }),
        ]
      : [agreementTexts(language, 'unsigned', { name })]
  })

  return renderPdf({
    title,
    subtitle: agreementTexts(language, 'version', { version: termsVersion }),
    footer: `${productTexts(language, 'appName')} · ${deal._id}`,
    language,
    blocks: [
      ...termsVersion < deal.termsVersion ? [paragraph(agreementTexts(language, 'voided'))] : [],
      ...sections.flatMap((section) => [heading(section.heading), ...section.lines.map(paragraph)]),
      heading(agreementTexts(language, 'signaturesHeading')),
      ...signatureLines.map(paragraph),
      ...signatures.filter((signature) => signature.text !== text).flatMap((signature) => [
        heading(agreementTexts(language, 'otherText', { name: partyName(users, signature.userId, language) })),
        ...signature.text.split(/\n+/).map(paragraph),
      ]),
    ],
  })
}
