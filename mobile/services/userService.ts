import { userApi, type UserChanges } from '@slr/contract'
import { call } from './call'

export const userService = {
  me: () => call(userApi.me),
  update: (body: UserChanges) => call(userApi.update, { body }),
  isAvailable: async (u: string) => (await call(userApi.usernameAvailable, { query: { u } })).available,
  search: (q: string) => call(userApi.search, { query: { q, limit: 8 } }),
}
