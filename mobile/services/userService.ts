import { userApi, type UserChanges } from '@slr/contract'
import { call } from './call'

export const userService = {
  me: () => call(userApi.me),
  update: (body: UserChanges) => call(userApi.update, { body }),
  isAvailable: async (u: string) => (await call(userApi.usernameAvailable, { query: { u } })).available,
  trackRecord: (id: string) => call(userApi.trackRecord, { params: { id } }),
  operator: () => call(userApi.operator),
  search: (q: string) => call(userApi.search, { query: { q, limit: 8 } }),
}
