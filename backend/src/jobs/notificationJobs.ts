import type { Worker } from './job'

export const notificationJobs: Worker[] = []
