import { z } from 'zod'
import { endpoint } from './endpoint'

export const storageApi = {
  get: endpoint({
    method: 'get',
    path: '/users/me/storage',
    access: 'account',
    summary: 'See how much of your room for files is used',
    response: z.object({ usedBytes: z.int(), quotaBytes: z.int() }),
  }),
}

export const hidingApi = {
  hide: endpoint({
    method: 'put',
    path: '/deals/:id/hidden',
    access: 'account',
    summary: 'Leave an ended loan or rental out of your own lists',
  }),
  show: endpoint({
    method: 'delete',
    path: '/deals/:id/hidden',
    access: 'account',
    summary: 'Bring a hidden loan or rental back to your lists',
  }),
}
