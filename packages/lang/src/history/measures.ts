import { definePhrases } from '../defineTexts'

export const measureHistory = definePhrases({
  en: {
    ended_by_suspension: 'Ended, because staff suspended %{actor}',
    party_suspended: 'Staff suspended %{actor}',
    party_reinstated: 'Staff ended the suspension of %{actor}',
    ended_by_take_down: 'Ended, because staff took the listing down',
    listing_withdrawn: 'Staff took the listing down',
    listing_reinstated: 'Staff restored the listing',
    proposal_ended: 'An unanswered proposal ended',
  },
  fr: {
    ended_by_suspension: 'Fin de l’échange : l’équipe a suspendu %{actor}',
    party_suspended: 'L’équipe a suspendu %{actor}',
    party_reinstated: 'L’équipe a levé la suspension de %{actor}',
    ended_by_take_down: 'Fin de l’échange : l’équipe a retiré l’annonce',
    listing_withdrawn: 'L’équipe a retiré l’annonce',
    listing_reinstated: 'L’équipe a rétabli l’annonce',
    proposal_ended: 'Une proposition sans réponse a pris fin',
  },
})
