import type { userApi } from '@slr/contract'
import { presentOperator, presentProfile, presentUser } from '@/presenters/user'
import { changeProfile } from '@/services/user/changeProfile'
import { readUser } from '@/services/user/directory'
import { isUsernameFree, searchUsers } from '@/services/user/searchUsers'
import { readTrackRecord } from '@/services/user/trackRecord'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof userApi

export const usernameAvailable: Handler<Api['usernameAvailable']> = async ({ query, user }) => ({
  available: await isUsernameFree(query.u, user?._id),
})

export const search: Handler<Api['search']> = async ({ user, query }) =>
  mapPage(await searchUsers(user._id, query.q, query), presentProfile)

export const trackRecord: Handler<Api['trackRecord']> = ({ params }) => readTrackRecord(params.id)

export const operator: Handler<Api['operator']> = presentOperator

export const me: Handler<Api['me']> = async ({ user }) => presentUser(await readUser(user._id))

export const editProfile: Handler<Api['update']> = async ({ tx, user, body }) => presentUser(await changeProfile(tx, user._id, body))
