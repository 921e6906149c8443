import { lapseBadges } from '@/services/badge/expiry'
import { releaseReportedPhotos } from '@/services/safety/reportCopies'
import { HOUR, MINUTE } from '@/utils/clock'
import { defineJob } from './job'

export const trustJobs = [defineJob('lapse-badges', MINUTE, lapseBadges), defineJob('release-reported-photos', HOUR, releaseReportedPhotos)]
