import { definePhrases } from '../defineTexts'

export const conversationProblems = definePhrases({
  en: {
    chat_not_open: 'Chat opens once the other person has joined.',
    chat_closed: 'This chat is closed.',
    message_empty: 'Write a message or add a photo.',
    support_needs_pro: 'Support chat is part of Pro.',
    agreement_needs_party: 'The agreement is ready once the other person has joined.',
    agreement_not_signable: 'This agreement cannot be signed at this stage.',
    legal_name_needed: 'Type your full legal name.',
    tick_needed: 'Tick the box to sign.',
  },
  fr: {
    chat_not_open: 'La discussion s’ouvre dès que l’autre personne a rejoint.',
    chat_closed: 'Cette discussion est fermée.',
    message_empty: 'Écrivez un message ou ajoutez une photo.',
    support_needs_pro: 'L’assistance par messagerie fait partie de Pro.',
    agreement_needs_party: 'L’accord est prêt dès que l’autre personne a rejoint.',
    agreement_not_signable: 'Cet accord ne peut pas être signé à ce stade.',
    legal_name_needed: 'Saisissez votre nom légal complet.',
    tick_needed: 'Cochez la case pour signer.',
  },
})
