import type { comingUpApi } from '@slr/contract'
import { presentDues } from '@/presenters/notification'
import { listDues } from '@/services/reminder/listDues'
import type { Handler } from './handler'

export const get: Handler<typeof comingUpApi.get> = async ({ user }) => ({ items: await presentDues(await listDues(user._id), user._id) })
