import { z } from 'zod'
import { endpoint } from './endpoint'

export const allowanceApi = {
  get: endpoint({
    method: 'get',
    path: '/users/me/allowance',
    access: 'account',
    summary: 'Count the loans and rentals that take a place in your plan',
    response: z.object({ activeDeals: z.int(), dealLimit: z.int() }),
  }),
}
