import { z } from 'zod'
import { readSettings } from './env'

const schema = z.object({
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_RELAY_SECRET: z.string().optional(),
  WEB_PUSH: z.enum(['on', 'off']).default('off'),
  WEB_PUSH_PRIVATE_HOSTS: z.string().default('').transform((hosts) => hosts.toLowerCase().split(/[\s,]+/).filter(Boolean)),
}).refine((values) => !values.PUSH_RELAY_URL || values.PUSH_RELAY_SECRET, {
  path: ['PUSH_RELAY_SECRET'],
  message: 'is needed with PUSH_RELAY_URL, to sign what is sent to the relay',
})

export const pushSettings = readSettings(schema)
