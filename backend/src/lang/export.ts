import { defineTexts } from '@slr/lang'

export const exportTexts = defineTexts({
  en: {
    readme: `Your data from Shared Loan Rental

account/    Your profile, settings, devices, notifications and the reports that you made
loans/      For each loan: the record, its history, statement, agreements and chat, and the other person's proofs and photos
rentals/    The same for each rental, with its rent receipts
listings/   Your listings, with their calendars and invites
questions/  Chats about listings
support/    Your support chat
files/      Every file that you uploaded, named by its kind and the id that the records use

In the JSON files, an amount is in the smallest unit of its currency: 1250 EUR is 12.50.
Protected details, such as door codes, are left out. So is the Tracker, which never leaves your device: save it from its Backup screen.
This file is not encrypted, and holds your identity documents and private links. Keep it somewhere private.
`,
  },
  fr: {
    readme: `Vos données Shared Loan Rental

account/    Votre profil, vos réglages, appareils, notifications et signalements
loans/      Pour chaque prêt : le dossier, son historique, son relevé, ses contrats, sa discussion et les pièces de l’autre personne
rentals/    La même chose pour chaque location, avec ses quittances
listings/   Vos annonces, avec leurs calendriers et invitations
questions/  Les discussions au sujet d’annonces
support/    Votre discussion avec l’assistance
files/      Tous les fichiers que vous avez envoyés, nommés d’après leur type et l’identifiant utilisé dans les dossiers

Dans les fichiers JSON, un montant est exprimé dans la plus petite unité de sa devise : 1250 EUR vaut 12,50.
Les informations protégées, comme les codes d’entrée, n’y figurent pas. Le Suivi non plus : enregistrez-le depuis son écran Sauvegarde.
Ce fichier n’est pas chiffré et contient vos pièces d’identité et vos liens privés. Gardez-le en lieu sûr.
`,
  },
})
