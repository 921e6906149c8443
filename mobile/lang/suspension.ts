import { defineTexts } from '@slr/lang'

export const suspensionTexts = defineTexts({
  en: {
    title: 'Our staff have suspended your account',
    options: 'What you can do',
    meaning: 'You cannot start anything new or chat, and your listings are hidden. Due dates still run.',
    inherited: 'Deleting an account does not end its suspension. Contact whoever runs this service to ask for a second look.',
    finish: 'Finish what is under way',
    finishHint: 'You can still mark, confirm and correct payments, returns and deposits.',
    appeal: 'Ask for a second look',
    appealHint: 'Contact whoever runs this service, and give your username.',
    records: 'Keep your records',
    recordsHint: 'Open any loan or rental, and save its agreement or statement. The Tracker works as before.',
    leave: 'Leave',
    leaveHint: 'Delete your account from Profile.',
  },
  fr: {
    title: 'Notre équipe a suspendu votre compte',
    options: 'Ce que vous pouvez faire',
    meaning: 'Vous ne pouvez ni rien commencer ni écrire de message, et vos annonces sont masquées. Les échéances continuent de courir.',
    inherited: 'Supprimer un compte ne lève pas sa suspension. Contactez les responsables de ce service pour demander un réexamen.',
    finish: 'Terminer ce qui est en cours',
    finishHint: 'Vous pouvez toujours déclarer, confirmer et corriger les paiements, les retours et les cautions.',
    appeal: 'Demander un réexamen',
    appealHint: 'Contactez les responsables de ce service en indiquant votre nom d’utilisateur.',
    records: 'Garder vos documents',
    recordsHint: 'Ouvrez un prêt ou une location pour enregistrer son accord ou son relevé. Le Suivi fonctionne comme avant.',
    leave: 'Partir',
    leaveHint: 'Supprimez votre compte depuis le Profil.',
  },
})
