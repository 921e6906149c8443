import { definePhrases } from '../defineTexts'

export const accountProblems = definePhrases({
  en: {
    provider_off: 'Sign-in with %{provider} is not set up on this server. Use an email link.',
    provider_token_refused: 'We could not verify this sign-in with %{provider}. Please try again.',
    provider_unreachable: 'We could not reach %{provider}. Try again, or use an email link.',
    upgrade_code_format: 'An upgrade code has 16 letters and digits.',
    upgrade_code_refused: 'This code is wrong or was already used.',
    upgrade_code_spent: 'This code was already used or withdrawn.',
    already_pro: 'You already have Pro. The code was not used.',
  },
  fr: {
    provider_off: 'La connexion avec %{provider} n’est pas configurée sur ce serveur. Utilisez un lien par e-mail.',
    provider_token_refused: 'Nous n’avons pas pu vérifier cette connexion avec %{provider}. Veuillez réessayer.',
    provider_unreachable: 'Nous n’avons pas pu joindre %{provider}. Réessayez ou utilisez un lien par e-mail.',
    upgrade_code_format: 'Un code Pro compte 16 lettres et chiffres.',
    upgrade_code_refused: 'Ce code est incorrect ou a déjà servi.',
    upgrade_code_spent: 'Ce code a déjà servi ou a été retiré.',
    already_pro: 'Vous avez déjà l’offre Pro. Le code n’a pas été utilisé.',
  },
})
