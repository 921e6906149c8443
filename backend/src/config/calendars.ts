import { z } from 'zod'
import { readSettings } from './env'

export const calendarSettings = readSettings(z.object({
  /** Hosts of the operator's own, from which owners may import a calendar although they are not public. */
  CALENDAR_PRIVATE_HOSTS: z.string().default('').transform((hosts) => hosts.toLowerCase().split(/[\s,]+/).filter(Boolean)),
}))
