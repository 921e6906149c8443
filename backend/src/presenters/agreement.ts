import type { Agreement } from '@slr/contract'
import type { AgreementView } from '@/services/agreement/readAgreement'
import { partyProfileIn } from './user'

export const presentAgreement = ({ deal, users, ...version }: AgreementView): Agreement => ({
  id: deal._id,
  kind: deal.kind,
  refId: deal._id,
  ...version,
  parties: deal.parties.map((id) => partyProfileIn(users, id)),
  voided: version.termsVersion < deal.termsVersion,
})
