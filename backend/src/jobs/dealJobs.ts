import { wakeDeals } from '@/services/deal/wakeDeals'
import { defineJob } from './job'

export const dealJobs = [defineJob('wake-deals', 15_000, wakeDeals)]
