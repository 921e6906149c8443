import { z } from 'zod'
import { endpoint } from './endpoint'

export const amountLimitApi = {
  get: endpoint({
    method: 'get',
    path: '/amount-limits',
    access: 'public',
    summary: 'Read the limits on amounts that this server has raised',
    response: z.object({ limits: z.record(z.string(), z.int()).describe('By currency, in minor units') }),
  }),
}
