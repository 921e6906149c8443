import type { Worker } from './job'

export const documentJobs: Worker[] = []
