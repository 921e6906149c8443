import { sealText, unsealText } from '@/models/sealedFields'
import { attempt, rewriteSealedFields } from '../rewriteSealedFields'

/** Format 3 keeps door codes, link and invite tokens and upgrade codes encrypted. */
export const sealSecrets = () =>
  rewriteSealedFields((stored) => (attempt(() => unsealText(stored)) === undefined ? sealText(stored) : stored))
