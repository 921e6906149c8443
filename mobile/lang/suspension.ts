import { defineTexts } from '@slr/lang'

export const suspensionTexts = defineTexts({
  en: {
    title: 'Our staff have suspended your account',
    hint: 'You can read your records, but not change them.',
  },
  fr: {
    title: 'Notre équipe a suspendu votre compte',
    hint: 'Vous pouvez consulter vos données, sans les modifier.',
  },
})
