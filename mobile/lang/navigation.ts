import { defineTexts } from '@slr/lang'

export const tabTexts = defineTexts({
  en: { Loans: 'Loans', Rent: 'Rent', Tracker: 'Tracker', Inbox: 'Inbox', Profile: 'Profile', waiting: '%{tab}, %{count} waiting' },
  fr: { Loans: 'Prêts', Rent: 'Louer', Tracker: 'Suivi', Inbox: 'À traiter', Profile: 'Profil', waiting: '%{tab}, %{count} en attente' },
})
