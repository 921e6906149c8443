import { defineTexts } from '@slr/lang'

export const deletionPageTexts = defineTexts({
  en: {
    title: 'Delete your account',
    lead: 'We will email you a link, to be sure that the account is yours. Nothing is deleted until you confirm there.',
    email: 'Email address',
    send: 'Email me the link',
    noAddress: 'If you signed in with Apple and hid your address, use the relay address that Apple shows in your settings. You can also delete your account in the app, under Profile.',
    mailedTitle: 'Check your email',
    mailed: 'Open the link that we sent you to finish deleting your account.',
    deletedTitle: 'Your account is deleted',
    deleted: 'You are signed out everywhere. To remove your Tracker too, uninstall the app or clear this site’s data.',
    noAccountTitle: 'No account has this address',
    noAccount: 'Nothing was deleted. If you signed in with Apple or Google, delete your account in the app, under Profile.',
  },
  fr: {
    title: 'Supprimer votre compte',
    lead: 'Nous vous enverrons un lien par e-mail pour vérifier que ce compte est le vôtre. Rien n’est supprimé avant votre confirmation.',
    email: 'Adresse e-mail',
    send: 'Recevoir le lien',
    noAddress: 'Si vous avez masqué votre adresse avec Apple, utilisez l’adresse relais indiquée dans vos réglages Apple. Vous pouvez aussi supprimer votre compte dans l’application, sous Profil.',
    mailedTitle: 'Consultez vos e-mails',
    mailed: 'Ouvrez le lien que nous vous avons envoyé pour terminer la suppression de votre compte.',
    deletedTitle: 'Votre compte est supprimé',
    deleted:
      'Toutes vos sessions sont fermées. Pour effacer aussi votre Suivi, désinstallez l’application ou effacez les données de ce site.',
    noAccountTitle: 'Aucun compte n’a cette adresse',
    noAccount: 'Rien n’a été supprimé. Si vous utilisez Apple ou Google pour vous connecter, supprimez votre compte dans l’application, sous Profil.',
  },
})
