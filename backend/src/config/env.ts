import path from 'node:path'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'

/** A setting that the operator must correct. Its message is the whole report. */
export class SettingsError extends Error {}

/** Reads a group of settings from the environment. An empty value counts as unset. */
export const readSettings = <Schema extends z.ZodType>(schema: Schema): z.output<Schema> => {
  const given = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined])
  const result = schema.safeParse(Object.fromEntries(given))
  if (!result.success) {
    throw new SettingsError(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'))
  }
  return result.data
}

const isLocalOrPrivate = (url: string) => {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '')
  return ipaddr.isValid(host)
    ? ['loopback', 'private', 'uniqueLocal', 'linkLocal'].includes(ipaddr.process(host).range())
    : /(^|\.)localhost$|\.local$/.test(host)
}

const portSchema = z.coerce.number().int().min(0).max(65535)
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)

const schema = z.object({
  PORT: portSchema.default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: originSchema.optional(),
  DATA_DIR: z.string().default('.data').transform((folder) => path.resolve(folder)),
  MONGODB_URI: z.string().regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://').optional(),
  SECRET_KEY: z.string().min(32).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  CONTACT_EMAIL: z.email().optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).max(10).default(0),
  CORS_ORIGINS: z.string().transform((list) => list.split(/\s*,\s*/)).pipe(z.array(originSchema)).optional(),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).max(60).default(0),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
  FILE_QUOTA_MB: z.coerce.number().int().positive().default(2000),
  MIN_FREE_DISK_MB: z.coerce.number().min(0).default(1000),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http', 'debug']).default('info'),
})
  .transform((values) => ({ ...values, PUBLIC_URL: values.PUBLIC_URL ?? `http://localhost:${values.PORT}` }))
  .refine((values) => values.SMTP_URL || isLocalOrPrivate(values.PUBLIC_URL), {
    path: ['SMTP_URL'],
    message: 'is needed when PUBLIC_URL is public, because people could not receive their sign-in links',
  })

export const settings = readSettings(schema)
