import { z } from 'zod'
import { readSettings } from './env'

const pageSchema = z.url({ protocol: /^https?$/ }).optional()

/** The rules that the people who run this server set for those who use it. */
export const operatorSettings = readSettings(z.object({
  TERMS_URL: pageSchema,
  PRIVACY_URL: pageSchema,
  HELD_WORDS: z.string().default('').transform((list) => list.split(/[,\n]/).map((entry) => entry.trim()).filter(Boolean)),
}))
