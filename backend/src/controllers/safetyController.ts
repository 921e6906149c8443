import type { safetyApi } from '@slr/contract'
import { presentBlock } from '@/presenters/block'
import { blockPerson, hasBlocked, listBlocks, unblockPerson } from '@/services/safety/blocks'
import { fileReport } from '@/services/safety/fileReport'
import { applyBlock } from '@/services/safety/restrainDeals'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof safetyApi

export const report: Handler<Api['report']> = async ({ tx, user, body }) => ({ id: await fileReport(tx, user._id, body) })

export const blocks: Handler<Api['blocks']> = async ({ user, query }) => {
  const page = await listBlocks(user._id, query)
  const people = await recallUsers(page.items.map(({ blockedId }) => blockedId))
  return mapPage(page, (record) => presentBlock(record, people))
}

export const isBlocked: Handler<Api['isBlocked']> = async ({ user, params }) => ({ blocked: await hasBlocked(user._id, params.userId) })

export const block: Handler<Api['block']> = async ({ tx, user, params }) => {
  const record = await blockPerson(tx, user._id, params.userId)
  await applyBlock(tx, user._id, params.userId)
  return presentBlock(record, await recallUsers([params.userId]))
}

export const unblock: Handler<Api['unblock']> = ({ tx, user, params }) => unblockPerson(tx, user._id, params.userId)
