import { defineTexts } from '@slr/lang'

/** What stands atop a loan or a rental on which a measure of staff bears. */
export const restraintTexts = defineTexts({
  en: {
    suspension: 'Our staff have suspended %{name}',
    suspension_own: 'Our staff have suspended your account',
    take_down: 'Our staff have taken this listing down',
    take_down_own: 'Our staff have taken your listing down',
    ended: 'This is cancelled as a result. Do not send any money. If you already have, keep your proof and tell your bank.',
    ended_own: 'This is cancelled as a result.',
    paused: 'Do not send any more money for now. You can cancel, or record what has already been paid.',
    paused_own: 'Nobody is asked to pay for now. You can cancel, or finish what is already paid for.',
    goes_on: 'What was agreed still stands, and you can both record payments and finish it. Do not pay for anything new.',
    goes_on_own: 'What was agreed still stands, and you can finish it.',
    contact: 'Contact our staff',
  },
  fr: {
    suspension: 'Notre équipe a suspendu %{name}',
    suspension_own: 'Notre équipe a suspendu votre compte',
    take_down: 'Notre équipe a retiré cette annonce',
    take_down_own: 'Notre équipe a retiré votre annonce',
    ended: 'Tout est donc annulé. N’envoyez pas d’argent. Si c’est déjà fait, gardez votre preuve et prévenez votre banque.',
    ended_own: 'Tout est donc annulé.',
    paused: 'N’envoyez plus d’argent pour l’instant. Vous pouvez annuler, ou déclarer ce qui a déjà été payé.',
    paused_own: 'Aucun paiement n’est demandé pour l’instant. Vous pouvez annuler, ou terminer ce qui est déjà payé.',
    goes_on: 'Ce qui a été convenu reste valable, et vous pouvez tous deux déclarer les paiements et le mener à son terme. Ne payez rien de nouveau.',
    goes_on_own: 'Ce qui a été convenu reste valable, et vous pouvez le mener à son terme.',
    contact: 'Contacter notre équipe',
  },
})
