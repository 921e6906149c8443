import { definePhrases } from '../defineTexts'

export const accountProblems = definePhrases({
  en: {
    provider_off: 'Sign-in with %{provider} is not set up on this server. Use an email link.',
    provider_token_refused: 'We could not verify this sign-in with %{provider}. Please try again.',
    provider_unreachable: 'We could not reach %{provider}. Try again, or use an email link.',
    session_revoked: 'This device was signed out from another device, or by the service that you signed in with.',
    session_copied: 'You were signed out for your safety: a copy of this session was used somewhere else.',
    session_deleted: 'You were signed out because the account was deleted.',
    session_expired: 'Your session has expired. Sign in again.',
    email_unchanged: 'This is already your address.',
    email_taken: 'Another account uses this address. Sign in to that one to change or delete it, or choose another address.',
    upgrade_code_format: 'An upgrade code has 16 letters and digits.',
    upgrade_code_refused: 'This code is wrong or was already used.',
    upgrade_code_spent: 'This code was already used or withdrawn.',
    already_pro: 'You already have Pro. The code was not used.',
  },
  fr: {
    provider_off: 'La connexion avec %{provider} n’est pas configurée sur ce serveur. Utilisez un lien par e-mail.',
    provider_token_refused: 'Nous n’avons pas pu vérifier cette connexion avec %{provider}. Veuillez réessayer.',
    provider_unreachable: 'Nous n’avons pas pu joindre %{provider}. Réessayez ou utilisez un lien par e-mail.',
    session_revoked: 'Cet appareil a été déconnecté depuis un autre appareil, ou par le service avec lequel vous vous connectez.',
    session_copied: 'La session a été fermée par sécurité : une copie en a été utilisée ailleurs.',
    session_deleted: 'La session a été fermée, car le compte a été supprimé.',
    session_expired: 'Votre session a expiré. Reconnectez-vous.',
    email_unchanged: 'C’est déjà votre adresse.',
    email_taken: 'Un autre compte utilise cette adresse. Connectez-vous à celui-ci pour la changer ou le supprimer, ou choisissez-en une autre.',
    upgrade_code_format: 'Un code Pro compte 16 lettres et chiffres.',
    upgrade_code_refused: 'Ce code est incorrect ou a déjà servi.',
    upgrade_code_spent: 'Ce code a déjà servi ou a été retiré.',
    already_pro: 'Vous avez déjà l’offre Pro. Le code n’a pas été utilisé.',
  },
})
