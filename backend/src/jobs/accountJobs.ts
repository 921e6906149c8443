import { retryRevocations } from '@/services/account/appleGrants'
import { finishErasures } from '@/services/account/eraseAccount'
import { MINUTE } from '@/utils/clock'
import { defineJob } from './job'

export const accountJobs = [
  defineJob('finish-erasures', MINUTE, finishErasures),
  defineJob('revoke-apple-grants', 15 * MINUTE, retryRevocations),
]
