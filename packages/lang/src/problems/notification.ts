import { definePhrases } from '../defineTexts'

export const notificationProblems = definePhrases({
  en: {
    bad_clock_time: 'Enter a time such as 22:00.',
    quiet_hours_empty: 'Quiet hours must end at another time than they start.',
    nudge_wait: 'Try again later. You can nudge again in %{wait}.',
    nudge_wait_other: 'Try again later. The other person sent the last nudge, so you can send one in %{wait}.',
    nudge_not_waiting: 'You can nudge only while you are waiting for the other person.',
    overdue_reminder_lender: 'Only the lender can change the overdue reminder.',
    reminder_timing_pro: 'Your own reminder days and time come with Pro.',
    mail_refused: 'The mail server refuses this address. Check its spelling, or use another.',
    rate_limited_for: 'Too many attempts. Try again in %{wait}.',
    push_subscription_invalid: 'This is not a Web Push subscription.',
    push_address_private: 'A Web Push endpoint must be a public HTTPS address.',
  },
  fr: {
    bad_clock_time: 'Saisissez une heure comme 22:00.',
    quiet_hours_empty: 'Les heures calmes doivent finir à une autre heure que leur début.',
    nudge_wait: 'Réessayez plus tard. Vous pourrez relancer dans %{wait}.',
    nudge_wait_other: 'Réessayez plus tard. La dernière relance vient de l’autre personne\u00a0: vous pourrez en envoyer une dans %{wait}.',
    nudge_not_waiting: 'Vous ne pouvez relancer que si vous attendez l’autre personne.',
    overdue_reminder_lender: 'Seule la personne qui prête peut modifier le rappel de retard.',
    reminder_timing_pro: 'Le choix des jours et de l’heure des rappels est réservé à Pro.',
    mail_refused: 'Le serveur de messagerie refuse cette adresse. Vérifiez-la ou utilisez-en une autre.',
    rate_limited_for: 'Trop de tentatives. Réessayez dans %{wait}.',
    push_subscription_invalid: 'Ce n’est pas un abonnement Web Push.',
    push_address_private: 'Une adresse Web Push doit être une adresse HTTPS publique.',
  },
})
