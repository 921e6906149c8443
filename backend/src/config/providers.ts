import { createPrivateKey } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { readSettings } from './env'

const needed = (provider: string) => z.string(`is needed for sign-in with ${provider}`)

const readKey = (file: string, context: z.RefinementCtx) => {
  try {
    return createPrivateKey(readFileSync(file))
  } catch {
    context.addIssue('must be the path of the .p8 key that Apple issued')
    return z.NEVER
  }
}

const appleSchema = z.object({
  APP_ID: needed('Apple'),
  APPLE_TEAM_ID: needed('Apple'),
  APPLE_KEY_ID: needed('Apple'),
  APPLE_KEY_FILE: needed('Apple').transform(readKey),
  APPLE_AUTH_URL: z.url().default('https://appleid.apple.com'),
}).transform((values) => ({
  appId: values.APP_ID,
  teamId: values.APPLE_TEAM_ID,
  keyId: values.APPLE_KEY_ID,
  privateKey: values.APPLE_KEY_FILE,
  url: values.APPLE_AUTH_URL,
}))
export type AppleSettings = z.output<typeof appleSchema>

const googleSchema = z
  .object({
    GOOGLE_WEB_CLIENT_ID: needed('Google'),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
    GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  })
  .transform((values) => ({
    webClientId: values.GOOGLE_WEB_CLIENT_ID,
    iosClientId: values.GOOGLE_IOS_CLIENT_ID,
    keysUrl: values.GOOGLE_KEYS_URL,
  }))
export type GoogleSettings = z.output<typeof googleSchema>

const anySet = (...names: string[]) => names.some((name) => process.env[name]?.trim())

/** The settings of each sign-in provider that is turned on. Half a setup is refused. */
export const readProviderSettings = () => ({
  apple: anySet('APPLE_KEY_ID', 'APPLE_KEY_FILE') ? readSettings(appleSchema) : undefined,
  google: anySet('GOOGLE_WEB_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID') ? readSettings(googleSchema) : undefined,
})
