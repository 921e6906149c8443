import { retryRevocations } from '@/services/account/appleGrants'
import { MINUTE } from '@/utils/clock'
import { defineJob } from './job'

export const accountJobs = [defineJob('revoke-apple-grants', 15 * MINUTE, retryRevocations)]
