import { eraseDueDocuments } from '@/services/document/eraseDocuments'
import { MINUTE } from '@/utils/clock'
import { defineJob } from './job'

export const documentJobs = [defineJob('erase-documents', MINUTE, eraseDueDocuments)]
