import type { Worker } from './job'

export const accountJobs: Worker[] = []
