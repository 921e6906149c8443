import type { proApi } from '@slr/contract'
import { presentUpgradeCode } from '@/presenters/upgradeCode'
import { presentProfile, presentUser } from '@/presenters/user'
import { endPro, grantPro, listProMembers } from '@/services/pro/proMembers'
import * as upgradeCodes from '@/services/pro/upgradeCodes'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof proApi

export const upgrade: Handler<Api['upgrade']> = async ({ tx, user, body }) =>
  presentUser(await upgradeCodes.redeemCode(tx, user._id, body.code))

export const codes: Handler<Api['codes']> = async ({ query }) => {
  const page = await upgradeCodes.listCodes(query)
  const users = await recallUsers(page.items.flatMap(({ usedBy }) => usedBy ?? []))
  return mapPage(page, (code) => presentUpgradeCode(code, users))
}

export const createCode: Handler<Api['createCode']> = ({ tx, user, body }) =>
  presentUpgradeCode(upgradeCodes.createCode(tx, user._id, body.note))

export const withdrawCode: Handler<Api['withdrawCode']> = async ({ tx, params }) =>
  presentUpgradeCode(await upgradeCodes.withdrawCode(tx, params.id))

export const members: Handler<Api['members']> = async ({ query }) => mapPage(await listProMembers(query.q ?? '', query), presentProfile)

export const grant: Handler<Api['grant']> = async ({ tx, user, body }) => presentProfile(await grantPro(tx, body.username, user._id))

export const end: Handler<Api['end']> = async ({ tx, user, params }) => presentProfile(await endPro(tx, params.userId, user._id))
