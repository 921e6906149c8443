import type { auditApi, reviewApi } from '@slr/contract'
import { casePresenter, presentCase, presentCaseDetail } from '@/presenters/badge'
import { presentAuditEntry } from '@/presenters/staff'
import { listAudit } from '@/services/audit/listAudit'
import { approveCase, rejectCase, revokeBadge } from '@/services/badge/decideCase'
import { claimNextCase, listCases, openCase, releaseCase } from '@/services/badge/queue'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof reviewApi

export const queue: Handler<Api['queue']> = async ({ query }) => {
  const page = await listCases(query)
  return mapPage(page, await casePresenter(page.items))
}

export const next: Handler<Api['next']> = async ({ tx, user, body }) => ({ id: (await claimNextCase(tx, user._id, body))?._id ?? null })

export const open: Handler<Api['open']> = async ({ tx, user, params }) => presentCaseDetail(await openCase(tx, params.id, user._id))

export const release: Handler<Api['release']> = ({ tx, user, params }) => releaseCase(tx, params.id, user._id)

export const approve: Handler<Api['approve']> = async ({ tx, user, params, body }) =>
  presentCase(await approveCase(tx, params.id, user._id, body))

export const reject: Handler<Api['reject']> = async ({ tx, user, params, body }) =>
  presentCase(await rejectCase(tx, params.id, user._id, body))

export const revoke: Handler<Api['revoke']> = async ({ tx, user, params, body }) =>
  presentCase(await revokeBadge(tx, params.id, user._id, body))

export const audit: Handler<typeof auditApi.list> = async ({ query }) => {
  const page = await listAudit(query)
  const users = await recallUsers(page.items.flatMap(({ people }) => people))
  return mapPage(page, (entry) => presentAuditEntry(entry, users))
}
