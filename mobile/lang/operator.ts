import type { Operator } from '@slr/contract'
import { defineTexts } from '@slr/lang'

export const operatorTexts = defineTexts({
  en: {
    about: 'About this service',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    contact: 'Contact us',
    pleaseRead: 'Please read and accept',
    accept: 'Accept',
    acceptBoth: 'I accept the terms of use and the privacy policy',
    acceptTerms: 'I accept the terms of use',
    acceptPrivacy: 'I accept the privacy policy',
    askForPro: 'Ask us about Pro',
  },
  fr: {
    about: 'À propos de ce service',
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    contact: 'Nous contacter',
    pleaseRead: 'À lire et à accepter',
    accept: 'Accepter',
    acceptBoth: 'J’accepte les conditions d’utilisation et la politique de confidentialité',
    acceptTerms: 'J’accepte les conditions d’utilisation',
    acceptPrivacy: 'J’accepte la politique de confidentialité',
    askForPro: 'Nous écrire au sujet de Pro',
  },
})

export const acceptanceOf = ({ termsUrl, privacyUrl }: Operator) => {
  if (!privacyUrl) {
    return 'acceptTerms'
  }
  return termsUrl ? 'acceptBoth' : 'acceptPrivacy'
}
